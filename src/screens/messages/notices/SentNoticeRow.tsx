import type { SentNotice } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Row } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { MESSAGE_TYPE_TILES } from '../messageAppearance';
import { describeAudience } from './describeAudience';

export function isBeingDelivered(notice: SentNotice): boolean {
  return notice.recipientCount === null || notice.pendingEmailCount > 0;
}

interface SentNoticeRowProps {
  notice: SentNotice;
  timeZone: string;
  onPress: () => void;
}

export function SentNoticeRow({ notice, timeZone, onPress }: SentNoticeRowProps): ReactNode {
  const { recipientCount, readCount, emailedCount, failedEmailCount } = notice;
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <ListRow
      {...MESSAGE_TYPE_TILES[notice.type]}
      title={notice.subject}
      subtitle={joinDetails(describeAudience(notice), formatInstant(notice.sentAt, timeZone))}
      onPress={onPress}
    >
      <Row isWrapping gap={4} style={{ paddingTop: 4 }}>
        {isBeingDelivered(notice) && (
          <StatusLabel tone="warning" icon="timer-sand" label={t('messages.sent.sending')} />
        )}
        {recipientCount !== null && (
          <StatusLabel
            tone="success"
            label={t('messages.sent.readSummary', { readCount, recipientCount })}
          />
        )}
        {emailedCount > 0 && (
          <StatusLabel label={t('messages.sent.emailedSummary', { emailedCount })} />
        )}
        {failedEmailCount > 0 && (
          <StatusLabel
            tone="danger"
            label={t('messages.sent.failedSummary', { failedEmailCount })}
          />
        )}
      </Row>
    </ListRow>
  );
}
