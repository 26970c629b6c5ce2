import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useInbox } from '../../hooks/useInbox';
import { useIsWide } from '../../hooks/useIsWide';
import { joinDetails } from '../../utils/joinDetails';
import { MESSAGE_TYPE_TILES } from './messageAppearance';

const MAX_LISTED_COUNT = 3;

/** For Home: one summary row on a phone, and a short list when wide. Empty when all is read. */
export function UnreadMessagesSection(): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const isWide = useIsWide();
  const inbox = useInbox();
  if (!inbox?.unreadCount) {
    return null;
  }

  const messages = inbox.recentMessages.filter(({ isRead }) => !isRead).slice(0, MAX_LISTED_COUNT);
  if (!isWide || messages.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="email-outline"
          tone="warning"
          title={t('messages.home.unreadCount', { count: inbox.unreadCount })}
          subtitle={messages[0]?.subject}
          to={{ screen: 'Messages' }}
        />
      </RowGroup>
    );
  }
  return (
    <Section
      title={t('messages.home.title')}
      action={{ label: t('messages.home.inbox'), to: { screen: 'Messages' } }}
    >
      <RowGroup>
        {messages.map(message => (
          <ListRow
            key={message.id}
            {...MESSAGE_TYPE_TILES[message.type]}
            title={message.subject}
            subtitle={joinDetails(message.senderName, formatElapsedTime(message.sentAt))}
            to={{ screen: 'Messages', params: { messageId: message.id } }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
