import type { Membership, SentNotice } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { useFormatters } from '../../../hooks/useFormatters';
import { withdrawNotice } from '../../../services/noticesApi';
import { joinDetails } from '../../../utils/joinDetails';
import { MessageCard } from '../MessageCard';
import { DeliveryReport } from './DeliveryReport';
import { describeAudience } from './describeAudience';

interface SentNoticeSheetProps {
  notice: SentNotice;
  membership: Membership;
  onClose: () => void;
}

export function SentNoticeSheet({ notice, membership, onClose }: SentNoticeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const sendConfirmedWrite = useConfirmedWrite();
  const authorLabel = notice.authorName && t('messages.sent.author', { name: notice.authorName });

  function confirmWithdrawal(): Promise<void> {
    return sendConfirmedWrite({
      title: t('messages.withdraw.title'),
      message: t('messages.withdraw.message'),
      confirmLabel: t('messages.withdraw.confirm'),
      write: withdrawNotice(membership.organizationId, notice),
      savedMessage: t('messages.withdraw.done'),
      onSent: onClose,
    });
  }

  return (
    <Sheet
      title={t('messages.sent.report')}
      subtitle={joinDetails(describeAudience(notice), authorLabel)}
      onClose={onClose}
    >
      <DeliveryReport notice={notice} />
      <MessageCard
        message={{ ...notice, senderName: membership.organizationName }}
        timeLabel={formatInstant(notice.sentAt, membership.timeZone)}
      />
      {notice.type === 'announcement' && (
        <Button
          variant="danger"
          icon="undo"
          label={t('messages.withdraw.action')}
          onPress={confirmWithdrawal}
        />
      )}
    </Sheet>
  );
}
