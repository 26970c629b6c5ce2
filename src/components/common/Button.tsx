import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePendingPress } from '../../hooks/usePendingPress';
import { AnimatedPressable, type PressAction } from '../animations/AnimatedPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { content: ColorName; fill: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'border' },
  tinted: { content: 'primary', fill: 'primaryTint' },
  danger: { content: 'danger', fill: 'dangerTint' },
  disabled: { content: 'secondary', fill: 'muted' },
};

export interface ButtonProps extends PressAction {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** The button also shows progress by itself while a promise from `onPress` is pending. */
  isLoading?: boolean;
  isCompact?: boolean;
  /** Takes the free width of a Row. */
  isExpanded?: boolean;
}

export function Button({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  isCompact = false,
  isExpanded = false,
  onPress,
  to,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = isPending || isLoading;
  const { content, fill, border = fill } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <AnimatedPressable
      to={to}
      onPress={handlePress}
      disabled={isDisabled}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        isExpanded && styles.expanded,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <AppText
        weight="bold"
        color={content}
        align="center"
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={content} />}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, gap: 6 },
  expanded: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
