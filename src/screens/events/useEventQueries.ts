import { skipToken } from '@reduxjs/toolkit/query';
import { buildPath, EVENT_PATHS, type CommunityEvent, type Coordinates } from '@riwaq/core';
import type { PagedQueryState } from '../../components/lists/PagedList';
import type { QueryState } from '../../components/states/QueryView';
import { usePosition } from '../../hooks/usePosition';
import {
  selectListedEvent,
  useGetEventQuery,
  useListEventsInfiniteQuery,
} from '../../services/eventsApi';
import { useAppSelector } from '../../store/storeHooks';

/** To about 100 m, so that a drifting position keeps its cache entry. */
function roundPosition({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(3)), longitude: Number(longitude.toFixed(3)) };
}

export function useTodayEvents(): PagedQueryState<CommunityEvent> {
  const position = usePosition();
  return useListEventsInfiniteQuery({
    url: EVENT_PATHS.today,
    params: position ? roundPosition(position) : {},
  });
}

export function useNearbyEvents(
  position: Coordinates,
  radiusKm: number,
): PagedQueryState<CommunityEvent> {
  return useListEventsInfiniteQuery({
    url: EVENT_PATHS.nearby,
    params: { ...roundPosition(position), radiusKm },
  });
}

export function useUpcomingEvents(
  organizationId: string | undefined,
): PagedQueryState<CommunityEvent> {
  return useListEventsInfiniteQuery(
    organizationId ? { url: buildPath(EVENT_PATHS.upcoming, { organizationId }) } : skipToken,
  );
}

/** Until the event has loaded, and offline, its copy in a list or in the bookmarks is shown. */
export function useEvent(eventId: string): QueryState<CommunityEvent> {
  const query = useGetEventQuery(eventId);
  const currentData = useAppSelector(
    state => query.currentData ?? selectListedEvent(state, eventId),
  );
  return { ...query, currentData };
}
