import { calculateDistanceKm, type Coordinates } from '../geography/coordinates';
import type { CalculationSettings, PrayerTimetable } from './prayerTypes';

const TRAVEL_DISTANCE_KM = 50;

export function isTravelling(position: Coordinates, homeMosque: Coordinates): boolean {
  return calculateDistanceKm(position, homeMosque) > TRAVEL_DISTANCE_KM;
}

/** A timetable with calculated adhan times and no iqamah. */
export function createCalculatedTimetable(
  { latitude, longitude, timeZone }: Coordinates & { timeZone: string },
  calculation: CalculationSettings,
): PrayerTimetable {
  return {
    latitude,
    longitude,
    timeZone,
    calculation,
    hijriOffsetDays: 0,
    enteredDays: [],
    iqamahRules: [],
    jumuahSchedules: [],
    specialPrayers: [],
    updatedAt: null,
  };
}
