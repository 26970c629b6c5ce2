import { matchesInboxFilters, type InboxFilters, type InboxMessage } from '@riwaq/core';
import { useEffect } from 'react';
import type { PagedQueryState } from '../../components/lists/PagedList';
import { useInbox } from '../../hooks/useInbox';
import { refreshInboxIfChanged, useListInboxMessagesInfiniteQuery } from '../../services/inboxApi';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

/** Shows the matching stored messages until the server answers, which offline it never does. */
export function useInboxPages(filters: InboxFilters): PagedQueryState<InboxMessage> {
  const dispatch = useAppDispatch();
  const inbox = useInbox();
  const isOffline = useAppSelector(selectIsOffline);
  const query = useListInboxMessagesInfiniteQuery(filters, { refetchOnMountOrArgChange: true });
  const { refetch } = query;

  // Polling compares only the stored inbox with the server, so the pages must follow it.
  const latestMessageId = inbox?.recentMessages[0]?.id;
  useEffect(() => void refetch(), [refetch, latestMessageId]);

  // The pages can also get a message before the next poll, and the unread count must follow them.
  const firstListedAt = query.currentData?.pages[0]?.items[0]?.sentAt ?? '';
  const isInboxStale = inbox && firstListedAt > (inbox.recentMessages[0]?.sentAt ?? '');
  useEffect(() => {
    if (isInboxStale) {
      dispatch(refreshInboxIfChanged()).catch(console.error);
    }
  }, [dispatch, isInboxStale]);

  if (query.currentData || !inbox) {
    return { ...query, refetch: () => Promise.all([refetch(), dispatch(refreshInboxIfChanged())]) };
  }
  const items = inbox.recentMessages.filter(message => matchesInboxFilters(message, filters));
  if (items.length === 0 && !isOffline) {
    return query;
  }
  return { ...query, hasNextPage: false, currentData: { pages: [{ items, nextCursor: null }] } };
}
