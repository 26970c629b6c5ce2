import { DARK_PALETTE, FIXED_COLORS } from '@riwaq/core';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { toCirclePoint } from '../../../utils/toCirclePoint';
import { DIAL_RIM_RADIUS, DIAL_VIEW_BOX } from './DialArtwork';
import { useQiblaTurn, type DirectionProps } from './useQiblaTurn';

function createArcPath(radius: number, angle: number): string {
  const sweepFlag = angle > 0 ? 1 : 0;
  return `M0,${-radius}A${radius},${radius} 0 0 ${sweepFlag} ${toCirclePoint(radius, angle)}`;
}

/** Marks the dial's rim from its top to the qibla, or all round once they are aligned. */
export function TurnArc(direction: DirectionProps): ReactNode {
  const { angle, isAligned } = useQiblaTurn(direction);
  if (angle === null) {
    return null;
  }
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX} fill="none" strokeWidth={6}>
      {isAligned ? (
        <Circle r={DIAL_RIM_RADIUS} stroke={DARK_PALETTE.success} />
      ) : (
        <Path
          d={createArcPath(DIAL_RIM_RADIUS, angle)}
          stroke={FIXED_COLORS.gold}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
