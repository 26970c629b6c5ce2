import type { Holiday, Term } from '../school/schoolApi';
import { findHoliday } from '../school/schoolRules';
import { getWeekday, isDateInRange, type CalendarDate } from '../time/calendarDate';
import type { ScheduleSlot, Substitution, TermSchedule } from './scheduleApi';

export interface SchoolCalendar {
  terms: Term[];
  holidays: Holiday[];
}

/** A slot on one date. */
export interface SlotOccurrence extends ScheduleSlot {
  /** Those that cover the slot's teacher on the date. */
  substitutions: Substitution[];
}

export function listCoveredTeacherIds(
  substitutions: readonly Substitution[],
  substituteId: string,
  date: CalendarDate,
): string[] {
  return substitutions
    .filter(item => item.substituteId === substituteId && isDateInRange(date, item))
    .map(item => item.absentTeacherId);
}

/** Empty on a holiday and outside every term. */
export function listSlotOccurrences(
  { slots, substitutions, terms, holidays }: TermSchedule & SchoolCalendar,
  date: CalendarDate,
): SlotOccurrence[] {
  const term = terms.find(candidate => isDateInRange(date, candidate));
  if (!term || findHoliday(holidays, date)) {
    return [];
  }
  const weekday = getWeekday(date);
  return slots
    .filter(slot => slot.termId === term.id && slot.weekday === weekday)
    .map(slot => ({
      ...slot,
      substitutions: substitutions.filter(
        item => item.absentTeacherId === slot.teacherId && isDateInRange(date, item),
      ),
    }));
}

/** True for the slot's own teacher and for their substitutes on the date. */
export function isOccurrenceTaughtBy(occurrence: SlotOccurrence, teacherId: string): boolean {
  return (
    occurrence.teacherId === teacherId ||
    occurrence.substitutions.some(substitution => substitution.substituteId === teacherId)
  );
}
