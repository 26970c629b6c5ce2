import type { Membership } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { QueryView } from '../../../components/states/QueryView';
import { SentNoticeRow } from '../../messages/notices/SentNoticeRow';
import { SentNoticeSheet } from '../../messages/notices/SentNoticeSheet';
import { useSentNotices } from '../../messages/notices/useSentNotices';

const MAX_NOTICE_COUNT = 3;

export function LatestNoticesSection({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { organizationId, timeZone } = membership;
  const [openedId, setOpenedId] = useState<string>();
  const { query, notices } = useSentNotices(organizationId);
  const openedNotice = notices.find(notice => notice.id === openedId);

  return (
    <Section
      title={t('profile.overview.notices.title')}
      action={{
        label: t('profile.overview.notices.write'),
        to: { screen: 'Notices', params: { organizationId } },
      }}
    >
      <QueryView isCompact query={query}>
        {() => (
          <RowGroup>
            {notices.length === 0 && (
              <ListRow
                icon="bullhorn-outline"
                tone="neutral"
                title={t('messages.sent.empty.title')}
                subtitle={t('messages.sent.empty.message')}
              />
            )}
            {notices.slice(0, MAX_NOTICE_COUNT).map(notice => (
              <SentNoticeRow
                key={notice.id}
                notice={notice}
                timeZone={timeZone}
                onPress={() => setOpenedId(notice.id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {openedNotice && (
        <SentNoticeSheet
          notice={openedNotice}
          membership={membership}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </Section>
  );
}
