import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSignIn } from '../../navigation/useAppNavigation';
import { EmptyState } from './EmptyState';

export function SignInInvitation({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();
  return (
    <EmptyState
      icon="account-outline"
      isCompact={isCompact}
      title={t('auth.invitation.title')}
      message={t('auth.invitation.message')}
      action={{ label: t('auth.signIn'), onPress: () => openSignIn() }}
      secondaryAction={{ label: t('auth.createAccount'), onPress: () => openSignIn('SignUp') }}
    />
  );
}
