export const MAX_FULL_MARKS = 1000;

export interface ScoreRatio {
  score: number;
  maxMarks: number;
}

/** Scores have at most two decimals, so arithmetic on their hundredths is exact. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function sumScores(scores: readonly number[]): number {
  return scores.reduce((sum, score) => sum + toHundredths(score), 0) / 100;
}

/** The total of scores that are each out of `maxMarks`. Blanks are left out, not counted as 0. */
export function calculateScoreTotal(
  scores: readonly (number | null | undefined)[],
  maxMarks: number,
): ScoreRatio | undefined {
  const enteredScores = scores.filter(score => typeof score === 'number');
  return enteredScores.length === 0
    ? undefined
    : { score: sumScores(enteredScores), maxMarks: maxMarks * enteredScores.length };
}

/** Rounded down to one decimal, so it never reaches a grade boundary that the score misses. */
export function calculatePercentage({ score, maxMarks }: ScoreRatio): number {
  return Math.floor((toHundredths(score) * 1000) / toHundredths(maxMarks)) / 10;
}

/** "90%", or "74.9%" for 74.99 of 100. */
export function formatPercentage(ratio: ScoreRatio): string {
  return `${calculatePercentage(ratio)}%`;
}

/** The score out of `maxMarks` that equals `total`, rounded down to one decimal. */
export function calculateAverageScore(total: ScoreRatio, maxMarks: number): number {
  return (
    Math.floor((toHundredths(total.score) * maxMarks * 10) / toHundredths(total.maxMarks)) / 10
  );
}
