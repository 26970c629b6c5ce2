import { DARK_PALETTE, FIXED_COLORS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Circle, G, Path, Polygon, Rect } from 'react-native-svg';
import { toCirclePoint } from '../../../utils/toCirclePoint';

// The dial is dark in every theme, because its needle is gold.

export const DIAL_VIEW_BOX = '-180 -180 360 360';
export const DIAL_RIM_RADIUS = 175;

function createTickPath(stepDegrees: number, length: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const angle = index * stepDegrees;
    return `M${toCirclePoint(166, angle)}L${toCirclePoint(166 - length, angle)}`;
  }).join('');
}

function createSquarePoints(firstAngle: number): string {
  return [0, 90, 180, 270].map(angle => toCirclePoint(94, firstAngle + angle)).join(' ');
}

export function DialFace(): ReactNode {
  return (
    <G>
      <Circle
        r={179}
        fill={DARK_PALETTE.surface}
        stroke={DARK_PALETTE.primary}
        strokeOpacity={0.5}
        strokeWidth={2}
      />
      <G stroke={DARK_PALETTE.secondary}>
        <Path d={createTickPath(5, 6)} strokeWidth={1.3} strokeOpacity={0.45} />
        <Path d={createTickPath(30, 14)} strokeWidth={2} />
      </G>
      <G fill="none" stroke={DARK_PALETTE.primary} strokeOpacity={0.3}>
        <Circle r={94} />
        <Polygon points={createSquarePoints(0)} />
        <Polygon points={createSquarePoints(45)} />
      </G>
    </G>
  );
}

/** A needle that points at a drawing of the Kaaba, `bearing` degrees clockwise from the top. */
export function QiblaNeedle({ bearing }: { bearing: number }): ReactNode {
  return (
    <G transform={`rotate(${bearing})`}>
      <Polygon points="0,-104 13,0 0,24 -13,0" fill={FIXED_COLORS.gold} />
      <Polygon points="0,-104 13,0 0,24" fill={DARK_PALETTE.warningTint} opacity={0.22} />
      <Circle r={5} fill={DARK_PALETTE.surface} />
      <Circle cy={-134} r={23} fill={FIXED_COLORS.gold} />
      <Rect x={-11} y={-145} width={22} height={22} rx={2} fill={DARK_PALETTE.surface} />
      <Rect x={-11} y={-139} width={22} height={2.5} fill={FIXED_COLORS.gold} />
    </G>
  );
}
