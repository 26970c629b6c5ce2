import type { AyahReference } from './ayahReference';
import { getMushafPageNumber } from './quranDivisions';

/** The stored text, indexed by `[surah - 1][ayah - 1]`. */
export type QuranText = readonly (readonly string[])[];

export interface Ayah extends AyahReference {
  /** Ready to display. */
  text: string;
}

/** Consecutive ayahs that are drawn as one block of text. */
export type AyahGroup = [Ayah, ...Ayah[]];

export const BASMALA = 'بِسۡمِ ٱللَّهِ ٱلرَّحۡمَٰنِ ٱلرَّحِيمِ';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const NO_BREAK_SPACE = '\u00A0';
const END_OF_AYAH_SIGN = '\u06DD';

/** In Al-Fatihah the basmala is the first ayah, and At-Tawbah has none. */
export function hasBasmalaHeading(surahNumber: number): boolean {
  return surahNumber !== 1 && surahNumber !== 9;
}

/** The stored text encodes open tanween for another font. This maps it to Unicode's code points. */
export function toQuranDisplayText(storedText: string): string {
  return storedText
    .replaceAll('\u0657', '\u08F0')
    .replaceAll('\u065E', '\u08F1')
    .replaceAll('\u0656', '\u08F2');
}

/** The numbered ornament that follows an ayah, on the same line as its last word. */
export function formatAyahMarker(ayahNumber: number): string {
  const digits = [...String(ayahNumber)].map(digit => ARABIC_INDIC_DIGITS[Number(digit)]);
  return NO_BREAK_SPACE + END_OF_AYAH_SIGN + digits.join('');
}

export function listAyahs(quranText: QuranText, surah: number): Ayah[] {
  return (quranText[surah - 1] ?? []).map((storedText, index) => ({
    surah,
    ayah: index + 1,
    text: toQuranDisplayText(storedText),
  }));
}

/** A group also starts at `breakAyahNumber`, so that a list of groups can open exactly there. */
export function groupAyahsByPage(ayahs: Ayah[], breakAyahNumber: number): AyahGroup[] {
  const groups: AyahGroup[] = [];
  let previousPageNumber = 0;
  for (const ayah of ayahs) {
    const pageNumber = getMushafPageNumber(ayah);
    if (pageNumber !== previousPageNumber || ayah.ayah === breakAyahNumber) {
      groups.push([ayah]);
    } else {
      groups.at(-1)?.push(ayah);
    }
    previousPageNumber = pageNumber;
  }
  return groups;
}
