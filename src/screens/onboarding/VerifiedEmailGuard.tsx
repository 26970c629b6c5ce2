import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useSnackbar } from '../../hooks/useOverlays';
import { requestVerificationEmail } from '../../services/authApi';
import { useGetCurrentUserQuery } from '../../services/currentUserApi';
import { useAppDispatch } from '../../store/storeHooks';

/** Replaces a screen with a prompt until the user's email is verified. */
export function VerifiedEmailGuard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { data: user, refetch } = useGetCurrentUserQuery();

  async function checkVerification(): Promise<void> {
    const { isEmailVerified } = await refetch().unwrap();
    if (!isEmailVerified) {
      showSnackbar({ message: t('onboarding.verify.notYet'), isError: true });
    }
  }

  async function resendEmail(): Promise<void> {
    await dispatch(requestVerificationEmail());
    showSnackbar({ message: t('auth.verify.resent') });
  }

  if (user?.isEmailVerified) {
    return children;
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="email-check-outline"
        title={t('onboarding.verify.title')}
        message={t('onboarding.verify.message', { email: user?.email })}
        action={{ label: t('onboarding.verify.check'), onPress: checkVerification }}
        secondaryAction={{ label: t('onboarding.verify.resend'), onPress: resendEmail }}
      />
    </Screen>
  );
}
