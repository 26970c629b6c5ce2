import type { FacilityKind, FinderSortOrder, OrganizationType } from '@riwaq/core';

export interface FinderFilters {
  query: string;
  /** Undefined searches everywhere. */
  radiusKm: number | undefined;
  type: OrganizationType | undefined;
  facilities: FacilityKind[];
  sort: FinderSortOrder;
}

export interface FinderFilterProps {
  filters: FinderFilters;
  onChange: (changes: Partial<FinderFilters>) => void;
}

export const NO_SHEET_FILTERS: Pick<FinderFilters, 'type' | 'facilities'> = {
  type: undefined,
  facilities: [],
};

export const DEFAULT_FILTERS: FinderFilters = {
  ...NO_SHEET_FILTERS,
  query: '',
  radiusKm: 5,
  sort: 'distance',
};

/** Counts the filters that are visible only inside the filter sheet. */
export function countSheetFilters({ type, facilities }: FinderFilters): number {
  return facilities.length + (type ? 1 : 0);
}
