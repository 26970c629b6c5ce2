import type { InterviewStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/common/StatusLabel';
import type { Tone } from '../../../constants/theme';

const STATUS_TONES: Record<InterviewStatus, Tone> = {
  proposed: 'warning',
  confirmed: 'success',
  done: 'info',
  cancelled: 'neutral',
};

export function InterviewStatusLabel({ status }: { status: InterviewStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusLabel tone={STATUS_TONES[status]} label={t(`interviews.statuses.${status}`)} />;
}
