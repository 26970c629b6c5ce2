import { detectTextDirection, getTextDirection, type InboxMessage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconTile } from '../../components/common/IconTile';
import { Column, Row } from '../../components/layout/Flex';
import { useIsWide } from '../../hooks/useIsWide';
import { useLanguage } from '../../hooks/useLanguage';
import { joinDetails } from '../../utils/joinDetails';
import { MESSAGE_TYPE_TILES } from './messageAppearance';
import { MessageBody } from './MessageBody';

interface MessageCardProps {
  message: Pick<InboxMessage, 'type' | 'senderName' | 'subject' | 'body'>;
  timeLabel?: string;
  /** Shown below the body. */
  children?: ReactNode;
}

export function MessageCard({ message, timeLabel, children }: MessageCardProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const layoutDirection = getTextDirection(useLanguage());
  const align = detectTextDirection(message.body) === layoutDirection ? 'start' : 'end';
  return (
    <Card padding={isWide ? 24 : 16} gap={16}>
      <Row gap={12}>
        <IconTile {...MESSAGE_TYPE_TILES[message.type]} size={44} />
        <Column isExpanded gap={0}>
          <AppText weight="bold">{message.senderName ?? t('common.appName')}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(t(`messages.types.${message.type}`), timeLabel)}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Column gap={8}>
        <AppText
          selectable
          role="heading"
          aria-level={2}
          variant="subtitle"
          weight="extrabold"
          align={align}
        >
          {message.subject}
        </AppText>
        <MessageBody text={message.body} align={align} />
      </Column>
      {children}
    </Card>
  );
}
