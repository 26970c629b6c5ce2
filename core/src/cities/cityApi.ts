import type { Coordinates } from '../geography/coordinates';

export const CITY_PATHS = { search: '/cities', nearest: '/cities/nearest' } as const;

export interface City extends Coordinates {
  id: number;
  name: string;
  /** A state or province abbreviation, such as `TX`, where the country uses them. */
  regionCode: string | null;
  countryCode: string;
  countryName: string;
  timeZone: string;
}
