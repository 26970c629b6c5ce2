import type { Coordinates } from '../geography/coordinates';
import type { FacilityKind, OrganizationType } from '../organizations/organizationTypes';
import type { UpcomingPrayer } from './upcomingPrayer';

export const FINDER_PATHS = { search: '/organizations', count: '/organization-count' } as const;

export const FINDER_RADII_KM = [5, 10, 25, 50] as const;

export const FINDER_SORT_ORDERS = ['distance', 'iqamah'] as const;
export type FinderSortOrder = (typeof FINDER_SORT_ORDERS)[number];

export interface FinderSearch extends Coordinates {
  /** Undefined searches everywhere, which can only be sorted by distance. */
  radiusKm?: number;
  /** Every word must occur in the name or the address. */
  query?: string;
  type?: OrganizationType;
  /** All are required. Comma-separated in the URL. */
  facilities?: FacilityKind[];
  sort?: FinderSortOrder;
}

export interface FinderResult extends Coordinates {
  id: string;
  type: OrganizationType;
  name: string;
  address: string;
  isClaimed: boolean;
  distanceKm: number;
  facilities: FacilityKind[];
  /** The first image of the gallery. */
  imageId: string | null;
  /** Null for a school. */
  upcomingPrayer: UpcomingPrayer | null;
}

export interface FinderCount {
  count: number;
}
