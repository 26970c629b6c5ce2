import type { ScoreRatio, StudentExam } from '@riwaq/core';
import type { Formatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';

export interface MarkGroup {
  id: string;
  title: string;
  subtitle?: string;
  entries: { id: string; label: string; ratio: ScoreRatio }[];
}

export function groupMarksByExam(exams: StudentExam[], { formatDate }: Formatters): MarkGroup[] {
  return exams.map(({ id, name, termName, date, maxMarks, marks }) => ({
    id,
    title: name,
    subtitle: joinDetails(termName, formatDate(date, 'dayMonthYear')),
    entries: marks.map(({ subjectId, subjectName, score }) => ({
      id: subjectId,
      label: subjectName,
      ratio: { score, maxMarks },
    })),
  }));
}

/** Groups by name, so a subject continues across a move to another class. */
export function groupMarksBySubject(
  exams: StudentExam[],
  { formatRecordDate }: Formatters,
): MarkGroup[] {
  const marks = exams.flatMap(exam => exam.marks.map(mark => ({ ...mark, exam })));
  return [...new Set(marks.map(mark => mark.subjectName))].map(subjectName => ({
    id: subjectName,
    title: subjectName,
    entries: marks
      .filter(mark => mark.subjectName === subjectName)
      .map(({ exam, subjectId, score }) => ({
        id: `${exam.id}:${subjectId}`,
        label: joinDetails(exam.name, formatRecordDate(exam.date, 'dayMonthShort')),
        ratio: { score, maxMarks: exam.maxMarks },
      })),
  }));
}
