import {
  findHoliday,
  getWeekday,
  getWeekRange,
  isDateInRange,
  isOccurrenceTaughtBy,
  listDates,
  listSlotOccurrences,
  type CalendarDate,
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

export interface ScheduleOwnerProps {
  school: SchoolStructure;
  owner: ScheduleOwner;
}

/** One owner's timetable in one term. */
export interface OwnerSchedule {
  school: Pick<SchoolStructure, 'terms' | 'holidays' | 'teachingWeekdays'>;
  term: Term;
  schedule: TermSchedule;
  owner: ScheduleOwner;
}

export function getScheduleDay(
  { school: { holidays }, term, schedule, owner }: OwnerSchedule,
  date: CalendarDate,
): ScheduleDay {
  return {
    date,
    holidayName: findHoliday(holidays, date)?.name,
    slots: listSlotOccurrences({ ...schedule, terms: [term], holidays }, date).filter(slot =>
      owner.kind === 'section' ? slot.sectionId === owner.id : isOccurrenceTaughtBy(slot, owner.id),
    ),
  };
}

/** The dates in the week of `date` that are in the term and fall on a teaching or a slot's weekday. */
export function listScheduleDays(ownerSchedule: OwnerSchedule, date: CalendarDate): ScheduleDay[] {
  const { school, term, schedule } = ownerSchedule;
  const weekdays = new Set([
    ...school.teachingWeekdays,
    ...schedule.slots.map(slot => slot.weekday),
  ]);
  return listDates(getWeekRange(date))
    .filter(dayDate => isDateInRange(dayDate, term) && weekdays.has(getWeekday(dayDate)))
    .map(dayDate => getScheduleDay(ownerSchedule, dayDate));
}

/** `chosenDate` if it is in the term, or else the first date with a lesson from today or the term's start. */
export function getShownDate(
  ownerSchedule: OwnerSchedule,
  chosenDate: CalendarDate | undefined,
  today: CalendarDate,
): CalendarDate {
  const { school, term } = ownerSchedule;
  if (chosenDate && isDateInRange(chosenDate, term)) {
    return chosenDate;
  }
  const startDate = isDateInRange(today, term) ? today : term.startDate;
  const dates = listDates({ startDate, endDate: term.endDate });
  return (
    dates.find(date => getScheduleDay(ownerSchedule, date).slots.length > 0) ??
    dates.find(date => school.teachingWeekdays.includes(getWeekday(date))) ??
    startDate
  );
}
