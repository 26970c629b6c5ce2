import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/overlays/Sheet';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useSnackbar } from '../../../hooks/useOverlays';
import { useWrite } from '../../../hooks/useWrite';
import { sendNotice } from '../../../services/noticesApi';
import type { NoticeDraft } from '../../../store/noticeDraftsSlice';
import { joinDetails } from '../../../utils/joinDetails';
import { MessageCard } from '../MessageCard';
import { describeAudience, describeRecipientCount } from './describeAudience';
import { useAudienceOption, useAvailableChannels } from './useNoticeOptions';

interface NoticePreviewSheetProps {
  draft: NoticeDraft;
  onSent: () => void;
  onClose: () => void;
}

export function NoticePreviewSheet({ draft, onSent, onClose }: NoticePreviewSheetProps): ReactNode {
  const { organizationId, notice } = draft;
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  const { organizationName, listingStatus } = useMembership(organizationId);
  const audience = useAudienceOption(organizationId, notice.audience);
  const channelLabels = useAvailableChannels(organizationId)
    .filter(channel => notice.channels.includes(channel))
    .map(channel => t(`messages.channels.${channel}`));
  const isListed = listingStatus === 'listed';
  const count = audience.recipientCount;

  async function confirmSend(): Promise<void> {
    const { status } = await sendWrite(sendNotice(draft));
    onClose();
    if (status === 'saved') {
      showSnackbar({ message: t('messages.preview.sent') });
      onSent();
    }
  }

  const footer = (
    <>
      <Button variant="secondary" label={t('common.edit')} onPress={onClose} />
      <Button
        isExpanded
        icon="send-outline"
        label={count ? t('messages.preview.sendTo', { count }) : t('messages.preview.send')}
        isDisabled={!isListed || count === 0}
        onPress={confirmSend}
      />
    </>
  );
  return (
    <Sheet
      title={t('messages.preview.title')}
      subtitle={t('messages.preview.subtitle')}
      onClose={onClose}
      footer={footer}
    >
      {!isListed && (
        <Notice tone="warning" message={t('messages.errors.NOTICE_REQUIRES_LISTING')} />
      )}
      {isListed && count === 0 && (
        <Notice tone="warning" message={t('messages.errors.AUDIENCE_EMPTY')} />
      )}
      <RowGroup>
        <ListRow
          icon="account-group-outline"
          title={joinDetails(describeAudience(audience), describeRecipientCount(count))}
          subtitle={joinDetails(t('messages.home.inbox'), ...channelLabels)}
        />
      </RowGroup>
      <MessageCard message={{ ...notice, type: 'announcement', senderName: organizationName }} />
    </Sheet>
  );
}
