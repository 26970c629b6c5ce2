import { forgotPasswordSchema } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { TextButton } from '../../components/common/TextButton';
import { EmailField } from '../../components/forms/EmailField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useAppForm } from '../../hooks/useAppForm';
import { requestPasswordReset } from '../../services/authApi';
import { useAppDispatch } from '../../store/storeHooks';
import { AuthLayout } from './AuthLayout';

export function RequestResetScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);

  const form = useAppForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await dispatch(requestPasswordReset(email));
      setRequestedEmail(email);
    },
  });

  if (requestedEmail) {
    return (
      <AuthLayout
        title={t('auth.forgot.sentTitle')}
        message={t('auth.forgot.sentMessage', { email: requestedEmail })}
      >
        <Button label={t('auth.backToSignIn')} to={{ screen: 'SignIn' }} />
        <TextButton
          label={t('auth.forgot.useAnotherEmail')}
          onPress={() => setRequestedEmail(null)}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('auth.forgot.title')} message={t('auth.forgot.message')}>
      <EmailField form={form} name="email" label={t('auth.email')} enterKeyHint="go" />
      <SubmitButton form={form} submitLabel={t('auth.forgot.submit')} />
      <TextButton label={t('auth.backToSignIn')} to={{ screen: 'SignIn' }} />
    </AuthLayout>
  );
}
