import type { CalculationSettings } from '@riwaq/core';
import { useMemo } from 'react';
import { useAppSelector } from '../store/storeHooks';
import { useHomeMosque } from './useCurrentUser';

const DEFAULT_CALCULATION: CalculationSettings = {
  method: 'MuslimWorldLeague',
  asrSchool: 'standard',
};

/**
 * For the current location: the user's choice, or else the home mosque's method and asr school. The
 * mosque's minute offsets are left out, because they correct for its own position.
 */
export function useCalculationSettings(): CalculationSettings {
  const chosenCalculation = useAppSelector(state => state.settings.calculation);
  const homeCalculation = useHomeMosque()?.timetable.calculation;
  const { method, asrSchool } = chosenCalculation ?? homeCalculation ?? DEFAULT_CALCULATION;
  return useMemo(() => ({ method, asrSchool }), [method, asrSchool]);
}
