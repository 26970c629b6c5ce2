import type { CalendarDate } from '@riwaq/core';
import { createHash } from 'node:crypto';
import { SEED_STUDENT_IDS, type SeedStudent } from './studentList';

/** A number from 0 up to 1 that is always the same for `key`. */
export function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

/** From 0 to 1: mostly the student's ability, so that their lessons and exams agree. */
export function getSeedPerformance(studentId: string, occasion: string): number {
  const ability = studentId === SEED_STUDENT_IDS.aisha ? 1 : Math.sqrt(hashToFraction(studentId));
  return 0.75 * ability + 0.25 * hashToFraction(studentId + occasion);
}

function findSectionId(student: SeedStudent, date: CalendarDate): string | undefined {
  if (date < student.joinedOn) {
    return student.previousEnrolment?.sectionId;
  }
  return student.leftOn && date >= student.leftOn ? undefined : student.sectionId;
}

/** The students of a section on `date`, in name order. */
export function listSeedRoster(
  students: SeedStudent[],
  sectionId: string,
  date: CalendarDate,
): SeedStudent[] {
  return students
    .filter(student => findSectionId(student, date) === sectionId)
    .sort((first, second) => first.name.localeCompare(second.name));
}
