import { BASMALA, formatAyahMarker, listAyahs, searchQuranText, SURAHS } from '@riwaq/core';
import { openSync } from 'fontkit';
import { createHash } from 'node:crypto';
import quranText from '../src/assets/quran/quranText.json';

it('ships the text of quran-json 3.1.2 unmodified', () => {
  const checksum = createHash('sha256').update(quranText.flat().join('\n')).digest('hex');

  expect(checksum).toBe('39ff52afa15b2e3f1027dda4dfbcfeec5b4001a19430ccc3e141a2d0f1b490c0');
});

it('has 114 surahs and 6,236 ayahs', () => {
  expect([quranText.length, quranText.flat().length]).toEqual([114, 6236]);
});

it('has as many ayahs in each surah as the surah table states', () => {
  expect(quranText.map(ayahs => ayahs.length)).toEqual(SURAHS.map(surah => surah.ayahCount));
});

it('spells BASMALA as ayah 1:1', () => {
  expect(BASMALA).toBe(quranText[0][0]);
});

it.each(['src/assets/fonts/AmiriQuran-Regular.ttf', 'web/public/fonts/AmiriQuran-Regular.woff2'])(
  'has a glyph in %s for every displayed code point',
  fontPath => {
    const font = openSync(fontPath);
    const displayedText = SURAHS.flatMap(surah => [
      surah.arabicName,
      ...listAyahs(quranText, surah.number).map(({ text, ayah }) => text + formatAyahMarker(ayah)),
    ]).join('');

    const missingCharacters = [...new Set(displayedText)].filter(
      character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );

    expect(missingCharacters).toEqual([]);
  },
);

it.each([
  ['الحي القيوم', 2, 255],
  ['مالك يوم الدين', 1, 4],
  ['وأقيموا الصلاة وآتوا الزكاة', 2, 43],
  ['يا أيها الذين آمنوا', 2, 104],
  ['يا بني إسرائيل', 2, 40],
  ['إبراهيم', 2, 124],
  ['الليل والنهار', 2, 164],
  ['القرآن', 2, 185],
  ['يسألونك عن الأهلة', 2, 189],
  ['داوود', 2, 251],
  ['التوراة', 3, 3],
  ['المسجد الأقصى', 17, 1],
  ['قل هو الله احد', 112, 1],
])('finds the everyday spelling %s first at %i:%i', (query, surah, ayah) => {
  expect(searchQuranText(quranText, query)[0]).toMatchObject({ surah, ayah });
});
