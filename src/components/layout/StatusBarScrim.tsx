import { FIXED_COLORS } from '@riwaq/core';
import { useCallback, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollListenerContext } from './ScrollArea';

const FADE_DISTANCE = 80;
const MAX_OPACITY = 0.75;

/** Keeps a light status bar readable once a dark header has scrolled out from under it. */
export function StatusBarScrim({
  isEnabled,
  children,
}: {
  isEnabled: boolean;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const updateOffset = useCallback(
    (offset: number) => scrollOffset.setValue(offset),
    [scrollOffset],
  );
  const opacity = scrollOffset.interpolate({
    inputRange: [0, FADE_DISTANCE],
    outputRange: [0, MAX_OPACITY],
    extrapolate: 'clamp',
  });

  return (
    <ScrollListenerContext value={updateOffset}>
      {children}
      {isEnabled && <Animated.View style={[styles.scrim, { height: insets.top, opacity }]} />}
    </ScrollListenerContext>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    backgroundColor: FIXED_COLORS.backdrop,
    pointerEvents: 'none',
  },
});
