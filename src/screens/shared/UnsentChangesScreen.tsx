import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { EmptyState } from '../../components/states/EmptyState';
import { useConfirm } from '../../hooks/useOverlays';
import { describeError, describeFieldIssue } from '../../i18n/describeError';
import { useGoBack } from '../../navigation/useAppNavigation';
import type { ApiError } from '../../services/apiError';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { discardWrite, replayWrites, retryWrite } from '../../store/writeQueue/submitWrite';
import type { QueuedWrite } from '../../store/writeQueue/writeQueueSlice';

/** The form that would have shown a field's issue has closed, so the issue is the reason. */
function describeRefusal(error: ApiError): string {
  const issue = error.details.issues?.[0];
  return issue ? describeFieldIssue(issue) : describeError(error);
}

function UnsentChangeRow({ write }: { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  async function confirmDiscard(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('sync.discardTitle'),
        message: write.label,
        confirmLabel: t('common.discard'),
        isDestructive: true,
      })
    ) {
      await dispatch(discardWrite(write));
    }
  }

  return (
    <ListRow
      title={write.label}
      subtitle={write.error ? describeRefusal(write.error) : t('sync.waiting')}
      icon={write.error ? 'sync-alert' : 'cloud-upload-outline'}
      tone={write.error ? 'danger' : 'warning'}
      actions={
        <>
          {write.error && (
            <IconButton
              variant="plain"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => dispatch(retryWrite(write))}
            />
          )}
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t('common.discard')}
            onPress={confirmDiscard}
          />
        </>
      }
    />
  );
}

export function UnsentChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { writes, isRetrying } = useAppSelector(state => state.writeQueue);

  return (
    <Screen
      isNarrow
      isScrollable={false}
      title={t('sync.title')}
      subtitle={t('sync.subtitle')}
      actions={
        isRetrying
          ? [{ icon: 'sync', label: t('sync.syncNow'), onPress: () => dispatch(replayWrites()) }]
          : []
      }
    >
      <VirtualList
        items={writes}
        getKey={write => write.id}
        renderItem={write => <UnsentChangeRow write={write} />}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
            action={{ label: t('common.done'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
