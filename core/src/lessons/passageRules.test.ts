import { describe, expect, it } from 'vitest';
import { calculateJuzProgress, formatPassage, getNextPassage } from './passageRules';

describe('getNextPassage', () => {
  it.each([
    { surah: 67, ayahFrom: 1, ayahTo: 12, expected: { surah: 67, ayahFrom: 13, ayahTo: 24 } },
    { surah: 67, ayahFrom: 13, ayahTo: 24, expected: { surah: 67, ayahFrom: 25, ayahTo: 30 } },
    { surah: 67, ayahFrom: 21, ayahTo: 30, expected: { surah: 68, ayahFrom: 1, ayahTo: 10 } },
    { surah: 114, ayahFrom: 1, ayahTo: 6, expected: { surah: 1, ayahFrom: 1, ayahTo: 6 } },
  ])('continues $surah:$ayahFrom–$ayahTo', ({ expected, ...passage }) => {
    expect(getNextPassage(passage)).toEqual(expected);
  });
});

describe('formatPassage', () => {
  it('gives a single ayah no range', () => {
    expect(formatPassage({ surah: 67, ayahFrom: 3, ayahTo: 3 }, 'en')).toBe('Al-Mulk 3');
  });
});

describe('calculateJuzProgress', () => {
  it('splits a passage at a juz boundary', () => {
    const progress = calculateJuzProgress([{ surah: 2, ayahFrom: 140, ayahTo: 144 }]);

    expect(progress.slice(0, 2)).toEqual([
      { number: 1, ayahCount: 148, markedAyahCount: 2 },
      { number: 2, ayahCount: 111, markedAyahCount: 3 },
    ]);
  });

  it('counts overlapping passages once', () => {
    const progress = calculateJuzProgress([
      { surah: 114, ayahFrom: 1, ayahTo: 4 },
      { surah: 114, ayahFrom: 3, ayahTo: 6 },
    ]);

    expect(progress[29]).toEqual({ number: 30, ayahCount: 564, markedAyahCount: 6 });
  });
});
