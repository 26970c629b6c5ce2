import type { SchoolSection, SchoolStructure, Term } from '../school/schoolApi';
import { countDaysBetween, type CalendarDate } from '../time/calendarDate';

/** How many days ahead the admin is asked to add a term or its timetable. */
export const TERM_PLANNING_DAY_COUNT = 14;

/** The school's last term, once it is about to end or has ended. `terms` is in date order. */
export function findEndingLastTerm(terms: readonly Term[], today: CalendarDate): Term | undefined {
  const lastTerm = terms.at(-1);
  return lastTerm && countDaysBetween(today, lastTerm.endDate) <= TERM_PLANNING_DAY_COUNT
    ? lastTerm
    : undefined;
}

/**
 * The sections with students that lack a class teacher or a subject's teacher. Empty for a school
 * without teachers, whose admin takes every register.
 */
export function listUnstaffedSections({
  sections,
  subjects,
  teachers,
}: Pick<SchoolStructure, 'sections' | 'subjects' | 'teachers'>): SchoolSection[] {
  if (teachers.length === 0) {
    return [];
  }
  return sections.filter(
    ({ classId, classTeacherId, studentCount }) =>
      studentCount > 0 &&
      (classTeacherId === null ||
        subjects.some(subject => subject.classId === classId && subject.teacherId === null)),
  );
}
