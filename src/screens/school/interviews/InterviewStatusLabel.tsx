import type { Interview, InterviewStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/common/StatusLabel';
import type { Tone } from '../../../constants/theme';
import { WaitingLabel } from '../shared/WaitingLabel';
import { useIsInterviewWaiting } from './useQueuedInterviewWrites';

const STATUS_TONES: Record<InterviewStatus, Tone> = {
  proposed: 'warning',
  confirmed: 'success',
  done: 'info',
  cancelled: 'neutral',
};

export function InterviewStatusLabel({ interview }: { interview: Interview }): ReactNode {
  const { t } = useTranslation();
  const isWaiting = useIsInterviewWaiting(interview);
  const { status } = interview;
  if (isWaiting) {
    return <WaitingLabel />;
  }
  return <StatusLabel tone={STATUS_TONES[status]} label={t(`interviews.statuses.${status}`)} />;
}
