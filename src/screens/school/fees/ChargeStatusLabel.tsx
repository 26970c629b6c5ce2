import { buildPath, FEE_PATHS, type FeeCharge } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { useIsWritePending } from '../../../hooks/useWrite';
import { CHARGE_APPEARANCES } from './chargeAppearance';
import { useWaitingPayments } from './useWaitingPayments';

export interface ChargeProps {
  organizationId: string;
  charge: FeeCharge;
}

export function ChargeStatusLabel({ organizationId, charge }: ChargeProps): ReactNode {
  const { t } = useTranslation();
  const hasWaitingPayment = useWaitingPayments(organizationId, charge.id).length > 0;
  const hasWaitingWaiver = useIsWritePending(
    buildPath(FEE_PATHS.waiver, { organizationId, id: charge.id }),
  );
  if (hasWaitingPayment || hasWaitingWaiver) {
    return <StatusLabel tone="warning" icon="timer-sand" label={t('fees.waiting')} />;
  }
  return (
    <StatusLabel
      tone={CHARGE_APPEARANCES[charge.status].tone}
      label={t(`fees.statuses.${charge.status}`)}
    />
  );
}
