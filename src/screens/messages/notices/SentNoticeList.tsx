import type { Membership } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/lists/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { SentNoticeRow } from './SentNoticeRow';
import { SentNoticeSheet } from './SentNoticeSheet';
import { useSentNotices } from './useSentNotices';

export function SentNoticeList({ membership }: { membership: Membership }): ReactNode {
  const { organizationId, timeZone } = membership;
  const { t } = useTranslation();
  const [openedId, setOpenedId] = useState<string>();
  const { query, notices } = useSentNotices(organizationId);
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
