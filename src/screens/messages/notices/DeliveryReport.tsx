import type { SentNotice } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Row } from '../../../components/layout/Flex';
import type { IconName } from '../../../constants/icons';
import type { ColorName } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';

const COUNT_ICONS = {
  emailed: { name: 'email-check-outline', color: 'success' },
  failed: { name: 'email-alert-outline', color: 'danger' },
  pending: { name: 'timer-sand', color: 'warning' },
  skipped: { name: 'email-off-outline', color: 'secondary' },
  pushed: { name: 'bell-ring-outline', color: 'primary' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

function CountRow({ kind, count }: { kind: keyof typeof COUNT_ICONS; count: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row accessible gap={12}>
      <Icon {...COUNT_ICONS[kind]} size={20} />
      <AppText style={{ flex: 1 }}>{t(`messages.sent.counts.${kind}`)}</AppText>
      <AppText isNumeric weight="bold">
        {formatNumber(count)}
      </AppText>
    </Row>
  );
}

export function DeliveryReport({ notice }: { notice: SentNotice }): ReactNode {
  const {
    recipientCount,
    readCount,
    emailedCount,
    failedEmailCount,
    pendingEmailCount,
    pushedCount,
  } = notice;
  const { t } = useTranslation();
  if (recipientCount === null) {
    return <Notice icon="timer-sand" message={t('messages.sent.sending')} />;
  }

  const readSummary = t('messages.sent.readSummary', { readCount, recipientCount });
  const skippedCount = recipientCount - emailedCount - failedEmailCount - pendingEmailCount;
  return (
    <Card>
      <AppText variant="subtitle" weight="extrabold">
        {readSummary}
      </AppText>
      <ProgressBar
        tone="success"
        fraction={readCount / recipientCount}
        accessibilityLabel={readSummary}
      />
      {notice.channels.includes('email') && (
        <>
          <CountRow kind="emailed" count={emailedCount} />
          <CountRow kind="failed" count={failedEmailCount} />
          {pendingEmailCount > 0 && <CountRow kind="pending" count={pendingEmailCount} />}
          {skippedCount > 0 && <CountRow kind="skipped" count={skippedCount} />}
        </>
      )}
      {pushedCount > 0 && <CountRow kind="pushed" count={pushedCount} />}
    </Card>
  );
}
