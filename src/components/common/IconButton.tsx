import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADII, type AppTheme, type ColorName } from '../../constants/theme';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { usePendingPress } from '../../hooks/usePendingPress';
import { AnimatedPressable, type PressAction } from '../animations/AnimatedPressable';
import { Icon } from './Icon';

const ICON_COLORS = {
  outlined: 'text',
  plain: 'secondary',
  tinted: 'primary',
  filled: 'onPrimary',
  onSky: 'onSky',
} as const;

interface IconButtonProps extends PressAction {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  isDisabled = false,
  onPress,
  to,
}: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const { isPending, handlePress } = usePendingPress(onPress);
  return (
    <AnimatedPressable
      to={to}
      onPress={handlePress}
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      style={[styles.plain, styles[variant], isDisabled && styles.disabled]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </AnimatedPressable>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    plain: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    tinted: { backgroundColor: colors.primaryTint },
    filled: { backgroundColor: colors.primary },
    onSky: { backgroundColor: colors.onSkyTint },
    disabled: { opacity: 0.4 },
  });
}
