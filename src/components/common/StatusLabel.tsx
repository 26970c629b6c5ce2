import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from '../layout/Flex';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusLabelProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Stretches in a Column, so put it in a Row. */
export function StatusLabel({ label, tone = 'neutral', icon }: StatusLabelProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
