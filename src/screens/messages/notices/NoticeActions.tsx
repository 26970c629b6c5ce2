import type { Membership, NoticeInput } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import type { AppForm } from '../../../hooks/useAppForm';
import { useConfirm } from '../../../hooks/useOverlays';
import { noticeDraftDiscarded } from '../../../store/noticeDraftsSlice';
import { useAppDispatch } from '../../../store/storeHooks';

interface NoticeActionsProps {
  form: AppForm<NoticeInput>;
  membership: Membership;
  hasDraft: boolean;
}

export function NoticeActions({ form, membership, hasDraft }: NoticeActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('messages.compose.discardTitle'),
      message: t('messages.compose.discardMessage'),
      confirmLabel: t('messages.compose.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(noticeDraftDiscarded(membership.organizationId));
    }
  }

  return (
    <SubmitButton
      form={form}
      submitLabel={t('messages.compose.preview')}
      secondaryAction={
        hasDraft ? { label: t('common.discard'), onPress: confirmDiscard } : undefined
      }
    />
  );
}
