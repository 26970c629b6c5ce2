import { LOGO, SKY_COLORS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { pickByHash } from '../../../utils/pickByHash';

const { dawn, morning, afternoon, dusk, night } = SKY_COLORS;
const COVER_COLORS = [dawn, morning, afternoon, dusk, night] as const;

/** A drawn binding with the app's arch, whose colour follows from the title. */
export function BookCover({ title, width = 36 }: { title: string; width?: number }): ReactNode {
  const { colors } = useAppTheme();
  const [spineColor, coverColor] = pickByHash(COVER_COLORS, title).gradient;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 4) / 3} viewBox="0 0 120 160">
        <Rect
          width={120}
          height={160}
          rx={12}
          fill={coverColor}
          stroke={colors.onSkyTint}
          strokeWidth={4}
        />
        <Path d="M12 0h6v160h-6a12 12 0 0 1-12-12V12A12 12 0 0 1 12 0z" fill={spineColor} />
        <Rect
          x={28}
          y={12}
          width={82}
          height={136}
          rx={5}
          fill="none"
          stroke={colors.gold}
          strokeOpacity={0.5}
          strokeWidth={2}
        />
        <G transform="translate(28 38) scale(0.85)">
          <Path d={LOGO.archPath} fill="none" stroke={colors.gold} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}
