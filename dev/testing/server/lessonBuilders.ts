import type { AssignmentInput, AssignmentResultInput } from '@riwaq/core';
import type { ColumnValues } from './builders';
import { createSchoolRow, type TestSchool } from './schoolBuilders';
import type { TestServer } from './testServer';

export const QURAN_ASSIGNMENT_INPUT = {
  kind: 'quran',
  cycle: 'daily',
  passage: { surah: 67, ayahFrom: 1, ayahTo: 12 },
  description: '',
  fullMarks: 10,
  deductPerMistake: 0.5,
  dueDate: '2027-01-07',
} satisfies Partial<AssignmentInput>;

export const RESULT_INPUT: AssignmentResultInput = {
  mistakeCount: 4,
  behaviour: 'good',
  note: '',
  ownPassage: null,
};

/** By default QURAN_ASSIGNMENT_INPUT, in the school's section. */
export function createAssignment(
  server: TestServer,
  school: TestSchool,
  columns: ColumnValues = {},
): Promise<string> {
  return createSchoolRow(server, school, 'assignments', {
    section_id: school.sectionId,
    kind: 'quran',
    cycle: 'daily',
    surah: 67,
    ayah_from: 1,
    ayah_to: 12,
    full_marks: 10,
    deduct_per_mistake: 0.5,
    due_date: '2027-01-07',
    ...columns,
  });
}

/** By default "Mid-term test" on 6 January 2027, out of 50. */
export function createExam(
  server: TestServer,
  school: TestSchool,
  columns: ColumnValues = {},
): Promise<string> {
  return createSchoolRow(server, school, 'exams', {
    term_id: school.termId,
    name: 'Mid-term test',
    date: '2027-01-06',
    max_marks: 50,
    ...columns,
  });
}
