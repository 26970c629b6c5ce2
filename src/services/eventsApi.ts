import {
  buildPath,
  EVENT_PATHS,
  type CommunityEvent,
  type EventMarkKind,
  type Page,
} from '@riwaq/core';
import { t } from 'i18next';
import type { RootState } from '../store/rootReducer';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

/** Any of the EVENT_PATHS that return a Page of events, with its query parameters. */
interface EventListRequest {
  url: string;
  params?: object;
}

export const eventsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Event'] }).injectEndpoints({
  endpoints: build => ({
    listEvents: build.infiniteQuery<Page<CommunityEvent>, EventListRequest, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { url, params }, pageParam: cursor }) => ({
        url,
        params: { ...params, cursor },
      }),
      // Following an organization changes today's events.
      providesTags: ['Event', 'Organization'],
    }),
    listBookmarkedEvents: build.query<CommunityEvent[], void>({
      query: () => EVENT_PATHS.bookmarks,
      providesTags: ['Event'],
    }),
    getEvent: build.query<CommunityEvent, string>({
      query: eventId => buildPath(EVENT_PATHS.detail, { eventId }),
      providesTags: ['Event'],
    }),
  }),
});

export const { useListEventsInfiniteQuery, useListBookmarkedEventsQuery, useGetEventQuery } =
  eventsApi;

const { selectCachedArgsForQuery, updateQueryData } = eventsApi.util;

/** The copy of an event in the bookmarks or in any loaded list. */
export function selectListedEvent(state: RootState, eventId: string): CommunityEvent | undefined {
  const { listBookmarkedEvents, listEvents } = eventsApi.endpoints;
  const bookmarks = listBookmarkedEvents.select()(state).data ?? [];
  const listedEvents = selectCachedArgsForQuery(state, 'listEvents')
    .flatMap(request => listEvents.select(request)(state).data?.pages ?? [])
    .flatMap(page => page.items);
  return [...bookmarks, ...listedEvents].find(event => event.id === eventId);
}

export function setEventMark(
  event: CommunityEvent,
  kind: EventMarkKind,
  isMarked: boolean,
): WriteThunk {
  const changes: Partial<CommunityEvent> =
    kind === 'bookmark'
      ? { isBookmarked: isMarked }
      : { isInterested: isMarked, interestedCount: event.interestedCount + (isMarked ? 1 : -1) };

  function updateCachedEvent(cachedEvent: CommunityEvent): void {
    if (cachedEvent.id === event.id) {
      Object.assign(cachedEvent, changes);
    }
  }

  function updateBookmarks(bookmarks: CommunityEvent[]): void {
    if (changes.isBookmarked && !bookmarks.some(({ id }) => id === event.id)) {
      bookmarks.unshift({ ...event });
    }
    bookmarks.forEach(updateCachedEvent);
  }

  return (dispatch, getState) =>
    dispatch(
      submitWrite({
        method: isMarked ? 'PUT' : 'DELETE',
        path: buildPath(EVENT_PATHS.mark, { eventId: event.id, kind }),
        label: t(`events.marks.${kind}.${isMarked ? 'add' : 'remove'}`, { title: event.title }),
        invalidatedTags: ['Event'],
        optimisticUpdates: [
          updateQueryData('getEvent', event.id, updateCachedEvent),
          updateQueryData('listBookmarkedEvents', undefined, updateBookmarks),
          ...selectCachedArgsForQuery(getState(), 'listEvents').map(request =>
            updateQueryData('listEvents', request, ({ pages }) =>
              pages.flatMap(page => page.items).forEach(updateCachedEvent),
            ),
          ),
        ],
      }),
    );
}
