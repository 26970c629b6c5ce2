import { getLaterDate, type DateRange } from '../time/calendarDate';
import type { Enrolment } from './studentApi';

/** True when an enrolment includes at least one date of the range. */
export function isEnrolledDuring(
  enrolments: readonly Pick<Enrolment, 'joinedOn' | 'leftOn'>[],
  { startDate, endDate }: DateRange,
): boolean {
  return enrolments.some(
    ({ joinedOn, leftOn }) =>
      joinedOn <= endDate && (leftOn === null || leftOn > getLaterDate(joinedOn, startDate)),
  );
}
