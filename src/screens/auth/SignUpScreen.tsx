import { signUpSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/common/TextButton';
import { EmailField } from '../../components/forms/EmailField';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Flex';
import { useAppForm } from '../../hooks/useAppForm';
import { useLanguage } from '../../hooks/useLanguage';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { signUp } from '../../services/authApi';
import { useAppDispatch } from '../../store/storeHooks';
import { AuthLayout } from './AuthLayout';
import { useLeaveAuthScreens } from './useLeaveAuthScreens';

export function SignUpScreen({ route }: RouteScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leaveAuthScreens = useLeaveAuthScreens();

  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: { name: '', email: '', password: '', language: useLanguage() },
    errorFields: { EMAIL_ALREADY_REGISTERED: 'email' },
    async onSubmit(input) {
      await dispatch(signUp(input));
      leaveAuthScreens(route.params?.next);
    },
  });

  return (
    <AuthLayout title={t('auth.signUpTitle')}>
      <TextField
        form={form}
        name="name"
        label={t('auth.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        nextFieldName="email"
      />
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        nextFieldName="password"
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
      />
      <SubmitButton form={form} submitLabel={t('auth.signUp')} />
      <Column gap={0}>
        <TextButton label={t('auth.haveAccount')} to={{ screen: 'SignIn', params: route.params }} />
        <TextButton color="secondary" label={t('auth.privacyLink')} to={{ screen: 'Privacy' }} />
      </Column>
    </AuthLayout>
  );
}
