import { buildPath, VERDICT_PATHS, type Verdict } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Divider } from '../../../components/common/Divider';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWritePending, useWrite } from '../../../hooks/useWrite';
import { decideVerdict } from '../../../services/verdictsApi';
import { WaitingLabel } from '../shared/WaitingLabel';
import { VerdictCard } from './VerdictCard';

interface ReceivedVerdictCardProps {
  organizationId: string;
  verdict: Verdict;
  onReject: () => void;
}

export function ReceivedVerdictCard({
  organizationId,
  verdict,
  onReject,
}: ReceivedVerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const sendWrite = useWrite();
  const { studentId, status, text, decisionNote } = verdict;
  const isWaiting = useIsWritePending(
    buildPath(VERDICT_PATHS.decision, { organizationId, studentId }),
  );

  function approveVerdict(): Promise<unknown> {
    return sendWrite(
      decideVerdict(organizationId, verdict, { status: 'approved', text, note: '' }),
      t('verdicts.queue.approved'),
    );
  }

  return (
    <VerdictCard verdict={verdict}>
      {decisionNote ? (
        <Notice tone="neutral" icon="message-reply-text-outline" message={decisionNote} />
      ) : null}
      <Divider />
      <Row isWrapping>
        <AppText variant="caption" color="secondary" style={{ flexGrow: 1 }}>
          {formatElapsedTime(verdict.submittedAt)}
        </AppText>
        <Row>
          {isWaiting && <WaitingLabel />}
          {!isWaiting && status !== 'rejected' && (
            <Button
              isCompact
              variant="secondary"
              label={
                status === 'approved' ? t('verdicts.queue.unpublish') : t('verdicts.queue.reject')
              }
              onPress={onReject}
            />
          )}
          {!isWaiting && status !== 'approved' && (
            <Button
              isCompact
              variant={status === 'pending' ? 'primary' : 'secondary'}
              label={t('verdicts.queue.approve')}
              onPress={approveVerdict}
            />
          )}
        </Row>
      </Row>
    </VerdictCard>
  );
}
