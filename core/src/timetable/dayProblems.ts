import { DAILY_TIMES, PRAYERS, type DailyTime, type EnteredPrayerDay } from '../prayer/prayerTypes';
import {
  countMinutesBetween,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type WallClockTime,
} from '../time/wallClockTime';
import { getDayTime, type DayTimeField } from './timeFields';

export interface PrayerDayProblem {
  kind: 'iqamahBeforeAdhan' | 'iqamahTooLate' | 'timeOutOfOrder';
  field: DayTimeField;
}

const MAX_IQAMAH_DELAY_MINUTES = 6 * 60;

/** A summer row can hold a Fajr before midnight, or a Maghrib or Isha after it. */
function toMinuteOfRow(name: DailyTime, time: WallClockTime): number {
  if (name === 'fajr' && time >= '22:00') {
    return toMinuteOfDay(time) - MINUTES_PER_DAY;
  }
  const isAfterMidnight = (name === 'maghrib' || name === 'isha') && time < '04:00';
  return toMinuteOfDay(time) + (isAfterMidnight ? MINUTES_PER_DAY : 0);
}

/** Either time of a reversed pair may be the mistyped one, so both are listed. */
function listOrderProblems(day: EnteredPrayerDay): PrayerDayProblem[] {
  const entries = DAILY_TIMES.flatMap(name => {
    const field: DayTimeField = name === 'sunrise' ? name : `${name}.adhan`;
    const time = getDayTime(day, field);
    return time ? [{ field, minute: toMinuteOfRow(name, time) }] : [];
  });
  return entries
    .filter(
      ({ minute }, index) =>
        minute < (entries[index - 1]?.minute ?? minute) ||
        minute > (entries[index + 1]?.minute ?? minute),
    )
    .map(({ field }) => ({ kind: 'timeOutOfOrder', field }));
}

function listIqamahProblems(day: EnteredPrayerDay): PrayerDayProblem[] {
  return PRAYERS.flatMap((prayer): PrayerDayProblem[] => {
    const { adhan, iqamah } = day[prayer];
    const delayMinutes = adhan && iqamah ? countMinutesBetween(adhan, iqamah) : 0;
    const field = `${prayer}.iqamah` as const;
    if (delayMinutes < 0) {
      return [{ kind: 'iqamahBeforeAdhan', field }];
    }
    return delayMinutes > MAX_IQAMAH_DELAY_MINUTES ? [{ kind: 'iqamahTooLate', field }] : [];
  });
}

/** A day can be published only when this is empty. */
export function listPrayerDayProblems(day: EnteredPrayerDay): PrayerDayProblem[] {
  return [...listOrderProblems(day), ...listIqamahProblems(day)];
}
