import { calculateDistanceKm } from '@riwaq/core';
import type { LocationResult } from '../platform/locationProvider';
import { positionChanged } from './locationSlice';
import type { AppThunk } from './storeTypes';

/** Smaller movements are sensor noise, and would refetch every query that uses the position. */
const MIN_MOVEMENT_KM = 0.1;

export function locateDevice(): AppThunk<Promise<LocationResult>> {
  return async (dispatch, getState, { services }) => {
    const result = await services.location.requestPosition();
    if (result.status !== 'found') {
      return result;
    }
    const { coordinates } = result;
    const { position } = getState().location;
    if (
      !position ||
      position.cityName ||
      calculateDistanceKm(position, coordinates) > MIN_MOVEMENT_KM
    ) {
      const { default: lookUpTimeZone } = await import('@photostructure/tz-lookup');
      const timeZone = lookUpTimeZone(coordinates.latitude, coordinates.longitude);
      dispatch(positionChanged({ ...coordinates, timeZone, cityName: null }));
    }
    return result;
  };
}

/** Never prompts, and never replaces a city that the user chose. */
export function refreshDevicePosition(): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (!getState().location.position?.cityName && (await services.location.hasPermission())) {
      await dispatch(locateDevice());
    }
  };
}
