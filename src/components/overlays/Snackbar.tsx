import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, GUTTER, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import type { SnackbarOptions } from '../../hooks/useOverlays';
import { EntranceTransition } from '../animations/EntranceTransition';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';
import { Row } from '../layout/Flex';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

interface SnackbarProps extends SnackbarOptions {
  /** Moves it to the top, where it covers no field and the keyboard cannot cover it. */
  isOverSheet: boolean;
  onDismiss: () => void;
}

export function Snackbar({
  message,
  isError,
  action,
  isOverSheet,
  onDismiss,
}: SnackbarProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const position = isOverSheet
    ? { top: insets.top + 4 }
    : { bottom: insets.bottom + BOTTOM_OFFSET };

  function runAction(): unknown {
    onDismiss();
    return action?.onPress();
  }

  return (
    <EntranceTransition style={[styles.anchor, position]}>
      <Row role="alert" gap={12} style={[styles.snackbar, !action && styles.transparentToTouch]}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color={isError ? 'dangerTint' : 'successTint'}
        />
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton label={action.label} color="primaryTint" onPress={runAction} />}
      </Row>
    </EntranceTransition>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    anchor: {
      position: 'absolute',
      zIndex: 1,
      start: GUTTER,
      end: GUTTER,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    snackbar: {
      width: '100%',
      maxWidth: 480,
      paddingHorizontal: 16,
      borderRadius: RADII.control,
      backgroundColor: colors.text,
      boxShadow: FLOATING_SHADOW,
    },
    transparentToTouch: { pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: 14 },
  });
}
