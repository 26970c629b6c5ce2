import {
  createArcadePath,
  FIXED_COLORS,
  SKY_COLORS,
  SKY_GRADIENT_OFFSETS,
  SKYLINE,
  type SkyPeriod,
} from '@riwaq/core';
import { useId, type ReactNode } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

const STAR_SPACING = 14;

interface SkyDrawingProps {
  period: SkyPeriod;
  width: number;
  height: number;
  skylineScale: number;
}

/** Scatters dots by fractional multiples of the index, so every render draws the same stars. */
function createStarsPath(width: number, height: number): string {
  return Array.from(
    { length: Math.ceil(width / STAR_SPACING) + 4 },
    (_, index) =>
      `M${((index * 0.7549 + 0.3) % 1) * width} ${((index * index * 0.5698 + 0.1) % 1) * height}h0.1`,
  ).join('');
}

/** SVG content: the sky of `period`, with the skyline anchored to the bottom right corner. */
export function SkyDrawing({ period, width, height, skylineScale }: SkyDrawingProps): ReactNode {
  const skyId = useId();
  const glowId = useId();
  const { gradient, skyline } = SKY_COLORS[period];
  const { sun } = SKYLINE;
  const isDarkSky = period === 'night' || period === 'dawn';

  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0.18" y2="1">
          {gradient.map((color, index) => (
            <Stop key={color} offset={SKY_GRADIENT_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={FIXED_COLORS.sunGlow} stopOpacity={0.6} />
          <Stop offset={1} stopColor={FIXED_COLORS.sunGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${skyId})`} />
      {isDarkSky && (
        <Path
          d={createStarsPath(width, height * 0.65)}
          stroke={FIXED_COLORS.onSky}
          strokeWidth={Math.min(1.8, skylineScale * 3)}
          strokeLinecap="round"
          opacity={0.4}
        />
      )}
      <G
        transform={`translate(${width - SKYLINE.width * skylineScale} ${height - SKYLINE.height * skylineScale}) scale(${skylineScale})`}
      >
        {isDarkSky ? (
          <Path d={SKYLINE.moonPath} fill={FIXED_COLORS.gold} />
        ) : (
          <>
            <Circle cx={sun.x} cy={sun.y} r={sun.glowRadius} fill={`url(#${glowId})`} />
            <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={FIXED_COLORS.sun} />
          </>
        )}
        <Path d={SKYLINE.distantPath} fill={skyline} opacity={0.35} />
        <Path d={SKYLINE.mosquePath} fill={skyline} />
        <Rect
          x={SKYLINE.width - width / skylineScale - 1}
          y={SKYLINE.wallTop}
          width={width / skylineScale + 2}
          height={SKYLINE.height}
          fill={skyline}
        />
        <Path d={createArcadePath(width / skylineScale)} fill={FIXED_COLORS.gold} opacity={0.55} />
      </G>
    </>
  );
}
