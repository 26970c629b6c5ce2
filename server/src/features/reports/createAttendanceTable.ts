import {
  ATTENDANCE_STATUSES,
  formatSectionName,
  type Language,
  type ReportScope,
  type ReportTable,
} from '@riwaq/core';
import {
  createAttendanceRateCell,
  createCell,
  createFigureColumn,
  createTextColumn,
} from './reportCells';
import { REPORT_TEXTS } from './reportTexts';
import { sumAttendanceCounts } from './reportTotals';
import type { StudentAttendanceTotal } from './tableReportQueries';

export function createAttendanceTable(
  students: StudentAttendanceTotal[],
  scope: ReportScope,
  language: Language,
): ReportTable {
  const texts = REPORT_TEXTS[language];
  const total = sumAttendanceCounts(students.map(student => student.counts));
  return {
    title: texts.attendance,
    ...scope,
    figures: [
      { label: texts.attendance, text: createAttendanceRateCell(total).text },
      { label: texts.attendanceStatuses.absent, text: String(total.absent) },
      { label: texts.attendanceStatuses.late, text: String(total.late) },
    ],
    columns: [
      createTextColumn(texts.student),
      createTextColumn(texts.section),
      ...ATTENDANCE_STATUSES.map(status =>
        createFigureColumn(texts.attendanceStatuses[status], 0.9),
      ),
      createFigureColumn(texts.rate, 0.9),
    ],
    rows: students.map(student => ({
      studentId: student.id,
      cells: [
        createCell(student.name),
        createCell(formatSectionName(student)),
        ...ATTENDANCE_STATUSES.map(status => createCell(student.counts[status])),
        createAttendanceRateCell(student.counts),
      ],
    })),
  };
}
