import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { ArchIllustration } from '../artwork/ArchIllustration';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { TextButton, type TextButtonProps } from '../common/TextButton';
import { Column } from '../layout/Flex';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: TextButtonProps;
  /** For one section of a screen, or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      gap={isCompact ? 12 : 20}
      style={isCompact ? styles.compact : styles.full}
    >
      <ArchIllustration icon={icon} tone={tone} scale={isCompact ? 0.6 : 1} />
      <Column gap={isCompact ? 4 : 8} style={styles.texts}>
        <AppText
          role="heading"
          aria-level={2}
          variant={isCompact ? 'heading' : 'subtitle'}
          align="center"
        >
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap={4}>
          {action && <Button {...action} />}
          {secondaryAction && <TextButton {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 24, paddingBottom: 56 },
  compact: { padding: 16 },
  texts: { maxWidth: 440 },
});
