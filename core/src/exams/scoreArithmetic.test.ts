import { describe, expect, it } from 'vitest';
import { calculateAverageScore, calculateScoreTotal, formatPercentage } from './scoreArithmetic';

describe('formatPercentage', () => {
  it.each([
    { score: 8.1, maxMarks: 9, expected: '90%' },
    { score: 74.99, maxMarks: 100, expected: '74.9%' },
    { score: 999.99, maxMarks: 1000, expected: '99.9%' },
    { score: 0.57, maxMarks: 1, expected: '57%' },
    { score: 0, maxMarks: 10, expected: '0%' },
  ])('formats $score of $maxMarks as $expected', ({ score, maxMarks, expected }) => {
    expect(formatPercentage({ score, maxMarks })).toBe(expected);
  });
});

describe('calculateScoreTotal', () => {
  it('leaves blanks out', () => {
    expect(calculateScoreTotal([40, null, undefined, 30], 50)).toEqual({
      score: 70,
      maxMarks: 100,
    });
  });

  it('counts a zero', () => {
    expect(calculateScoreTotal([40, 0], 50)).toEqual({ score: 40, maxMarks: 100 });
  });

  it('adds decimals exactly', () => {
    expect(calculateScoreTotal([0.1, 0.2], 1)?.score).toBe(0.3);
  });

  it('returns undefined when every score is blank', () => {
    expect(calculateScoreTotal([null], 50)).toBeUndefined();
  });
});

describe('calculateAverageScore', () => {
  it('rounds down to one decimal', () => {
    expect(calculateAverageScore({ score: 110, maxMarks: 150 }, 50)).toBe(36.6);
  });
});
