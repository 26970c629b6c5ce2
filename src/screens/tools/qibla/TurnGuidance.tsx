import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/layout/Flex';
import { RADII, TONE_COLORS } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useAppServices } from '../../../platform/appServices';
import { useQiblaTurn, type DirectionProps } from './useQiblaTurn';

const APPEARANCES = {
  aligned: { icon: 'check-circle', tone: 'success' },
  left: { icon: 'rotate-left', tone: 'warning' },
  right: { icon: 'rotate-right', tone: 'warning' },
} as const;

/** Says which way to turn, and gives a haptic tick on reaching the qibla. */
export function TurnGuidance(direction: DirectionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { haptics } = useAppServices();
  const { angle, isAligned } = useQiblaTurn(direction);

  useEffect(() => {
    if (isAligned) {
      haptics.playFeedback('tick');
      AccessibilityInfo.announceForAccessibility(t('tools.qibla.guidance.aligned'));
    }
  }, [haptics, isAligned, t]);

  if (angle === null) {
    return <View style={styles.pill} />;
  }
  const side = angle > 0 ? 'right' : 'left';
  const guidance = isAligned ? 'aligned' : side;
  const { icon, tone } = APPEARANCES[guidance];
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="heading" color={foreground} style={styles.label}>
        {t(`tools.qibla.guidance.${guidance}`, { degrees: Math.abs(angle) })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 46, maxWidth: '100%', paddingHorizontal: 18, borderRadius: RADII.pill },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
