import { operatorReasonSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../hooks/useAppForm';

interface OperatorReasonSheetProps {
  title: string;
  organizationName: string;
  hint: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function OperatorReasonSheet({
  organizationName,
  hint,
  onSubmit,
  ...sheetProps
}: OperatorReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: operatorReasonSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      sheetProps.onClose();
    },
  });

  return (
    <FormSheet {...sheetProps} form={form} subtitle={organizationName}>
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('onboarding.operator.reason')}
        hint={hint}
      />
    </FormSheet>
  );
}
