import type { Coordinates } from '@riwaq/core';

export type LocationFailure = 'denied' | 'unavailable';
export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: LocationFailure };

export interface LocationProvider {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts for permission if needed. A timeout is `unavailable`. */
  requestPosition(): Promise<LocationResult>;
}

interface PositionOptions {
  timeout: number;
  enableHighAccuracy?: boolean;
}

/** The part of the W3C Geolocation API that both the browser and the phone library implement. */
interface GeolocationApi {
  getCurrentPosition(
    onSuccess: (position: { coords: Coordinates }) => void,
    onError: (error: { code: number }) => void,
    options: PositionOptions & { maximumAge: number },
  ): void;
}

const PERMISSION_DENIED_CODE = 1;

export function readCurrentPosition(
  geolocation: GeolocationApi,
  options: PositionOptions = { timeout: 10_000 },
): Promise<LocationResult> {
  return new Promise(resolve => {
    geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'found', coordinates: { latitude, longitude } }),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      { ...options, maximumAge: 60_000 },
    );
  });
}
