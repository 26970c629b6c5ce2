export interface AxisRange {
  min: number;
  max: number;
}

/** Whole tens around `percentages`, at least ten apart so that a small change looks small. */
export function calculatePercentAxis(percentages: readonly number[]): AxisRange {
  const max = Math.max(10, Math.ceil(Math.max(...percentages) / 10) * 10);
  return { min: Math.min(max - 10, Math.floor(Math.min(...percentages) / 10) * 10), max };
}

/** Evenly spaced indexes, in ascending order, that end with the last point's. */
export function listLabelIndexes(pointCount: number, maxLabelCount: number): number[] {
  const step = Math.max(1, Math.ceil((pointCount - 1) / Math.max(1, maxLabelCount - 1)));
  const indexes = Array.from({ length: pointCount }, (_, index) => index);
  return indexes.filter(index => (pointCount - 1 - index) % step === 0);
}
