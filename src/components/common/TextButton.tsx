import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from '../../constants/theme';
import { AnimatedPressable, type PressAction } from '../animations/AnimatedPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface TextButtonProps extends PressAction {
  label: string;
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  color?: ColorName;
}

export function TextButton({
  label,
  accessibilityLabel,
  trailingIcon,
  color = 'primary',
  ...action
}: TextButtonProps): ReactNode {
  return (
    <AnimatedPressable {...action} aria-label={accessibilityLabel} style={styles.button}>
      <AppText weight="bold" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: RADII.tile,
  },
  label: { fontSize: 14, flexShrink: 1 },
});
