import { addCalendarDays, isDateInRange, type CalendarDate } from '../time/calendarDate';
import type { WallClockTime } from '../time/wallClockTime';
import { getZonedTime, toInstant } from '../time/zonedTime';
import { calculatePrayerDay } from './calculatePrayerDay';
import { applyIqamahRule, findIqamahRule } from './iqamahRules';
import { getUpcomingJumuah } from './jumuah';
import {
  mapPrayers,
  type DailyTime,
  type Prayer,
  type PrayerDay,
  type PrayerTimetable,
  type ResolvedPrayer,
  type ScheduledTime,
} from './prayerTypes';

/** A summer row can hold an Isha after midnight (+1 day) or a Fajr before it (-1 day). */
function getDayShift(name: DailyTime, time: WallClockTime, solarNoon: WallClockTime): number {
  if (name === 'fajr' && time > solarNoon) {
    return -1;
  }
  return (name === 'maghrib' || name === 'isha') && time < solarNoon ? 1 : 0;
}

/**
 * A date with an entered row shows only entered adhan times; any other date is calculated. An
 * entered iqamah takes precedence over an iqamah rule. Sunrise is calculated unless entered.
 */
export function resolvePrayerDay(timetable: PrayerTimetable, date: CalendarDate): PrayerDay {
  const { latitude, longitude, timeZone, hijriOffsetDays, calculation } = timetable;
  const enteredDay = timetable.enteredDays.find(day => day.date === date);
  const calculatedDay = calculatePrayerDay({
    date,
    latitude,
    longitude,
    timeZone,
    hijriOffsetDays,
    ...calculation,
  });
  const solarNoon = getZonedTime(calculatedDay.dhuhr, timeZone);

  function scheduleCalculatedTime(name: DailyTime): ScheduledTime {
    return { time: getZonedTime(calculatedDay[name], timeZone), instant: calculatedDay[name] };
  }

  function scheduleTime(name: DailyTime, time: WallClockTime): ScheduledTime {
    const civilDate = addCalendarDays(date, getDayShift(name, time, solarNoon));
    return { time, instant: toInstant(civilDate, time, timeZone) };
  }

  function resolveAdhan(prayer: Prayer): ScheduledTime | null {
    if (!enteredDay) {
      return scheduleCalculatedTime(prayer);
    }
    const { adhan } = enteredDay[prayer];
    return adhan ? scheduleTime(prayer, adhan) : null;
  }

  function resolvePrayer(prayer: Prayer): ResolvedPrayer {
    const adhan = resolveAdhan(prayer);
    const rule = findIqamahRule(timetable.iqamahRules, prayer, date);
    const ruleIqamah = rule && adhan ? applyIqamahRule(rule, adhan.time) : null;
    const iqamah = enteredDay?.[prayer].iqamah ?? ruleIqamah;
    return { adhan, iqamah: iqamah ? scheduleTime(prayer, iqamah) : null };
  }

  const jumuah = getUpcomingJumuah(timetable.jumuahSchedules, date);
  return {
    ...mapPrayers(resolvePrayer),
    date,
    source: enteredDay ? 'entered' : 'calculated',
    sunrise: enteredDay?.sunrise
      ? scheduleTime('sunrise', enteredDay.sunrise)
      : scheduleCalculatedTime('sunrise'),
    estimatedTimes: enteredDay ? [] : calculatedDay.estimatedTimes,
    jumuahSessions:
      jumuah.date === date ? jumuah.times.map(time => scheduleTime('dhuhr', time)) : [],
    specialPrayers: timetable.specialPrayers.filter(specialPrayer =>
      isDateInRange(date, specialPrayer),
    ),
  };
}
