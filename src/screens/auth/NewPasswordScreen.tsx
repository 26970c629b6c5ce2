import { resetPasswordSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { TextButton } from '../../components/common/TextButton';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useAppForm } from '../../hooks/useAppForm';
import { useSnackbar } from '../../hooks/useOverlays';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { resetPassword } from '../../services/authApi';
import { useAppDispatch } from '../../store/storeHooks';
import { AuthLayout } from './AuthLayout';
import { useLeaveAuthScreens } from './useLeaveAuthScreens';

export function NewPasswordScreen({ route }: RouteScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const leaveAuthScreens = useLeaveAuthScreens();
  const token = route.params?.token;

  const form = useAppForm({
    schema: resetPasswordSchema,
    defaultValues: { token, password: '' },
    async onSubmit(input) {
      await dispatch(resetPassword(input));
      showSnackbar({ message: t('auth.reset.done') });
      leaveAuthScreens();
    },
  });

  return (
    <AuthLayout title={t('auth.reset.title')} message={t('auth.reset.message')}>
      {token ? (
        <>
          <PasswordField
            form={form}
            name="password"
            label={t('auth.reset.newPassword')}
            hint={t('auth.passwordHint')}
            autoComplete="new-password"
            enterKeyHint="go"
          />
          <SubmitButton form={form} submitLabel={t('auth.reset.submit')} />
        </>
      ) : (
        <Notice tone="danger" message={t('auth.errors.LINK_EXPIRED')} />
      )}
      <TextButton label={t('auth.reset.requestNewLink')} to={{ screen: 'ForgotPassword' }} />
    </AuthLayout>
  );
}
