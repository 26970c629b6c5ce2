import type { CarpoolOfferStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../components/common/StatusLabel';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

const STATUS_APPEARANCES: Record<CarpoolOfferStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'info', icon: 'clock-outline' },
  accepted: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'close' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
};

export function OfferStatusLabel({ status }: { status: CarpoolOfferStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusLabel {...STATUS_APPEARANCES[status]} label={t(`carpool.replies.statuses.${status}`)} />
  );
}
