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
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/storeHooks';
import type { FinderFilters } from './finderFilters';

interface FinderResults {
  query: PagedQueryState<FinderResult>;
  results: FinderResult[];
  /** Undefined until it is known. */
  totalCount: number | undefined;
}

function hasPrayerStarted({ upcomingPrayer }: FinderResult, now: Date): boolean {
  return upcomingPrayer !== null && new Date(upcomingPrayer.instant) <= now;
}

function omitStartedPrayers(results: FinderResult[], now: Date): FinderResult[] {
  return results.map(result =>
    hasPrayerStarted(result, now) ? { ...result, upcomingPrayer: null } : result,
  );
}

export function useFinderResults(
  { latitude, longitude }: Coordinates,
  { sort, ...filters }: FinderFilters,
): FinderResults {
  const now = useNow();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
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

  const hasStartedPrayer = results.some(result => hasPrayerStarted(result, now));
  // Depends on `now` so that it retries every minute while offline or ahead of the server's clock.
  useEffect(() => {
    if (isFocused && hasStartedPrayer) {
      refetch();
    }
  }, [isFocused, hasStartedPrayer, now, refetch]);

  const loadedCount = currentData && results.length;
  return {
    query,
    results: isOffline ? omitStartedPrayers(results, now) : results,
    totalCount: hasNextPage ? countQuery.currentData?.count : loadedCount,
  };
}
