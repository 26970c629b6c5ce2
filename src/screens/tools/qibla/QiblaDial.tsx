import { calculateTurnAngle, DARK_PALETTE } from '@riwaq/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { IS_NATIVE_DRIVER_AVAILABLE } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Column } from '../../../components/layout/Flex';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useIsReducedMotion } from '../../../hooks/useIsReducedMotion';
import { toCirclePoint } from '../../../utils/toCirclePoint';
import { DIAL_VIEW_BOX, DialFace, QiblaNeedle } from './DialArtwork';
import { TurnArc } from './TurnArc';
import type { DirectionProps } from './useQiblaTurn';

const CARDINAL_POINTS = [
  { name: 'north', angle: 0, color: DARK_PALETTE.danger },
  { name: 'east', angle: 90, color: DARK_PALETTE.secondary },
  { name: 'south', angle: 180, color: DARK_PALETTE.secondary },
  { name: 'west', angle: 270, color: DARK_PALETTE.secondary },
] as const;

/** A cardinal letter nearer than this to the qibla would overlap the drawing of the Kaaba. */
const MIN_LETTER_DISTANCE_DEGREES = 13;

function useSmoothedValue(source: Animated.Value): Animated.Value {
  const isReducedMotion = useIsReducedMotion();
  const [smoothedValue] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const listenerId = source.addListener(({ value }) => {
      if (isReducedMotion) {
        smoothedValue.setValue(value);
      } else {
        Animated.spring(smoothedValue, {
          toValue: value,
          bounciness: 0,
          useNativeDriver: IS_NATIVE_DRIVER_AVAILABLE,
        }).start();
      }
    });
    return () => source.removeListener(listenerId);
  }, [isReducedMotion, smoothedValue, source]);

  return smoothedValue;
}

/** North stays at the top until `heading` is first set. */
export function QiblaDial({
  bearing,
  heading,
  size,
}: DirectionProps & { size: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const smoothedHeading = useSmoothedValue(heading);
  const dialRotation = smoothedHeading.interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '-360deg'],
  });
  const letterRotation = smoothedHeading.interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });
  const visiblePoints = CARDINAL_POINTS.filter(
    ({ angle }) => Math.abs(calculateTurnAngle(angle, bearing)) >= MIN_LETTER_DISTANCE_DEGREES,
  );

  return (
    <Column aria-hidden align="center" gap={8}>
      <Svg width={20} height={16}>
        <Polygon points="0,0 20,0 10,16" fill={colors.text} />
      </Svg>
      <View style={{ width: size, height: size, overflow: 'hidden' }}>
        <Animated.View
          testID="qibla-dial"
          style={[styles.layer, { transform: [{ rotate: dialRotation }] }]}
        >
          <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
            <DialFace />
            <QiblaNeedle bearing={bearing} />
          </Svg>
          {visiblePoints.map(({ name, angle, color }) => {
            const [translateX, translateY] = toCirclePoint(size * 0.36, angle);
            return (
              <Animated.View
                key={name}
                style={[
                  styles.layer,
                  { transform: [{ translateX }, { translateY }, { rotate: letterRotation }] },
                ]}
              >
                <AppText
                  variant="heading"
                  weight="extrabold"
                  maxFontSizeMultiplier={1}
                  style={{ color }}
                >
                  {t(`tools.qibla.cardinalPoints.${name}`)}
                </AppText>
              </Animated.View>
            );
          })}
        </Animated.View>
        <View style={styles.layer}>
          <TurnArc bearing={bearing} heading={smoothedHeading} />
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
