import { feeRevisionSchema, type Fee } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { MoneyField } from '../../../../components/forms/MoneyField';
import { NumberField } from '../../../../components/forms/NumberField';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../../hooks/useWrite';
import { deleteFee, reviseFee, setFeeStopped } from '../../../../services/feesApi';
import { joinDetails } from '../../../../utils/joinDetails';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';

interface FeeSheetProps extends SchoolSheetProps {
  fee: Fee;
  currency: string;
}

export function FeeSheet({ organizationId, fee, currency, onClose }: FeeSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const { id, name, amount, dueDay } = fee;
  const key = { organizationId, id };
  const billingAction = fee.stoppedOn === null ? 'stop' : 'resume';
  const form = useAppForm({
    schema: feeRevisionSchema,
    defaultValues: { name, amount, dueDay, repricing: 'upcoming' },
    async onSubmit(revision) {
      const repricing = revision.amount === amount ? 'none' : revision.repricing;
      await sendWrite(
        reviseFee(key, { ...revision, repricing }),
        t('school.saved', { name: revision.name }),
      );
      onClose();
    },
  });
  const isAmountChanged = useWatch({ control: form.control, name: 'amount' }) !== amount;

  function toggleBilling(): Promise<void> {
    return sendConfirmedWrite({
      title: t(`fees.${billingAction}.question`, { name }),
      message: t(`fees.${billingAction}.message`),
      confirmLabel: t(`fees.${billingAction}.confirm`),
      isDestructive: billingAction === 'stop',
      write: setFeeStopped(key, name, billingAction === 'stop'),
      savedMessage: t(`fees.${billingAction}.saved`, { name }),
      onSent: onClose,
    });
  }

  function confirmDeletion(): Promise<void> {
    return sendConfirmedWrite({
      title: t('fees.fee.deleteQuestion', { name }),
      message: t('fees.fee.deleteMessage'),
      confirmLabel: t('common.delete'),
      write: deleteFee(key, name),
      savedMessage: t('school.removed', { name }),
      onSent: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t('fees.fee.edit')}
      subtitle={joinDetails(fee.className, t(`fees.frequencies.${fee.frequency}`))}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('school.name')} nextFieldName="amount" />
      <MoneyField form={form} name="amount" label={t('fees.columns.amount')} currency={currency} />
      {isAmountChanged && (
        <SelectField
          form={form}
          name="repricing"
          label={t('fees.repricing.label')}
          hint={t('fees.repricing.hint')}
          options={feeRevisionSchema.shape.repricing.options.map(value => ({
            value,
            label: t(`fees.repricing.${value}`),
          }))}
        />
      )}
      <NumberField form={form} name="dueDay" inputMode="numeric" label={t('fees.fee.dueDay')} />
      <RowGroup>
        <ListRow
          icon={billingAction === 'stop' ? 'pause-circle-outline' : 'play-circle-outline'}
          tone="warning"
          title={t(`fees.${billingAction}.action`)}
          onPress={toggleBilling}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('fees.fee.delete')}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </FormSheet>
  );
}
