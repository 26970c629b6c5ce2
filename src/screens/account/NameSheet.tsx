import { changeNameSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useSnackbar } from '../../hooks/useOverlays';
import { changeAccountName } from '../../services/accountApi';
import { useAppDispatch } from '../../store/storeHooks';

export function NameSheet({
  currentName,
  onClose,
}: {
  currentName: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const form = useAppForm({
    schema: changeNameSchema,
    defaultValues: { name: currentName },
    async onSubmit({ name }) {
      await dispatch(changeAccountName(name));
      onClose();
      showSnackbar({ message: t('common.saved') });
    },
  });

  return (
    <FormSheet form={form} title={t('account.name.title')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('auth.name')}
        hint={t('account.name.hint')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="go"
      />
    </FormSheet>
  );
}
