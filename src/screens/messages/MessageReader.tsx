import { useLinkTo } from '@react-navigation/native';
import type { InboxMessage } from '@riwaq/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Column, Row } from '../../components/layout/Flex';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useFormatters } from '../../hooks/useFormatters';
import { useInbox } from '../../hooks/useInbox';
import { useSharing } from '../../hooks/useSharing';
import { useWrite } from '../../hooks/useWrite';
import { setMessageRead, useGetInboxMessageQuery } from '../../services/inboxApi';
import { MessageCard } from './MessageCard';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';

function OpenedMessage({
  message,
  onClose,
}: {
  message: InboxMessage;
  onClose: () => void;
}): ReactNode {
  const { type, subject, body, senderName, linkPath, sentAt } = message;
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { shareText } = useSharing();
  const openPath = useLinkTo();
  const sendWrite = useWrite();

  // Only on opening, so that "Mark as unread" is not undone at once.
  const markRead = useEffectEvent(() => {
    if (!message.isRead) {
      sendWrite(setMessageRead(message, true)).catch(console.error);
    }
  });
  useEffect(() => markRead(), [message.id]);

  function markUnread(): Promise<unknown> {
    onClose();
    return sendWrite(setMessageRead(message, false));
  }

  return (
    <Column>
      <MessageCard message={message} timeLabel={formatInstant(sentAt, getDeviceTimeZone())}>
        {linkPath ? (
          <Row>
            <Button
              icon="arrow-right"
              label={t(`messages.links.${type}`)}
              onPress={() => openPath(linkPath)}
            />
          </Row>
        ) : null}
      </MessageCard>
      <Row isWrapping>
        <Button
          isCompact
          variant="secondary"
          icon="email-outline"
          label={t('messages.detail.markUnread')}
          onPress={markUnread}
        />
        <Button
          isCompact
          variant="secondary"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() =>
            shareText({ text: [subject, body, senderName].filter(Boolean).join('\n\n') })
          }
        />
      </Row>
    </Column>
  );
}

interface MessageReaderProps {
  messageId: string;
  onClose: () => void;
}

/** Shows a message and marks it as read. Only one that is not stored needs a request. */
export function MessageReader({ messageId, onClose }: MessageReaderProps): ReactNode {
  const storedMessage = useInbox()?.recentMessages.find(message => message.id === messageId);
  const query = useGetInboxMessageQuery(messageId, { skip: storedMessage !== undefined });
  return (
    <QueryView
      query={{ ...query, currentData: storedMessage ?? query.currentData }}
      placeholder={<LoadingPlaceholder shape="cards" count={1} />}
    >
      {message => <OpenedMessage message={message} onClose={onClose} />}
    </QueryView>
  );
}
