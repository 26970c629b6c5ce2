import {
  calculateAttendanceRate,
  findGrade,
  formatAttendanceRate,
  formatPercentage,
  type AttendanceCounts,
  type Grade,
  type ReportCell,
  type ReportColumn,
  type ScoreRatio,
} from '@riwaq/core';

const BLANK_CELL: ReportCell = { text: '–', value: null };

export function createTextColumn(title: string, flex = 2.6): ReportColumn {
  return { title, kind: 'text', flex };
}

export function createFigureColumn(title: string, flex = 1): ReportColumn {
  return { title, kind: 'figure', flex };
}

export function createCell(value: string | number | null | undefined): ReportCell {
  return value || value === 0 ? { text: String(value), value } : BLANK_CELL;
}

export function createPercentageCell(ratio: ScoreRatio | null | undefined): ReportCell {
  return createCell(ratio && formatPercentage(ratio));
}

export function createGradeCell(
  ratio: ScoreRatio | undefined,
  grades: readonly Grade[],
): ReportCell {
  return createCell(ratio && findGrade({ ...ratio, grades })?.letter);
}

export function createAttendanceRateCell(counts: AttendanceCounts): ReportCell {
  const rate = calculateAttendanceRate(counts);
  return rate === null ? BLANK_CELL : createCell(formatAttendanceRate(rate));
}
