import type { AttendanceStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { MIN_TOUCH_SIZE, RADII, TONE_COLORS } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useIsWide } from '../../../../hooks/useIsWide';
import { STATUS_TONES } from '../attendanceAppearance';

interface StatusButtonProps {
  status: AttendanceStatus;
  isSelected: boolean;
  onPress: () => void;
}

export function StatusButton({ status, isSelected, onPress }: StatusButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const backgroundColor = isSelected
    ? colors[TONE_COLORS[STATUS_TONES[status]].foreground]
    : colors.muted;
  return (
    <AnimatedPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`attendance.statuses.${status}`)}
      onPress={onPress}
      style={[styles.button, isWide && styles.wideButton, { backgroundColor }]}
    >
      <AppText variant="caption" weight="extrabold" color={isSelected ? 'onPrimary' : 'secondary'}>
        {t(`attendance.${isWide ? 'statuses' : 'initials'}.${status}`)}
      </AppText>
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  wideButton: { minWidth: 76, paddingHorizontal: 8 },
});
