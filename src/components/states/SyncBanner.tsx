import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/storeHooks';
import { Notice } from '../common/Notice';
import type { TextButtonProps } from '../common/TextButton';

/** Shown while the app is offline or has writes that are delayed or refused. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const route = useRoute();
  const isOffline = useAppSelector(selectIsOffline);
  const { writes, isRetrying } = useAppSelector(state => state.writeQueue);
  const failedCount = writes.filter(write => write.error).length;
  const pendingCount = writes.length - failedCount;
  const action: TextButtonProps | undefined =
    writes.length > 0 && route.name !== 'UnsentChanges'
      ? { label: t('common.view'), to: { screen: 'UnsentChanges' } }
      : undefined;

  if (failedCount > 0) {
    return (
      <Notice
        tone="danger"
        icon="sync-alert"
        message={t('sync.failedBanner', { count: failedCount })}
        action={action}
      />
    );
  }
  if (isOffline) {
    const message =
      pendingCount > 0
        ? t('sync.offlinePendingBanner', { count: pendingCount })
        : t('sync.offlineBanner');
    return <Notice tone="warning" icon="cloud-off-outline" message={message} action={action} />;
  }
  if (isRetrying && pendingCount > 0) {
    return (
      <Notice
        tone="warning"
        icon="sync"
        message={t('sync.retryingBanner', { count: pendingCount })}
        action={action}
      />
    );
  }
  return null;
}
