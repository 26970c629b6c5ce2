import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { waiveCharge } from '../../../../services/feesApi';
import type { ChargeProps } from '../ChargeStatusLabel';
import { useWaitingPayments } from '../useWaitingPayments';
import { AdjustmentSheet } from './AdjustmentSheet';
import { PaymentSheet } from './PaymentSheet';

export function ChargeActions({
  organizationId,
  charge,
  currency,
}: ChargeProps & { currency: string }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'payment' | 'waiver' | null>(null);
  const payableAmount = useWaitingPayments(organizationId, charge.id).reduce(
    (remainder, payment) => remainder - payment.amount,
    charge.balance,
  );
  const sheetProps = { organizationId, onClose: () => setOpenSheet(null) };

  return (
    <>
      <Button
        variant="secondary"
        label={t('fees.waiver.action')}
        isDisabled={payableAmount <= 0}
        onPress={() => setOpenSheet('waiver')}
      />
      <Button
        isExpanded
        icon="cash-plus"
        label={t('fees.payment.record')}
        isDisabled={payableAmount <= 0}
        onPress={() => setOpenSheet('payment')}
      />
      {openSheet === 'payment' && (
        <PaymentSheet
          {...sheetProps}
          charge={charge}
          currency={currency}
          payableAmount={payableAmount}
        />
      )}
      {openSheet === 'waiver' && (
        <AdjustmentSheet
          {...sheetProps}
          kind="waiver"
          amount={payableAmount}
          createWrite={waiver => waiveCharge(organizationId, charge, waiver)}
        />
      )}
    </>
  );
}
