import { FIXED_COLORS, LOGO } from '@riwaq/core';
import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={FIXED_COLORS.brandGradientStart} />
          <Stop offset={1} stopColor={FIXED_COLORS.brandGradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={22} fill={`url(#${gradientId})`} />
      <Path
        d={LOGO.archPath}
        fill="none"
        stroke={FIXED_COLORS.onSky}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={LOGO.crescentPath} fill={FIXED_COLORS.gold} />
    </Svg>
  );
}
