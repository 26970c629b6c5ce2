import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useConfirm } from '../../hooks/useOverlays';
import { signOut } from '../../services/authApi';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const unsentCount = useAppSelector(state => state.writeQueue.writes.length);

  async function confirmSignOut(): Promise<void> {
    const warning = {
      title: t('auth.signOutWarning.title'),
      message: t('auth.signOutWarning.message', { count: unsentCount }),
      confirmLabel: t('auth.signOutWarning.confirm'),
      isDestructive: true,
    };
    if (unsentCount === 0 || (await requestConfirmation(warning))) {
      await dispatch(signOut());
    }
  }

  return (
    <Button variant="secondary" icon="logout" label={t('auth.signOut')} onPress={confirmSignOut} />
  );
}
