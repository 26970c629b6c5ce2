import { Coordinates, PrayerTimes } from 'adhan';
import { addMinutes } from 'date-fns/addMinutes';
import { countDaysBetween, getDateParts } from '../time/calendarDate';
import { MILLISECONDS_PER_DAY } from '../time/clock';
import { getZonedDate } from '../time/zonedTime';
import { createCalculationParameters, type PrayerCalculationInput } from './calculationParameters';
import { DAILY_TIMES, mapPrayers, type DailyTime } from './prayerTypes';

interface CalculatedPrayerDay extends Record<DailyTime, Date> {
  estimatedTimes: DailyTime[];
}

const LATITUDE_STEP_DEGREES = 0.5;
const MINUTES_PER_LONGITUDE_DEGREE = 4;

/**
 * The date to pass to adhan, which reads its local fields and returns that solar day. Where a time
 * zone lies across the date line from its longitude (Samoa), solar and civil dates differ by one.
 */
function getSolarDate({ date, longitude, timeZone }: PrayerCalculationInput): Date {
  const meanSolarNoon = addMinutes(`${date}T12:00:00Z`, -longitude * MINUTES_PER_LONGITUDE_DEGREE);
  const dayShift = countDaysBetween(getZonedDate(meanSolarNoon, timeZone), date);
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day + dayShift, 12);
}

/** False too when any time is an Invalid Date, because comparisons with NaN are false. */
function hasOrderedTimes({ fajr, sunrise, dhuhr, asr, maghrib, isha }: PrayerTimes): boolean {
  const isAscending =
    fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
  return isAscending && isha.getTime() - fajr.getTime() < MILLISECONDS_PER_DAY;
}

/** In polar day and night, moves towards the equator until the sun gives all six times. */
function calculateAtNearestLatitude(input: PrayerCalculationInput): PrayerTimes {
  const solarDate = getSolarDate(input);
  const parameters = createCalculationParameters(input);
  for (let shift = 0; shift <= Math.abs(input.latitude); shift += LATITUDE_STEP_DEGREES) {
    const latitude = input.latitude - Math.sign(input.latitude) * shift;
    const times = new PrayerTimes(
      new Coordinates(latitude, input.longitude),
      solarDate,
      parameters,
    );
    if (hasOrderedTimes(times)) {
      return times;
    }
  }
  throw new RangeError(`No prayer times for date ${input.date}: latitude or longitude is invalid`);
}

function listEstimatedTimes(input: PrayerCalculationInput, times: PrayerTimes): DailyTime[] {
  if (times.coordinates.latitude !== input.latitude) {
    return [...DAILY_TIMES];
  }
  // With the whole night allowed, the high-latitude rule never replaces an observable twilight.
  const unboundedParameters = createCalculationParameters(input);
  unboundedParameters.nightPortions = () => ({ fajr: 1, isha: 1 });
  const unboundedTimes = new PrayerTimes(times.coordinates, times.date, unboundedParameters);
  return DAILY_TIMES.filter(name => times[name].getTime() !== unboundedTimes[name].getTime());
}

/** The six times of the civil `date` in `timeZone`, valid and in order at any latitude. */
export function calculatePrayerDay(input: PrayerCalculationInput): CalculatedPrayerDay {
  const times = calculateAtNearestLatitude(input);
  // adhan rounds to the minute, but keeps the milliseconds that a high-latitude rule adds.
  const applyOffset = (name: DailyTime): Date =>
    addMinutes(new Date(times[name]).setUTCMilliseconds(0), input.offsetMinutes?.[name] ?? 0);

  return {
    ...mapPrayers(applyOffset),
    sunrise: applyOffset('sunrise'),
    estimatedTimes: listEstimatedTimes(input, times),
  };
}
