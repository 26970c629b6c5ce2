import { applyIqamahRule, findIqamahRule } from '../prayer/iqamahRules';
import {
  mapPrayers,
  type EnteredPrayerDay,
  type IqamahRule,
  type PrayerDay,
  type PrayerTimetable,
} from '../prayer/prayerTypes';
import { getMonthRange, listDates, type CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';
import { listPrayerDayProblems, type PrayerDayProblem } from './dayProblems';
import {
  createPrefilledDay,
  DAY_TIME_FIELDS,
  getDayTime,
  getPublishedDay,
  replaceDayTime,
  type DayTimeField,
} from './timeFields';
import type { PrayerDayChanges } from './timetableApi';

export interface DraftDay {
  /** Null returns the date to calculated times. */
  enteredDay: EnteredPrayerDay | null;
  changedFields: DayTimeField[];
}

/** The editor's unpublished changes, which may span several months. */
export type TimetableDraft = ReadonlyMap<CalendarDate, DraftDay>;

export interface DayTimeEdit {
  date: CalendarDate;
  field: DayTimeField;
  time: WallClockTime | null;
}

/** One date as the editor shows it, with the draft applied. */
export interface EditorDay {
  date: CalendarDate;
  source: PrayerDay['source'];
  /** Entered or prefilled times. An iqamah is null where a rule decides it. */
  times: EnteredPrayerDay;
  /** `times` with the iqamah rules applied. */
  displayedTimes: EnteredPrayerDay;
  changedFields: DayTimeField[];
  problems: PrayerDayProblem[];
}

export function fillIqamahsFromRules(day: EnteredPrayerDay, rules: IqamahRule[]): EnteredPrayerDay {
  return {
    ...day,
    ...mapPrayers(prayer => {
      const { adhan, iqamah } = day[prayer];
      const rule = findIqamahRule(rules, prayer, day.date);
      return { adhan, iqamah: iqamah ?? (rule && adhan ? applyIqamahRule(rule, adhan) : null) };
    }),
  };
}

function isEnteredDate(timetable: PrayerTimetable, date: CalendarDate): boolean {
  return timetable.enteredDays.some(day => day.date === date);
}

function listChangedFields(before: EnteredPrayerDay, after: EnteredPrayerDay): DayTimeField[] {
  return DAY_TIME_FIELDS.filter(field => getDayTime(before, field) !== getDayTime(after, field));
}

function getDraftTimes(
  timetable: PrayerTimetable,
  draft: TimetableDraft,
  date: CalendarDate,
): EnteredPrayerDay {
  const draftDay = draft.get(date);
  return draftDay
    ? (draftDay.enteredDay ?? createPrefilledDay(timetable, date))
    : getPublishedDay(timetable, date);
}

function getEditorDay(
  timetable: PrayerTimetable,
  draft: TimetableDraft,
  date: CalendarDate,
): EditorDay {
  const draftDay = draft.get(date);
  const times = getDraftTimes(timetable, draft, date);
  const isEntered = draftDay ? draftDay.enteredDay !== null : isEnteredDate(timetable, date);
  return {
    date,
    source: isEntered ? 'entered' : 'calculated',
    times,
    displayedTimes: fillIqamahsFromRules(times, timetable.iqamahRules),
    changedFields: draftDay?.changedFields ?? [],
    problems: isEntered ? listPrayerDayProblems(times) : [],
  };
}

export function listEditorDays(
  timetable: PrayerTimetable,
  draft: TimetableDraft,
  monthDate: CalendarDate,
): EditorDay[] {
  return listDates(getMonthRange(monthDate)).map(date => getEditorDay(timetable, draft, date));
}

/** The first edit of a calculated date enters its whole prefilled row. */
export function applyDraftEdits(
  timetable: PrayerTimetable,
  draft: TimetableDraft,
  edits: DayTimeEdit[],
): TimetableDraft {
  const nextDraft = new Map(draft);
  for (const { date, field, time } of edits) {
    const enteredDay = replaceDayTime(getDraftTimes(timetable, nextDraft, date), field, time);
    const changedFields = listChangedFields(getPublishedDay(timetable, date), enteredDay);
    if (changedFields.length > 0) {
      nextDraft.set(date, { enteredDay, changedFields });
    } else {
      nextDraft.delete(date);
    }
  }
  return nextDraft;
}

export function resetDraftDay(
  timetable: PrayerTimetable,
  draft: TimetableDraft,
  date: CalendarDate,
): TimetableDraft {
  const nextDraft = new Map(draft);
  if (isEnteredDate(timetable, date)) {
    const changedFields = listChangedFields(
      getPublishedDay(timetable, date),
      createPrefilledDay(timetable, date),
    );
    nextDraft.set(date, { enteredDay: null, changedFields });
  } else {
    nextDraft.delete(date);
  }
  return nextDraft;
}

/** The edits that turn `before` into `after`, repeated on each date up to `endDate`. */
export function listDayEdits(
  before: EnteredPrayerDay,
  after: EnteredPrayerDay,
  endDate: CalendarDate,
): DayTimeEdit[] {
  const fields = listChangedFields(before, after);
  return listDates({ startDate: after.date, endDate }).flatMap(date =>
    fields.map(field => ({ date, field, time: getDayTime(after, field) })),
  );
}

/** Each changed cell counts as one, and so does each day that returns to calculated times. */
export function countDraftChanges(draft: TimetableDraft): number {
  return [...draft.values()].reduce(
    (count, day) => count + (day.enteredDay ? day.changedFields.length : 1),
    0,
  );
}

export function toPrayerDayChanges(draft: TimetableDraft): PrayerDayChanges {
  return {
    enteredDays: [...draft.values()].flatMap(day => day.enteredDay ?? []),
    calculatedDates: [...draft].filter(([, day]) => !day.enteredDay).map(([date]) => date),
  };
}
