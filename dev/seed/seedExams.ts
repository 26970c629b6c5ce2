import { addCalendarDays, type CalendarDate, type Exam } from '@riwaq/core';
import { getSeedTerms, SEED_SECTIONS, SEED_SUBJECTS } from './schoolList';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { insertSchoolRows } from './seedSchool';
import { listSeedStudents, type SeedStudent } from './studentList';
import { getSeedPerformance, listSeedRoster } from './studentPerformance';
import { TEST_LOGINS } from './testLogins';

/** The teacher login has entered only the first marks of `recent`. */
export const SEED_EXAM_IDS = {
  pastMidTerm: createSeedId('past mid-term test'),
  past: createSeedId('past exam'),
  recent: createSeedId('recent exam'),
  upcoming: createSeedId('upcoming exam'),
};

const PARTIAL_MARK_COUNT = 5;

function listSeedExams(today: CalendarDate): Exam[] {
  const { past, current } = getSeedTerms(today);
  const plans = [
    ['pastMidTerm', past, 'Mid-term test', addCalendarDays(past.startDate, 47), 50],
    ['past', past, past.name.replace('term', 'exam'), addCalendarDays(past.endDate, -3), 100],
    ['recent', current, 'Mid-term test', addCalendarDays(today, -2), 50],
    [
      'upcoming',
      current,
      current.name.replace('term', 'exam'),
      addCalendarDays(current.endDate, -3),
      100,
    ],
  ] as const;
  return plans.map(([key, term, name, date, maxMarks]) => ({
    id: SEED_EXAM_IDS[key],
    termId: term.id,
    name,
    date,
    maxMarks,
  }));
}

function listMarkRows(exam: Exam, students: SeedStudent[]): Record<string, unknown>[] {
  return SEED_SECTIONS.flatMap(section => {
    const roster = listSeedRoster(students, section.id, exam.date);
    const subjects = SEED_SUBJECTS.filter(subject => subject.classId === section.classId);
    return subjects.flatMap(subject => {
      const isPartial =
        exam.id === SEED_EXAM_IDS.recent && subject.teacherId === TEST_LOGINS.teacher.id;
      return roster.slice(0, isPartial ? PARTIAL_MARK_COUNT : undefined).map(student => {
        const performance = getSeedPerformance(student.id, exam.id + subject.id);
        return {
          exam_id: exam.id,
          student_id: student.id,
          subject_id: subject.id,
          section_id: section.id,
          score: Math.round(exam.maxMarks * (0.42 + 0.58 * performance)),
        };
      });
    });
  });
}

export async function seedExams(context: SeedContext): Promise<void> {
  const students = listSeedStudents(context.today);
  const exams = listSeedExams(context.today);
  await insertSchoolRows(
    context,
    'exams',
    exams.map(({ termId, maxMarks, ...columns }) => ({
      ...columns,
      term_id: termId,
      max_marks: maxMarks,
    })),
  );
  await insertSchoolRows(
    context,
    'marks',
    exams.filter(exam => exam.date < context.today).flatMap(exam => listMarkRows(exam, students)),
  );
}
