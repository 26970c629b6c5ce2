import { toHundredths, type ScoreRatio } from './scoreArithmetic';

export interface Grade {
  letter: string;
  /** The lowest percentage that earns the grade. */
  minPct: number;
}

export const MAX_GRADE_COUNT = 15;

export const DEFAULT_GRADES: readonly Grade[] = [
  { letter: 'A', minPct: 90 },
  { letter: 'B', minPct: 75 },
  { letter: 'C', minPct: 60 },
  { letter: 'D', minPct: 50 },
  { letter: 'F', minPct: 0 },
];

interface GradeInput extends ScoreRatio {
  /** In any order. */
  grades: readonly Grade[];
}

/** Highest first. */
export function sortGrades(grades: readonly Grade[]): Grade[] {
  return [...grades].sort((first, second) => second.minPct - first.minPct);
}

/** The highest grade whose `minPct` is at or below the score's percentage. */
export function findGrade({ score, maxMarks, grades }: GradeInput): Grade | undefined {
  if (maxMarks <= 0) {
    return undefined;
  }
  // Cross-multiplied, because 8.1 / 9 * 100 is 89.999… in floating point.
  return sortGrades(grades).find(
    ({ minPct }) => toHundredths(score) * 10_000 >= toHundredths(minPct) * toHundredths(maxMarks),
  );
}
