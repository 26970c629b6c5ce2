import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { useSnackbar } from '../../hooks/useOverlays';
import { describeError } from '../../i18n/describeError';
import type { Destination } from '../../navigation/routeTypes';
import { useDestinationLink } from '../../navigation/useAppNavigation';

const ScalablePressable = Animated.createAnimatedComponent(Pressable);

export const IS_NATIVE_DRIVER_AVAILABLE = Platform.OS !== 'web';

export interface PressAction {
  /** If it returns a promise that rejects, the error is shown in a snackbar. */
  onPress?: () => unknown;
  /** Makes the control a link, which a browser can also open in a new tab. */
  to?: Destination;
}

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress?: (event: GestureResponderEvent) => unknown;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function PressableSurface({
  onPress,
  pressedScale = 0.96,
  style,
  ...props
}: PressableSurfaceProps): ReactNode {
  const styles = useStyles(createStyles);
  const showSnackbar = useSnackbar();
  const isReducedMotion = useIsReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);
  const [isHovered, setIsHovered] = useState(false);

  function changePressState(isNowPressed: boolean): void {
    setIsPressed(isNowPressed);
    if (!isReducedMotion) {
      Animated.spring(scale, {
        toValue: isNowPressed ? pressedScale : 1,
        speed: 40,
        useNativeDriver: IS_NATIVE_DRIVER_AVAILABLE,
      }).start();
    }
  }

  async function handlePress(event: GestureResponderEvent): Promise<void> {
    try {
      await onPress?.(event);
    } catch (error) {
      showSnackbar({ message: describeError(error), isError: true });
    }
  }

  return (
    <ScalablePressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={() => changePressState(true)}
      onPressOut={() => changePressState(false)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[
        style,
        isHovered && styles.hovered,
        isPressed && styles.pressed,
        { transform: [{ scale }] },
      ]}
    />
  );
}

function LinkSurface({ to, ...props }: PressableSurfaceProps & { to: Destination }): ReactNode {
  return <PressableSurface {...props} {...useDestinationLink(to)} />;
}

export function AnimatedPressable({
  to,
  onPress,
  ...props
}: Omit<PressableSurfaceProps, 'onPress'> & PressAction): ReactNode {
  return to ? (
    <LinkSurface to={to} {...props} />
  ) : (
    <PressableSurface onPress={() => onPress?.()} {...props} />
  );
}

function createStyles({ isDark }: AppTheme) {
  return StyleSheet.create({
    hovered: { filter: `brightness(${isDark ? 1.18 : 0.97})` },
    pressed: { opacity: 0.8 },
  });
}
