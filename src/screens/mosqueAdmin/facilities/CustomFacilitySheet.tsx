import { customFacilitySchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';

interface CustomFacilitySheetProps {
  onAdd: (name: string) => void;
  onClose: () => void;
}

export function CustomFacilitySheet({ onAdd, onClose }: CustomFacilitySheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: customFacilitySchema,
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      onAdd(name);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('profile.facilities.addCustom')}
      submitLabel={t('common.add')}
      onClose={onClose}
    >
      <TextField
        autoFocus
        form={form}
        name="name"
        label={t('profile.name')}
        placeholder={t('profile.facilities.customPlaceholder')}
        enterKeyHint="go"
      />
    </FormSheet>
  );
}
