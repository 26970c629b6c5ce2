import { changeEmailSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/forms/EmailField';
import { FormSheet } from '../../components/forms/FormSheet';
import { PasswordField } from '../../components/forms/PasswordField';
import { useAppForm } from '../../hooks/useAppForm';
import { useSnackbar } from '../../hooks/useOverlays';
import { changeAccountEmail } from '../../services/accountApi';
import { useAppDispatch } from '../../store/storeHooks';

export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const form = useAppForm({
    schema: changeEmailSchema,
    defaultValues: { email: '', currentPassword: '' },
    errorFields: { EMAIL_IN_USE: 'email' },
    async onSubmit(input) {
      await dispatch(changeAccountEmail(input));
      onClose();
      showSnackbar({ message: t('account.email.done') });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('account.email.title')}
      subtitle={t('account.email.explanation')}
      onClose={onClose}
    >
      <EmailField
        form={form}
        name="email"
        label={t('account.email.newEmail')}
        nextFieldName="currentPassword"
      />
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('account.currentPassword')}
        autoComplete="current-password"
        enterKeyHint="go"
      />
    </FormSheet>
  );
}
