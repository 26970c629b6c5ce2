import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { AnimatedPressable } from '../animations/AnimatedPressable';
import { Row } from '../layout/Flex';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** A `button` chip opens a picker and shows a chevron. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** Without it, the chip is a plain tag. */
  onPress?: () => unknown;
}

export function Chip({
  label,
  icon,
  role = 'checkbox',
  isSelected = false,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles(createStyles);
  const textColor = isSelected ? 'onPrimary' : 'text';
  const pill = (
    <Row gap={4} justify="center" style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={17} color={isSelected ? 'onPrimary' : 'primary'} />}
      <AppText
        variant="caption"
        weight="bold"
        color={textColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {role === 'button' && <Icon name="chevron-down" size={17} color={textColor} />}
    </Row>
  );

  if (!onPress) {
    return pill;
  }
  return (
    <AnimatedPressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {pill}
    </AnimatedPressable>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    touchTarget: {
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      outlineOffset: -2,
    },
    pill: {
      minHeight: 38,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      paddingHorizontal: 14,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });
}
