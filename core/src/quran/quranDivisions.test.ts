import { getJuzNumber, getMushafPageNumber, JUZ_LIST } from './quranDivisions';

it.each([
  [1, { surah: 1, ayah: 1 }],
  [2, { surah: 2, ayah: 142 }],
  [30, { surah: 78, ayah: 1 }],
])('starts juz %i at %o', (number, start) => {
  expect(JUZ_LIST[number - 1]).toEqual({ number, start });
});

it.each([
  [2, 141, 1],
  [2, 142, 2],
  [114, 6, 30],
])('puts %i:%i in juz %i', (surah, ayah, expectedJuzNumber) => {
  expect(getJuzNumber({ surah, ayah })).toBe(expectedJuzNumber);
});

it.each([
  [1, 7, 1],
  [2, 255, 42],
  [93, 1, 596],
  [114, 6, 604],
])('puts %i:%i on page %i of the Madinah mushaf', (surah, ayah, expectedPageNumber) => {
  expect(getMushafPageNumber({ surah, ayah })).toBe(expectedPageNumber);
});
