import { getTasbihRound, type TasbihCounter } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { RADII } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { toCirclePoint } from '../../../utils/toCirclePoint';

const DEFAULT_BEAD_COUNT = 33;
const MAX_BEAD_COUNT = 40;

interface BeadRingProps {
  counter: TasbihCounter;
  size: number;
  /** Drawn on the disc inside the ring. */
  children: ReactNode;
}

/** One circuit is one round. For a target above MAX_BEAD_COUNT, a bead stands for several counts. */
export function BeadRing({ counter, size, children }: BeadRingProps): ReactNode {
  const { colors } = useAppTheme();
  const roundLength = counter.target ?? DEFAULT_BEAD_COUNT;
  const beadCount = roundLength > MAX_BEAD_COUNT ? DEFAULT_BEAD_COUNT : roundLength;
  const round = getTasbihRound(counter.count, roundLength);
  const filledBeadCount = Math.ceil((round.count * beadCount) / roundLength);

  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-172 -172 344 344" style={StyleSheet.absoluteFill}>
        {Array.from({ length: beadCount }, (_, index) => {
          const [x, y] = toCirclePoint(158, (360 * index) / beadCount);
          const isLatest = index === filledBeadCount - 1;
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={isLatest ? 13.5 : 10.5}
              fill={isLatest ? colors.gold : colors.primary}
              opacity={index < filledBeadCount ? 1 : 0.17}
            />
          );
        })}
      </Svg>
      <View style={[styles.centered, styles.disc]}>
        <BrandGradient />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: '73%', height: '73%', borderRadius: RADII.pill, overflow: 'hidden' },
});
