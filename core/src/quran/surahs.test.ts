import { isValidAyahReference } from './surahs';

it('accepts the last ayah of a surah', () => {
  expect(isValidAyahReference({ surah: 2, ayah: 286 })).toBe(true);
});

it.each([
  [2, 287],
  [2, 0],
  [2, 1.5],
  [115, 1],
  [NaN, 1],
])('rejects %d:%d', (surah, ayah) => {
  expect(isValidAyahReference({ surah, ayah })).toBe(false);
});
