import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { IS_NATIVE_DRIVER_AVAILABLE } from './AnimatedPressable';

const STAGGER_DELAY_MS = 50;

interface EntranceTransitionProps {
  /** The position among the siblings that enter together. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function EntranceTransition({
  index = 0,
  style,
  children,
}: EntranceTransitionProps): ReactNode {
  const isReducedMotion = useIsReducedMotion();
  const [progress] = useState(() => new Animated.Value(isReducedMotion ? 1 : 0));

  useEffect(() => {
    if (!isReducedMotion) {
      Animated.timing(progress, {
        toValue: 1,
        duration: 280,
        delay: index * STAGGER_DELAY_MS,
        useNativeDriver: IS_NATIVE_DRIVER_AVAILABLE,
      }).start();
    }
  }, [index, isReducedMotion, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
