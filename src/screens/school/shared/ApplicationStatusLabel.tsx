import type { ApplicationStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/common/StatusLabel';
import type { Tone } from '../../../constants/theme';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  submitted: 'warning',
  accepted: 'success',
  rejected: 'neutral',
};

export function ApplicationStatusLabel({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusLabel
      tone={STATUS_TONES[status]}
      label={t(`students.applications.statuses.${status}`)}
    />
  );
}
