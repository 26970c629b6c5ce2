import { FIXED_COLORS, LIGHT_PALETTE } from '@riwaq/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

/** An open Quran on its stand. The right half is drawn once and mirrored. */
export function MushafIllustration({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={LIGHT_PALETTE.success} />
      {[1, -1].map(scaleX => (
        <G key={scaleX} transform={`scale(${scaleX} 1)`} fill="none" strokeLinecap="round">
          <Path d="M32 2L-21 29" stroke={FIXED_COLORS.gold} strokeWidth={4.5} />
          <Path d="M1 11V-17C7-25 16-27 25-27L30-4C18-2 9 3 1 11z" fill={FIXED_COLORS.onSky} />
          <Path
            d="M6-14c4-4 9-6 15-7M6-7.5c5-4 10-6.5 16.5-7.5M6-1c5-4 11-6.5 18-8"
            stroke={LIGHT_PALETTE.success}
            strokeWidth={1.4}
            strokeOpacity={0.55}
          />
        </G>
      ))}
    </Svg>
  );
}
