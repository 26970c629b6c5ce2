import { calculateBearing, type Coordinates } from '../geography/coordinates';

export const KAABA_COORDINATES: Coordinates = { latitude: 21.4225, longitude: 39.8262 };

/** The great-circle bearing to the Kaaba, in degrees clockwise from true north. */
export function calculateQiblaBearing(position: Coordinates): number {
  return calculateBearing(position, KAABA_COORDINATES);
}

/** Whole degrees, from 0 to 359. */
export function roundBearing(bearing: number): number {
  return Math.round(bearing) % 360;
}
