import { describe, expect, it } from 'vitest';
import { findGrade } from './gradeRules';

const grades = [
  { letter: 'C', minPct: 60 },
  { letter: 'A', minPct: 90 },
  { letter: 'B', minPct: 75 },
];

describe('findGrade', () => {
  it.each([
    { score: 8.1, maxMarks: 9, expected: 'A' },
    { score: 100, maxMarks: 100, expected: 'A' },
    { score: 75, maxMarks: 100, expected: 'B' },
    { score: 74.99, maxMarks: 100, expected: 'C' },
    { score: 59.99, maxMarks: 100, expected: undefined },
    { score: 0, maxMarks: 0, expected: undefined },
  ])('returns $expected for $score of $maxMarks', ({ score, maxMarks, expected }) => {
    expect(findGrade({ score, maxMarks, grades })?.letter).toBe(expected);
  });

  it('leaves the order of grades unchanged', () => {
    findGrade({ score: 80, maxMarks: 100, grades });

    expect(grades.map(grade => grade.letter)).toEqual(['C', 'A', 'B']);
  });
});
