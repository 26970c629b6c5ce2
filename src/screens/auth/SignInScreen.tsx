import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { TextButton } from '../../components/common/TextButton';
import { EmailField } from '../../components/forms/EmailField';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Column, Row } from '../../components/layout/Flex';
import { useAppForm } from '../../hooks/useAppForm';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { signIn } from '../../services/authApi';
import { guestModeChosen } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { AuthLayout } from './AuthLayout';
import { useLeaveAuthScreens } from './useLeaveAuthScreens';

export function SignInScreen({ route }: RouteScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leaveAuthScreens = useLeaveAuthScreens();
  const hasExpired = useAppSelector(state => state.session.hasExpired);

  const form = useAppForm({
    schema: async () => (await import('./signInValidation')).signInSchema,
    defaultValues: { email: '', password: '' },
    errorFields: { INVALID_CREDENTIALS: 'password' },
    async onSubmit(credentials) {
      await dispatch(signIn(credentials));
      leaveAuthScreens(route.params?.next);
    },
  });

  function continueAsGuest(): void {
    dispatch(guestModeChosen());
    // After an expired session, `next` is a page that may need the account.
    const previousPath = hasExpired ? undefined : route.params?.next;
    leaveAuthScreens(previousPath ?? '/mosques');
  }

  return (
    <AuthLayout title={t('auth.welcomeBack')}>
      {hasExpired && <Notice message={t('auth.sessionExpired')} />}
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        nextFieldName="password"
      />
      <Column gap={0}>
        <PasswordField
          form={form}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
        />
        <Row justify="flex-end">
          <TextButton label={t('auth.forgot.link')} to={{ screen: 'ForgotPassword' }} />
        </Row>
        <Column>
          <SubmitButton form={form} submitLabel={t('auth.signIn')} />
          <Button
            variant="secondary"
            label={t('auth.createAccount')}
            to={{ screen: 'SignUp', params: route.params }}
          />
          <TextButton label={t('auth.continueAsGuest')} onPress={continueAsGuest} />
        </Column>
      </Column>
    </AuthLayout>
  );
}
