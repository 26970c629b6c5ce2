import { createCalculatedTimetable, isTravelling, type PrayerTimetable } from '@riwaq/core';
import { useMemo } from 'react';
import { useCalculationSettings } from './useCalculationSettings';
import { useHomeMosque } from './useCurrentUser';
import { usePosition } from './usePosition';

/** Calculated times at the user's position. Undefined without one, or near the home mosque. */
export function useTravelTimetable(): PrayerTimetable | undefined {
  const position = usePosition();
  const homeMosque = useHomeMosque();
  const calculation = useCalculationSettings();

  return useMemo(() => {
    if (!position || (homeMosque && !isTravelling(position, homeMosque))) {
      return undefined;
    }
    return {
      ...createCalculatedTimetable(position, calculation),
      hijriOffsetDays: homeMosque?.timetable.hijriOffsetDays ?? 0,
    };
  }, [position, homeMosque, calculation]);
}
