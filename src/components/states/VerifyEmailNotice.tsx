import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSnackbar } from '../../hooks/useOverlays';
import { requestVerificationEmail } from '../../services/authApi';
import { useAppDispatch } from '../../store/storeHooks';
import { Notice } from '../common/Notice';

/** Renders nothing once the user's address is verified. */
export function VerifyEmailNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const user = useCurrentUser();

  async function resendEmail(): Promise<void> {
    await dispatch(requestVerificationEmail());
    showSnackbar({ message: t('auth.verify.resent') });
  }

  if (!user || user.isEmailVerified) {
    return null;
  }
  return (
    <Notice
      icon="email-alert-outline"
      message={t('auth.verify.prompt', { email: user.email })}
      action={{ label: t('auth.verify.resend'), onPress: resendEmail }}
    />
  );
}
