import { changePasswordSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { PasswordField } from '../../components/forms/PasswordField';
import { useAppForm } from '../../hooks/useAppForm';
import { useSnackbar } from '../../hooks/useOverlays';
import { changeAccountPassword } from '../../services/accountApi';
import { useAppDispatch } from '../../store/storeHooks';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const form = useAppForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(input) {
      await dispatch(changeAccountPassword(input));
      onClose();
      showSnackbar({ message: t('auth.reset.done') });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('account.password.title')}
      subtitle={t('account.password.explanation')}
      onClose={onClose}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('account.currentPassword')}
        autoComplete="current-password"
        nextFieldName="newPassword"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.reset.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
      />
    </FormSheet>
  );
}
