import type { Coordinates } from './coordinates';

/** Opens Google Maps' app where it is installed, and its website otherwise. */
export function buildDirectionsUrl({ latitude, longitude }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${latitude},${longitude}`;
}
