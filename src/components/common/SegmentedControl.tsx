import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DENSE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import type { OptionValue } from '../../types/option';
import { AnimatedPressable } from '../animations/AnimatedPressable';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './ChipGroup';

export function SegmentedControl<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AnimatedPressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                weight="bold"
                align="center"
                color={isSelected ? 'text' : 'secondary'}
                maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </AnimatedPressable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, isDark }: AppTheme) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADII.control,
      backgroundColor: colors.muted,
    },
    touchTarget: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_SIZE,
      padding: 3,
      borderRadius: RADII.control,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 4,
      borderRadius: RADII.tile,
    },
    selected: {
      // In the dark theme, `surface` is darker than the track.
      backgroundColor: isDark ? `${colors.primary}40` : colors.surface,
      boxShadow: `0 1px 3px ${colors.backdrop}22`,
    },
  });
}
