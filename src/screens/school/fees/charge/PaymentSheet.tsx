import { limitFeePayment, PAYMENT_METHODS, type FeeCharge, type MinorUnits } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { MoneyField } from '../../../../components/forms/MoneyField';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { recordPayment } from '../../../../services/feesApi';
import { generateId } from '../../../../utils/generateId';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { PAYMENT_METHOD_ICONS } from '../chargeAppearance';

interface PaymentSheetProps extends SchoolSheetProps {
  charge: FeeCharge;
  currency: string;
  /** The balance less any payments that wait to be sent. */
  payableAmount: MinorUnits;
}

export function PaymentSheet({
  organizationId,
  charge,
  currency,
  payableAmount,
  onClose,
}: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const sendWrite = useWrite();
  const today = useSchoolToday(organizationId);
  const [id] = useState(generateId);
  // payableAmount drops while this sheet's own payment is in the write queue.
  const [maxAmount] = useState(payableAmount);
  const form = useAppForm({
    schema: limitFeePayment(maxAmount, today),
    defaultValues: {
      chargeId: charge.id,
      amount: maxAmount,
      method: 'cash',
      paidOn: today,
      note: '',
    },
    async onSubmit(payment) {
      await sendWrite(
        recordPayment({ organizationId, id }, payment, charge.studentName),
        t('fees.payment.saved', { amount: formatAmount(payment.amount) }),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('fees.payment.record')}
      subtitle={charge.studentName}
      submitLabel={t('fees.payment.save')}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="amount"
        currency={currency}
        selectTextOnFocus
        label={t('fees.columns.amount')}
        hint={t('fees.payment.amountHint', { amount: formatAmount(maxAmount) })}
      />
      <SelectField
        form={form}
        name="method"
        appearance="chips"
        label={t('fees.payment.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`fees.methods.${value}`),
          icon: PAYMENT_METHOD_ICONS[value],
        }))}
      />
      <DateTimeField form={form} name="paidOn" mode="date" label={t('fees.payment.date')} />
      <TextField
        form={form}
        name="note"
        label={t('fees.payment.note')}
        hint={t('fees.payment.noteHint')}
      />
    </FormSheet>
  );
}
