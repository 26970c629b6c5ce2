import { buildPath, FEE_PATHS, formatReceiptNumber, type FeePayment } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { TextButton } from '../../../../components/common/TextButton';
import { Row } from '../../../../components/layout/Flex';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useSharing } from '../../../../hooks/useSharing';
import { useIsWritePending } from '../../../../hooks/useWrite';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { WaitingLabel } from '../../shared/WaitingLabel';
import { PAYMENT_METHOD_ICONS } from '../chargeAppearance';

interface PaymentRowProps {
  organizationId: string;
  payment: FeePayment;
  /** Undefined for a parent. */
  onReverse?: () => void;
}

export function PaymentRow({ organizationId, payment, onReverse }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatRecordDate } = useFormatters();
  const { formatAmount } = useSchoolMoney(organizationId);
  const { exportFile } = useSharing();
  const key = { organizationId, id: payment.id };
  const isReversalWaiting = useIsWritePending(buildPath(FEE_PATHS.reversal, key));
  const isReversed = payment.reversedOn !== null;
  const number = formatReceiptNumber(payment.receiptNumber);
  const receiptName = t('fees.payment.receiptName', { number });

  function exportReceipt(): Promise<void> {
    return exportFile({
      path: buildPath(FEE_PATHS.receipt, key),
      params: { language },
      name: receiptName,
      format: 'pdf',
    });
  }

  return (
    <ListRow
      icon={PAYMENT_METHOD_ICONS[payment.method]}
      tone={isReversed ? 'neutral' : 'success'}
      title={joinDetails(formatAmount(payment.amount), t(`fees.methods.${payment.method}`))}
      subtitle={joinDetails(formatRecordDate(payment.paidOn), payment.note, payment.reversalReason)}
      actions={
        <>
          <TextButton
            label={t('fees.payment.receipt')}
            accessibilityLabel={receiptName}
            onPress={exportReceipt}
          />
          {onReverse && !isReversed && !isReversalWaiting && (
            <IconButton
              variant="plain"
              icon="undo"
              label={t('fees.reversal.action', { number })}
              onPress={onReverse}
            />
          )}
        </>
      }
    >
      {(isReversed || isReversalWaiting) && (
        <Row>
          {isReversed ? <StatusLabel label={t('fees.reversal.label')} /> : <WaitingLabel />}
        </Row>
      )}
    </ListRow>
  );
}
