import { magvar } from 'magvar';
import type { Coordinates } from '../geography/coordinates';

/** The degrees to add to a magnetic heading to get a true one, by the World Magnetic Model 2025. */
export function calculateMagneticDeclination(
  { latitude, longitude }: Coordinates,
  date: Date,
): number {
  return magvar(latitude, longitude, 0, date);
}
