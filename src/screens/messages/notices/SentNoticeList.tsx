import type { Membership } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/lists/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { noticesApi, useListSentNoticesInfiniteQuery } from '../../../services/noticesApi';
import { isBeingDelivered, SentNoticeRow } from './SentNoticeRow';
import { SentNoticeSheet } from './SentNoticeSheet';

const DELIVERY_POLLING_INTERVAL_MS = 3000;
const IDLE_POLLING_INTERVAL_MS = 30_000;

export function SentNoticeList({ membership }: { membership: Membership }): ReactNode {
  const { organizationId, timeZone } = membership;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [openedId, setOpenedId] = useState<string>();
  const { currentData } =
    noticesApi.endpoints.listSentNotices.useInfiniteQueryState(organizationId);
  const notices = currentData?.pages.flatMap(page => page.items) ?? [];
  const intervalMs = notices.some(isBeingDelivered)
    ? DELIVERY_POLLING_INTERVAL_MS
    : IDLE_POLLING_INTERVAL_MS;
  const query = useListSentNoticesInfiniteQuery(organizationId, {
    pollingInterval: isFocused ? intervalMs : 0,
  });
  const openedNotice = notices.find(notice => notice.id === openedId);

  return (
    <>
      <PagedList
        query={query}
        getKey={notice => notice.id}
        renderItem={notice => (
          <SentNoticeRow
            notice={notice}
            timeZone={timeZone}
            onPress={() => setOpenedId(notice.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={t('messages.sent.empty.title')}
            message={t('messages.sent.empty.message')}
          />
        }
      />
      {openedNotice && (
        <SentNoticeSheet
          notice={openedNotice}
          membership={membership}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </>
  );
}
