import { feeAdjustmentSchema, type FeeAdjustmentInput, type MinorUnits } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import type { WriteThunk } from '../../../../store/writeQueue/submitWrite';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { useSchoolMoney } from '../../shared/useSchoolMoney';

interface AdjustmentSheetProps extends SchoolSheetProps {
  kind: 'waiver' | 'reversal';
  amount: MinorUnits;
  createWrite: (adjustment: FeeAdjustmentInput) => WriteThunk;
}

/** Asks why a balance is waived or a payment reversed. */
export function AdjustmentSheet({
  organizationId,
  kind,
  amount,
  createWrite,
  onClose,
}: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const sendWrite = useWrite();
  const form = useAppForm({
    schema: feeAdjustmentSchema,
    defaultValues: { reason: '' },
    async onSubmit(adjustment) {
      await sendWrite(createWrite(adjustment), t(`fees.${kind}.saved`));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`fees.${kind}.title`)}
      submitLabel={t(`fees.${kind}.submit`, { amount: formatAmount(amount) })}
      onClose={onClose}
    >
      <AppText color="secondary">{t(`fees.${kind}.message`)}</AppText>
      <TextField
        form={form}
        name="reason"
        label={t('fees.reason')}
        hint={t('fees.reasonHint')}
        placeholder={t(`fees.${kind}.example`)}
      />
    </FormSheet>
  );
}
