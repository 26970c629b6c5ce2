const STEP_FACTORS = [1, 2, 3, 4, 5, 10];

/** The smallest round number of at least `maxValue` whose half is also a round whole number. */
export function calculateAxisMaximum(maxValue: number): number {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = STEP_FACTORS.find(candidate => candidate * magnitude >= minStep) ?? 10;
  return 2 * factor * magnitude;
}
