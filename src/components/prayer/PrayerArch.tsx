import { SKY_COLORS, SKY_GRADIENT_OFFSETS, type DailyTime, type SkyPeriod } from '@riwaq/core';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { PRAYER_ICONS } from '../../constants/icons';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ARCH_PATH } from '../artwork/SkyTile';
import { Icon } from '../common/Icon';
import { Column } from '../layout/Flex';

const SKY_PERIODS_BY_NAME: Record<DailyTime | 'jumuah', SkyPeriod> = {
  fajr: 'dawn',
  sunrise: 'afternoon',
  dhuhr: 'morning',
  jumuah: 'morning',
  asr: 'afternoon',
  maghrib: 'dusk',
  isha: 'night',
};

/** A prayer's icon, in an arch that opens onto the sky of its hour. */
export function PrayerArch({
  name,
  width,
}: {
  name: DailyTime | 'jumuah';
  width: number;
}): ReactNode {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const size = { width, height: (width * 72) / 64 };
  return (
    <Column aria-hidden align="center" justify="center" style={[size, { paddingTop: width / 6 }]}>
      <Svg {...size} viewBox="0 0 64 72" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SKY_COLORS[SKY_PERIODS_BY_NAME[name]].gradient.map((color, index) => (
              <Stop key={color} offset={SKY_GRADIENT_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={ARCH_PATH} fill={`url(#${gradientId})`} stroke={colors.onSkyTint} />
      </Svg>
      <Icon name={PRAYER_ICONS[name]} size={Math.round(width * 0.52)} color="onSky" />
    </Column>
  );
}
