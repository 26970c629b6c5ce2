import {
  addCalendarDays,
  getEarlierDate,
  type CalendarDate,
  type LinkedStudent,
} from '@riwaq/core';

/** `today`, or the last day of a student who has left. */
export function getLastEnrolledDate(
  { enrolments }: Pick<LinkedStudent, 'enrolments'>,
  today: CalendarDate,
): CalendarDate {
  const leftOn = enrolments.at(-1)?.leftOn;
  return leftOn ? getEarlierDate(addCalendarDays(leftOn, -1), today) : today;
}
