import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { countMinutesBetween, type WallClockTime } from '../time/wallClockTime';
import { findIqamahRule } from './iqamahRules';
import { isReplacedByJumuah } from './jumuah';
import {
  PRAYERS,
  type IqamahRule,
  type Prayer,
  type PrayerDay,
  type PrayerTimetable,
} from './prayerTypes';
import { resolvePrayerDay } from './resolvePrayerDay';

const NOTICE_DAY_COUNT = 3;
/** A larger move that matches the adhan's is a clock change, which is worth announcing. */
const MAX_DAILY_DRIFT_MINUTES = 30;

interface IqamahChange {
  prayer: Prayer;
  date: CalendarDate;
  time: WallClockTime;
}

function findAppliedRule(
  timetable: PrayerTimetable,
  prayer: Prayer,
  date: CalendarDate,
): IqamahRule | undefined {
  const enteredIqamah = timetable.enteredDays.find(day => day.date === date)?.[prayer].iqamah;
  return enteredIqamah ? undefined : findIqamahRule(timetable.iqamahRules, prayer, date);
}

/** An offset rounded to 10 or 15 minutes moves in steps that would make someone late. */
function followsDriftingRule(
  timetable: PrayerTimetable,
  prayer: Prayer,
  previousDate: CalendarDate,
  date: CalendarDate,
): boolean {
  const rule = findAppliedRule(timetable, prayer, date);
  const isSameRule = rule === findAppliedRule(timetable, prayer, previousDate);
  return isSameRule && rule?.kind === 'offset' && (rule.roundingMinutes ?? 0) < 10;
}

function hasIqamahMoved(prayer: Prayer, previousDay: PrayerDay, day: PrayerDay): boolean {
  const countMovedMinutes = (kind: 'adhan' | 'iqamah'): number => {
    const [previous, current] = [previousDay[prayer][kind], day[prayer][kind]];
    return previous && current ? countMinutesBetween(previous.time, current.time) : 0;
  };
  const iqamahMinutes = countMovedMinutes('iqamah');
  const followsAdhan =
    Math.abs(iqamahMinutes - countMovedMinutes('adhan')) <= 1 &&
    Math.abs(iqamahMinutes) < MAX_DAILY_DRIFT_MINUTES;
  return iqamahMinutes !== 0 && !followsAdhan;
}

/** Changes in the `dayCount` days after `date`. An iqamah that drifts with its adhan is not one. */
export function listIqamahChanges(
  timetable: PrayerTimetable,
  date: CalendarDate,
  dayCount = NOTICE_DAY_COUNT,
): IqamahChange[] {
  const changes: IqamahChange[] = [];
  let previousDay = resolvePrayerDay(timetable, date);
  for (let dayOffset = 1; dayOffset <= dayCount; dayOffset += 1) {
    const day = resolvePrayerDay(timetable, addCalendarDays(date, dayOffset));
    for (const prayer of PRAYERS) {
      const { iqamah } = day[prayer];
      const lastHeldDay = isReplacedByJumuah(previousDay, prayer)
        ? resolvePrayerDay(timetable, addCalendarDays(previousDay.date, -1))
        : previousDay;
      if (
        iqamah &&
        !isReplacedByJumuah(day, prayer) &&
        hasIqamahMoved(prayer, lastHeldDay, day) &&
        !followsDriftingRule(timetable, prayer, lastHeldDay.date, day.date)
      ) {
        changes.push({ prayer, date: day.date, time: iqamah.time });
      }
    }
    previousDay = day;
  }
  return changes;
}
