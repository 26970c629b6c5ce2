import { toRadians } from '@riwaq/core';

/** The SVG coordinates `radius` from the origin, `angleDegrees` clockwise from the top. */
export function toCirclePoint(radius: number, angleDegrees: number): [x: number, y: number] {
  const angle = toRadians(angleDegrees);
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}
