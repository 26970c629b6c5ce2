import { SKY_COLORS, SKYLINE, type SkyPeriod } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SkyDrawing } from './SkyDrawing';

interface SkyBackgroundProps {
  period: SkyPeriod;
  /** The skyline grows with the parent up to this scale. */
  maxSkylineScale?: number;
}

/** Fills its parent. The skyline stands at the end side, clear of text at the start side. */
export const SkyBackground = memo(function SkyBackground({
  period,
  maxSkylineScale = 1.8,
}: SkyBackgroundProps): ReactNode {
  const { isRightToLeft } = useAppTheme();
  const { width, height, onLayout } = useLayoutSize();
  const skylineScale = Math.min(
    maxSkylineScale,
    width / SKYLINE.width,
    height / (SKYLINE.height + 8),
  );

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: SKY_COLORS[period].gradient[0],
          transform: [{ scaleX: isRightToLeft ? -1 : 1 }],
        },
      ]}
    >
      {skylineScale > 0 && (
        <Svg width={width} height={height}>
          <SkyDrawing period={period} width={width} height={height} skylineScale={skylineScale} />
        </Svg>
      )}
    </View>
  );
});
