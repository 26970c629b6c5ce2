import {
  formatSectionName,
  formatTermName,
  type Language,
  type ReportFigure,
  type ReportTable,
  type SectionName,
} from '@riwaq/core';
import type { ReportCard, TermReportCards } from './reportCardQueries';
import {
  createAttendanceRateCell,
  createCell,
  createFigureColumn,
  createGradeCell,
  createPercentageCell,
  createTextColumn,
} from './reportCells';
import { REPORT_TEXTS } from './reportTexts';
import { sumAttendanceCounts, sumScoreRatios } from './reportTotals';

/** The headline figures of one card, or of a whole section's cards together. */
export function listReportCardFigures(cards: ReportCard[], language: Language): ReportFigure[] {
  const texts = REPORT_TEXTS[language];
  const attendanceCounts = sumAttendanceCounts(cards.map(card => card.attendanceCounts));
  const lessonTotal = sumScoreRatios(cards.flatMap(card => card.lessonTotal ?? []));
  const examTotal = sumScoreRatios(cards.flatMap(card => card.marks));
  return [
    { label: texts.exams, text: createPercentageCell(examTotal).text },
    { label: texts.lessons, text: createPercentageCell(lessonTotal).text },
    { label: texts.attendance, text: createAttendanceRateCell(attendanceCounts).text },
  ];
}

export function createReportCardsTable(
  { term, cards, grades }: TermReportCards,
  section: SectionName,
  language: Language,
): ReportTable {
  const texts = REPORT_TEXTS[language];
  return {
    title: texts.reportCards,
    sectionTitle: formatSectionName(section),
    period: formatTermName(term),
    figures: listReportCardFigures(cards, language),
    columns: [
      createTextColumn(texts.student),
      ...[texts.exams, texts.lessons, texts.attendance, texts.grade].map(title =>
        createFigureColumn(title),
      ),
    ],
    rows: cards.map(card => {
      const examTotal = sumScoreRatios(card.marks);
      return {
        studentId: card.studentId,
        cells: [
          createCell(card.studentName),
          createPercentageCell(examTotal),
          createPercentageCell(card.lessonTotal),
          createAttendanceRateCell(card.attendanceCounts),
          createGradeCell(examTotal, grades),
        ],
      };
    }),
  };
}
