import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, type AppTheme, type Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { AnimatedPressable, type PressAction } from '../animations/AnimatedPressable';

interface CardProps extends PressAction {
  padding?: Spacing;
  gap?: Spacing;
  /** Names the card as a group, or as a control when it is pressable. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  padding = 16,
  gap = 12,
  accessibilityLabel,
  style,
  children,
  ...action
}: CardProps): ReactNode {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, { padding, gap }, style];
  if (action.onPress || action.to) {
    return (
      <AnimatedPressable
        {...action}
        aria-label={accessibilityLabel}
        pressedScale={0.98}
        style={cardStyle}
      >
        {children}
      </AnimatedPressable>
    );
  }
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    card: {
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
  });
}
