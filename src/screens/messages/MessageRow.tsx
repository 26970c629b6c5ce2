import type { InboxMessage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Column, Row } from '../../components/layout/Flex';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsWide } from '../../hooks/useIsWide';
import { MESSAGE_TYPE_TILES } from './messageAppearance';
import { useSentTimeLabel } from './useSentTimeLabel';

interface MessageRowProps {
  message: InboxMessage;
  isSelected: boolean;
}

export function MessageRow({ message, isSelected }: MessageRowProps): ReactNode {
  const { id, type, subject, body, isRead } = message;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const timeLabel = useSentTimeLabel(message.sentAt);
  const senderName = message.senderName ?? t(`messages.types.${type}`);
  const spokenParts = [
    isRead ? null : t('messages.filters.unread'),
    subject,
    senderName,
    timeLabel,
  ];

  return (
    <AnimatedPressable
      to={{ screen: isWide ? 'Messages' : 'MessageDetail', params: { messageId: id } }}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      pressedScale={0.99}
      style={[styles.row, isSelected && isWide && styles.selected]}
    >
      <IconTile {...MESSAGE_TYPE_TILES[type]} />
      <Column isExpanded gap={2}>
        <Row>
          <AppText
            variant="caption"
            weight="semibold"
            color="secondary"
            numberOfLines={1}
            style={styles.sender}
          >
            {senderName}
          </AppText>
          <AppText
            variant="caption"
            weight={isRead ? 'medium' : 'bold'}
            color={isRead ? 'secondary' : 'primary'}
          >
            {timeLabel}
          </AppText>
          {!isRead && <View style={styles.unreadDot} />}
        </Row>
        <AppText weight={isRead ? 'medium' : 'extrabold'} numberOfLines={2}>
          {subject}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {body.replace(/\s+/g, ' ')}
        </AppText>
      </Column>
    </AnimatedPressable>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: 14,
      paddingVertical: 12,
      backgroundColor: colors.surface,
      outlineOffset: -3,
    },
    selected: { backgroundColor: colors.primaryTint },
    sender: { flex: 1 },
    unreadDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
  });
}
