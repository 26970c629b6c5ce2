import { SKY_COLORS, SKY_GRADIENT_OFFSETS, type SkyPeriod } from '@riwaq/core';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { IconName } from '../../constants/icons';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Column } from '../layout/Flex';
import { ARCH_PATH } from './SkyTile';

const ARCH_SIZE = { width: 72, height: 81 };

/** `icon` in an arch that opens onto the sky of `period`. */
export function SkyArch({ period, icon }: { period: SkyPeriod; icon: IconName }): ReactNode {
  const { colors } = useAppTheme();
  const gradientId = useId();
  return (
    <Column aria-hidden align="center" justify="center" style={[ARCH_SIZE, { paddingTop: 10 }]}>
      <Svg {...ARCH_SIZE} viewBox="0 0 64 72" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SKY_COLORS[period].gradient.map((color, index) => (
              <Stop key={color} offset={SKY_GRADIENT_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={ARCH_PATH} fill={`url(#${gradientId})`} stroke={colors.onSkyTint} />
      </Svg>
      <Icon name={icon} size={30} color="onSky" />
    </Column>
  );
}
