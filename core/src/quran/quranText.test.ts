import {
  formatAyahMarker,
  groupAyahsByPage,
  hasBasmalaHeading,
  toQuranDisplayText,
} from './quranText';
import { SURAHS } from './surahs';

function groupBaqarahAyahs(ayahNumbers, breakAyahNumber) {
  const ayahs = ayahNumbers.map(ayah => ({ surah: 2, ayah, text: '' }));
  return groupAyahsByPage(ayahs, breakAyahNumber).map(group => group.map(({ ayah }) => ayah));
}

it('maps the three open tanween marks for display', () => {
  expect(toQuranDisplayText('\u0657 \u065E \u0656')).toBe('\u08F0 \u08F1 \u08F2');
});

it('numbers the ayah marker in Arabic-Indic digits', () => {
  expect(formatAyahMarker(255)).toBe('\u00A0\u06DD٢٥٥');
});

it('has a basmala heading for every surah but 1 and 9', () => {
  const surahNumbers = SURAHS.map(surah => surah.number);

  expect(surahNumbers.filter(number => !hasBasmalaHeading(number))).toEqual([1, 9]);
});

it('starts a group at each mushaf page', () => {
  expect(groupBaqarahAyahs([252, 253, 254, 255, 256, 257], 1)).toEqual([
    [252],
    [253, 254, 255, 256],
    [257],
  ]);
});

it('starts a group at breakAyahNumber', () => {
  expect(groupBaqarahAyahs([253, 254, 255], 255)).toEqual([[253, 254], [255]]);
});
