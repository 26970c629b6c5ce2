import {
  mapPrayers,
  PRAYERS,
  type EnteredPrayerDay,
  type Prayer,
  type PrayerTimetable,
} from '../prayer/prayerTypes';
import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { countMinutesBetween } from '../time/wallClockTime';
import { getZonedTime } from '../time/zonedTime';
import { listPrayerDayProblems } from '../timetable/dayProblems';
import { createPrefilledDay } from '../timetable/timeFields';
import type { ImportedDay, TimetableRowProblem } from './timetableImportTypes';

export interface CalculationComparison {
  /** The days to publish. */
  days: EnteredPrayerDay[];
  hasPrefilledAdhans: boolean;
  clockChangeWarnings: TimetableRowProblem[];
  /** Days whose Maghrib is far from the calculated one, as with a wrong month or city. */
  divergentDayCount: number;
}

/** Every calculation method agrees on these two within a few minutes. */
const SOLAR_PRAYERS = ['maghrib', 'dhuhr'] as const;
const ABOUT_AN_HOUR = { minMinutes: 45, maxMinutes: 75 };
/** Europe and North America change their clocks up to three weeks apart. */
const CLOCK_CHANGE_WINDOW_DAYS = 21;

function isNearClockChange(date: CalendarDate, timeZone: string): boolean {
  const [timeBefore, timeAfter] = [-CLOCK_CHANGE_WINDOW_DAYS, CLOCK_CHANGE_WINDOW_DAYS].map(
    dayCount => getZonedTime(new Date(addCalendarDays(date, dayCount)), timeZone),
  );
  return timeBefore !== timeAfter;
}

/** An iqamah without an adhan gets the calculated one, or its own time if that is earlier. */
function prefillAdhans(day: EnteredPrayerDay, calculatedDay: EnteredPrayerDay): EnteredPrayerDay {
  const prefilledDay = {
    ...day,
    ...mapPrayers(prayer => {
      const { adhan, iqamah } = day[prayer];
      const calculatedAdhan = calculatedDay[prayer].adhan;
      if (adhan || !iqamah || !calculatedAdhan) {
        return { adhan, iqamah };
      }
      return {
        adhan: countMinutesBetween(calculatedAdhan, iqamah) < 0 ? iqamah : calculatedAdhan,
        iqamah,
      };
    }),
  };
  return listPrayerDayProblems(prefilledDay).length === 0 ? prefilledDay : day;
}

function countMinutesApart(
  day: EnteredPrayerDay,
  calculatedDay: EnteredPrayerDay,
  prayer: Prayer,
): number {
  // Only Maghrib's iqamah follows its adhan closely enough to stand in for it.
  const time = day[prayer].adhan ?? (prayer === 'maghrib' ? day.maghrib.iqamah : null);
  const calculatedTime = calculatedDay[prayer].adhan;
  return time && calculatedTime ? Math.abs(countMinutesBetween(calculatedTime, time)) : 0;
}

/** The part of an import's preview that needs the mosque's position and time zone. */
export function compareWithCalculation(
  importedDays: ImportedDay[],
  timetable: PrayerTimetable,
): CalculationComparison {
  const comparison: CalculationComparison = {
    days: [],
    hasPrefilledAdhans: false,
    clockChangeWarnings: [],
    divergentDayCount: 0,
  };
  for (const { rowNumber, day } of importedDays) {
    const calculatedDay = createPrefilledDay(timetable, day.date);
    const prefilledDay = prefillAdhans(day, calculatedDay);
    comparison.days.push(prefilledDay);
    comparison.hasPrefilledAdhans ||= PRAYERS.some(
      prayer => prefilledDay[prayer].adhan !== day[prayer].adhan,
    );

    const shiftedPrayer = SOLAR_PRAYERS.find(prayer => {
      const minuteCount = countMinutesApart(day, calculatedDay, prayer);
      return minuteCount >= ABOUT_AN_HOUR.minMinutes && minuteCount <= ABOUT_AN_HOUR.maxMinutes;
    });
    if (shiftedPrayer && isNearClockChange(day.date, timetable.timeZone)) {
      comparison.clockChangeWarnings.push({
        kind: 'clockChange',
        rowNumber,
        date: day.date,
        field: `${shiftedPrayer}.adhan`,
      });
    } else if (countMinutesApart(day, calculatedDay, 'maghrib') >= ABOUT_AN_HOUR.minMinutes) {
      comparison.divergentDayCount += 1;
    }
  }
  return comparison;
}
