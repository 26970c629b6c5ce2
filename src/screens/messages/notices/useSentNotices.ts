import { useIsFocused } from '@react-navigation/native';
import type { SentNotice } from '@riwaq/core';
import type { PagedQueryState } from '../../../components/lists/PagedList';
import { noticesApi, useListSentNoticesInfiniteQuery } from '../../../services/noticesApi';
import { isBeingDelivered } from './SentNoticeRow';

const DELIVERY_POLLING_INTERVAL_MS = 3000;
const IDLE_POLLING_INTERVAL_MS = 30_000;

/** Polls while the screen is focused, so that the delivery and read counts stay current. */
export function useSentNotices(organizationId: string): {
  query: PagedQueryState<SentNotice>;
  notices: SentNotice[];
} {
  const isFocused = useIsFocused();
  const { currentData } =
    noticesApi.endpoints.listSentNotices.useInfiniteQueryState(organizationId);
  const notices = currentData?.pages.flatMap(page => page.items) ?? [];
  const intervalMs = notices.some(isBeingDelivered)
    ? DELIVERY_POLLING_INTERVAL_MS
    : IDLE_POLLING_INTERVAL_MS;
  const query = useListSentNoticesInfiniteQuery(organizationId, {
    pollingInterval: isFocused ? intervalMs : 0,
  });
  return { query, notices };
}
