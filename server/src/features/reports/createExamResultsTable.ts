import {
  calculateScoreTotal,
  formatSectionName,
  type Language,
  type ReportTable,
  type SectionMarks,
  type SectionMarksRow,
} from '@riwaq/core';
import {
  createCell,
  createFigureColumn,
  createGradeCell,
  createPercentageCell,
  createTextColumn,
} from './reportCells';
import { REPORT_TEXTS } from './reportTexts';

export function createExamResultsTable(
  sectionMarks: SectionMarks,
  language: Language,
): ReportTable {
  const texts = REPORT_TEXTS[language];
  const { exam, subjects, students, grades } = sectionMarks;
  const listScores = (student: SectionMarksRow): (number | undefined)[] =>
    subjects.map(({ subjectId }) => student.scoresBySubjectId[subjectId]);
  const sectionTotal = calculateScoreTotal(students.flatMap(listScores), exam.maxMarks);

  return {
    title: texts.examResults,
    sectionTitle: formatSectionName(sectionMarks),
    period: exam.name,
    figures: [
      { label: texts.average, text: createPercentageCell(sectionTotal).text },
      { label: texts.students, text: String(students.length) },
      { label: texts.maxMarks, text: String(exam.maxMarks) },
    ],
    columns: [
      createTextColumn(texts.student),
      ...subjects.map(subject => createFigureColumn(subject.subjectName)),
      createFigureColumn(texts.overall),
      createFigureColumn(texts.grade),
    ],
    rows: students.map(student => {
      const scores = listScores(student);
      const total = calculateScoreTotal(scores, exam.maxMarks);
      return {
        studentId: student.id,
        cells: [
          createCell(student.name),
          ...scores.map(createCell),
          createPercentageCell(total),
          createGradeCell(total, grades),
        ],
      };
    }),
  };
}
