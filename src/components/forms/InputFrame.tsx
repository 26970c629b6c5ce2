import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Row } from '../layout/Flex';

interface InputFrameProps {
  icon?: IconName;
  /** Plain IconButtons. */
  trailing?: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

export function InputFrame({
  icon,
  trailing,
  isFocused = false,
  hasError = false,
  children,
}: InputFrameProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Row style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} size={20} color="secondary" />}
      {children}
      {trailing ? (
        <Row gap={0} style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
}

function createStyles({ colors, isDark }: AppTheme) {
  return StyleSheet.create({
    frame: {
      minHeight: 48,
      paddingHorizontal: 14,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: isDark ? `${colors.secondary}66` : colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
    invalid: { borderColor: colors.danger },
    trailing: { marginEnd: -12 },
  });
}
