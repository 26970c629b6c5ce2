import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useMembership } from '../../../hooks/useCurrentUser';
import { describeError } from '../../../i18n/describeError';
import type { NoticeDraft } from '../../../store/noticeDraftsSlice';
import { useAppDispatch } from '../../../store/storeHooks';
import { discardWrite } from '../../../store/writeQueue/submitWrite';
import type { QueuedWrite } from '../../../store/writeQueue/writeQueueSlice';
import { MessageCard } from '../MessageCard';

interface QueuedNoticeProps {
  draft: NoticeDraft;
  write: QueuedWrite;
}

/** Replaces the form while a confirmed notice is in the write queue, so it is not sent twice. */
export function QueuedNotice({ draft, write }: QueuedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { organizationName } = useMembership(draft.organizationId);
  return (
    <MessageCard message={{ ...draft.notice, type: 'announcement', senderName: organizationName }}>
      {write.error ? (
        <Notice tone="danger" message={describeError(write.error)} />
      ) : (
        <Notice icon="cloud-upload-outline" message={t('messages.compose.queued')} />
      )}
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('messages.compose.returnToDraft')}
        onPress={() => dispatch(discardWrite(write))}
      />
    </MessageCard>
  );
}
