import {
  findHoliday,
  getWeekday,
  isDateInRange,
  isOccurrenceTaughtBy,
  listDates,
  listSlotOccurrences,
  type CalendarDate,
  type DateRange,
  type SchoolStructure,
  type SlotOccurrence,
  type Term,
  type TermSchedule,
} from '@riwaq/core';

export interface ScheduleDay {
  date: CalendarDate;
  holidayName: string | undefined;
  slots: SlotOccurrence[];
}

/** Whose timetable is shown. */
export interface ScheduleOwner {
  kind: 'section' | 'teacher';
  id: string;
}

/** The dates of `week` that are in `term` and fall on a teaching weekday or a slot's weekday. */
export function listScheduleDays(
  { holidays, teachingWeekdays }: SchoolStructure,
  schedule: TermSchedule,
  { term, week, owner }: { term: Term; week: DateRange; owner: ScheduleOwner },
): ScheduleDay[] {
  const weekdays = new Set([...teachingWeekdays, ...schedule.slots.map(slot => slot.weekday)]);
  return listDates(week)
    .filter(date => isDateInRange(date, term) && weekdays.has(getWeekday(date)))
    .map(date => ({
      date,
      holidayName: findHoliday(holidays, date)?.name,
      slots: listSlotOccurrences({ ...schedule, terms: [term], holidays }, date).filter(slot =>
        owner.kind === 'section'
          ? slot.sectionId === owner.id
          : isOccurrenceTaughtBy(slot, owner.id),
      ),
    }));
}
