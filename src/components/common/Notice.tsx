import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADII, TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from '../layout/Flex';
import { TextBlock } from '../layout/TextBlock';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: TextButtonProps;
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isError = tone === 'danger';
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={19}
        color={foreground}
      />
      <TextBlock trailing={action && <TextButton {...action} color={foreground} />}>
        <AppText variant="caption" weight="semibold" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </TextBlock>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, borderRadius: RADII.tile },
  message: { paddingVertical: 10 },
});
