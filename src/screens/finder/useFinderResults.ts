import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Coordinates, FinderResult, FinderSearch } from '@riwaq/core';
import { useEffect, useMemo } from 'react';
import type { PagedQueryState } from '../../components/lists/PagedList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNow } from '../../hooks/useNow';
import {
  useCountOrganizationsQuery,
  useSearchOrganizationsInfiniteQuery,
} from '../../services/finderApi';
import type { FinderFilters } from './finderFilters';

interface FinderResults {
  query: PagedQueryState<FinderResult>;
  results: FinderResult[];
  /** Undefined until it is known. */
  totalCount: number | undefined;
}

export function useFinderResults(
  { latitude, longitude }: Coordinates,
  { sort, ...filters }: FinderFilters,
): FinderResults {
  const now = useNow();
  const isFocused = useIsFocused();
  const hasRadius = filters.radiusKm !== undefined;
  const search: FinderSearch = {
    ...filters,
    latitude,
    longitude,
    query: useDebouncedValue(filters.query.trim()),
  };

  const query = useSearchOrganizationsInfiniteQuery({
    ...search,
    sort: hasRadius ? sort : 'distance',
  });
  const { currentData, refetch } = query;
  const hasNextPage = Boolean(currentData?.pages.at(-1)?.nextCursor);
  const countQuery = useCountOrganizationsQuery(hasRadius && hasNextPage ? search : skipToken);

  const results = useMemo(() => {
    // Sorted by iqamah, a mosque whose iqamah passes between two pages is on both.
    const items = currentData?.pages.flatMap(page => page.items) ?? [];
    return [...new Map(items.map(item => [item.id, item])).values()];
  }, [currentData]);

  const hasStartedPrayer = results.some(
    ({ upcomingPrayer }) => upcomingPrayer && new Date(upcomingPrayer.instant) <= now,
  );
  // Depends on `now` so that it retries every minute while offline or ahead of the server's clock.
  useEffect(() => {
    if (isFocused && hasStartedPrayer) {
      refetch();
    }
  }, [isFocused, hasStartedPrayer, now, refetch]);

  const loadedCount = currentData && results.length;
  return { query, results, totalCount: hasNextPage ? countQuery.currentData?.count : loadedCount };
}
