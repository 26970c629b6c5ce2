import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { GUTTER, MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../constants/theme';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MapProps } from '../../platform/streetMap';
import { AnimatedPressable } from '../animations/AnimatedPressable';
import { AppText } from '../common/AppText';
import { CenterDot } from './CenterDot';
import { MapPin } from './MapPin';
import { layOutMarkers, scaleDistance, unprojectOffset, type PlotOffset } from './plotLayout';

const RING_RADIUS_FRACTIONS = [0.1, 0.4, 1, 2];
const ITEM_WIDTH = 120;
/** The strip above the bottom inset that pins leave free for the notice. */
const NOTICE_STRIP_HEIGHT = 30;

/** Positioned by a transform, which a right-to-left layout does not mirror. */
function PlotItem({ x, y, children }: PlotOffset & { children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {children}
    </View>
  );
}

/** Draws markers by bearing and distance from `center`, with no street map. */
export function ProximityPlot({
  center,
  radiusKm,
  insets,
  markers,
  onMarkerPress,
  onPress,
}: MapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const { formatNumber } = useFormatters();
  const { width, height, onLayout } = useLayoutSize();

  const halfHeight = (height - insets.top - insets.bottom - NOTICE_STRIP_HEIGHT) / 2;
  const frame = { center, radiusKm, halfWidth: width / 2, halfHeight };
  const origin = { x: width / 2, y: insets.top + halfHeight };
  const { pins, dots } = layOutMarkers(frame, markers);
  const rings = RING_RADIUS_FRACTIONS.map(fraction => {
    const distanceKm = Number((radiusKm * fraction).toPrecision(2));
    return { distanceKm, radius: scaleDistance(frame, distanceKm) };
  });

  function reportPress({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    onPress?.(unprojectOffset(frame, { x: locationX - origin.x, y: locationY - origin.y }));
  }

  return (
    <View onLayout={onLayout} style={styles.plot}>
      <Svg aria-hidden width={width} height={height}>
        <G transform={`translate(${origin.x} ${origin.y})`} fill={colors.primary}>
          <G stroke={colors.primary} strokeOpacity={0.2} fillOpacity={0.04}>
            {rings.map(({ distanceKm, radius }) => (
              <Circle key={distanceKm} r={radius} />
            ))}
            <Line x1={-width} x2={width} strokeDasharray="2 6" />
            <Line y1={-height} y2={height} strokeDasharray="2 6" />
          </G>
          {dots.map(({ marker, x, y }) => (
            <Circle
              key={marker.id}
              cx={x}
              cy={y}
              r={4}
              fill={colors.secondary}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
        </G>
      </Svg>
      <View aria-hidden style={[styles.origin, { top: origin.y }]}>
        <PlotItem x={0} y={14 - halfHeight}>
          <AppText variant="label" color="secondary" allowFontScaling={false}>
            {t('finder.map.north')}
          </AppText>
        </PlotItem>
        {rings.map(({ distanceKm, radius }) => (
          <PlotItem key={distanceKm} x={24} y={radius - 11}>
            <AppText variant="label" weight="semibold" color="secondary" allowFontScaling={false}>
              {t('common.kilometres', { distance: formatNumber(distanceKm) })}
            </AppText>
          </PlotItem>
        ))}
      </View>
      <View style={[styles.notice, { bottom: insets.bottom + 8 }]}>
        <AppText variant="label" weight="semibold" color="secondary" allowFontScaling={false}>
          {t('finder.map.unavailable')}
        </AppText>
      </View>
      {onPress && (
        // In a browser, a responder event has locationX and locationY but a Pressable's does not.
        <View
          testID="plot-surface"
          onStartShouldSetResponder={() => true}
          onResponderRelease={reportPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.origin, { top: origin.y }]}>
        <PlotItem x={0} y={0}>
          <CenterDot />
        </PlotItem>
        {pins.map(({ marker, x, y }) => (
          <PlotItem key={marker.id} x={x} y={y}>
            {onMarkerPress ? (
              <AnimatedPressable
                aria-label={marker.accessibilityLabel}
                onPress={() => onMarkerPress(marker.id)}
                style={styles.pinButton}
              >
                <MapPin marker={marker} />
              </AnimatedPressable>
            ) : (
              <View
                accessible
                role="img"
                aria-label={marker.accessibilityLabel}
                style={styles.staticPin}
              >
                <MapPin marker={marker} />
              </View>
            )}
          </PlotItem>
        ))}
      </View>
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    plot: {
      position: 'absolute',
      inset: 0,
      overflow: 'hidden',
      backgroundColor: colors.background,
    },
    origin: {
      position: 'absolute',
      start: '50%',
      width: ITEM_WIDTH,
      height: MIN_TOUCH_SIZE,
      marginStart: -ITEM_WIDTH / 2,
      marginTop: -MIN_TOUCH_SIZE / 2,
      pointerEvents: 'box-none',
    },
    item: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    pinButton: {
      minWidth: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    staticPin: { pointerEvents: 'none' },
    notice: {
      position: 'absolute',
      start: GUTTER,
      paddingHorizontal: 9,
      paddingVertical: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
  });
}
