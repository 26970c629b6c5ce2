import type { FeePayment } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Row } from '../../../../components/layout/Flex';
import { Section } from '../../../../components/layout/Section';
import { reversePayment } from '../../../../services/feesApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { WaitingLabel } from '../../shared/WaitingLabel';
import { PAYMENT_METHOD_ICONS } from '../chargeAppearance';
import { useWaitingPayments } from '../useWaitingPayments';
import { AdjustmentSheet } from './AdjustmentSheet';
import type { ChargeDetailProps } from './chargeDetailProps';
import { PaymentRow } from './PaymentRow';

export function PaymentsSection({ organizationId, charge, isAdmin }: ChargeDetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const waitingPayments = useWaitingPayments(organizationId, charge.id);
  const [paymentToReverse, setPaymentToReverse] = useState<FeePayment | null>(null);
  const isEmpty = waitingPayments.length === 0 && charge.payments.length === 0;

  return (
    <Section title={t('fees.tabs.payments')}>
      <RowGroup>
        {waitingPayments.map(({ writeId, amount, method }) => (
          <ListRow
            key={writeId}
            icon={PAYMENT_METHOD_ICONS[method]}
            tone="warning"
            title={joinDetails(formatAmount(amount), t(`fees.methods.${method}`))}
          >
            <Row>
              <WaitingLabel />
            </Row>
          </ListRow>
        ))}
        {charge.payments.map(payment => (
          <PaymentRow
            key={payment.id}
            organizationId={organizationId}
            payment={payment}
            onReverse={isAdmin ? () => setPaymentToReverse(payment) : undefined}
          />
        ))}
        {isEmpty && (
          <ListRow
            icon="receipt-text-outline"
            tone="neutral"
            title={t('fees.empty.payments.title')}
            subtitle={t('fees.payment.emptyHint')}
          />
        )}
      </RowGroup>
      {paymentToReverse && (
        <AdjustmentSheet
          organizationId={organizationId}
          kind="reversal"
          amount={paymentToReverse.amount}
          createWrite={reversal => reversePayment(organizationId, paymentToReverse, reversal)}
          onClose={() => setPaymentToReverse(null)}
        />
      )}
    </Section>
  );
}
