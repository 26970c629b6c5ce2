const ALIGNMENT_ENTRY_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 5;
const MAX_HEADING_ERROR_DEGREES = 25;

/** The Earth's field is 22 to 67 microteslas at the surface. The margin allows for sensor error. */
const NATURAL_FIELD_MICROTESLAS = { min: 20, max: 70 };

/** The shortest turn from `heading` to `bearing`, in [-180, 180) degrees. Positive is clockwise. */
export function calculateTurnAngle(heading: number, bearing: number): number {
  const difference = bearing - heading;
  return difference - 360 * Math.round(difference / 360);
}

/** Has hysteresis, so that a hand that trembles at the threshold does not toggle the result. */
export function isQiblaAligned(turnAngle: number, wasAligned: boolean): boolean {
  return Math.abs(turnAngle) <= (wasAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES);
}

/** `errorDegrees` is the estimate of iOS, which is negative for an invalid heading. */
export function isHeadingInaccurate(errorDegrees: number): boolean {
  return errorDegrees < 0 || errorDegrees > MAX_HEADING_ERROR_DEGREES;
}

export function isMagneticInterference(fieldMicroteslas: number): boolean {
  return (
    fieldMicroteslas < NATURAL_FIELD_MICROTESLAS.min ||
    fieldMicroteslas > NATURAL_FIELD_MICROTESLAS.max
  );
}
