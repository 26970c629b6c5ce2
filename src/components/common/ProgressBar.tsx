import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

interface ProgressBarProps {
  /** Clamped to 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'primary',
}: ProgressBarProps): ReactNode {
  const { colors } = useAppTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ borderRadius: RADII.pill, backgroundColor: colors.border }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: 7,
          borderRadius: RADII.pill,
          backgroundColor: colors[TONE_COLORS[tone].foreground],
        }}
      />
    </View>
  );
}
