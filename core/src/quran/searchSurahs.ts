import { normalizeSearchText } from '../locale/normalizeSearchText';
import { toLatinDigits } from '../locale/toLatinDigits';
import type { AyahReference } from './ayahReference';
import { SURAHS, type Surah } from './surahs';

/** Reads "2:255", "2.255" or "2 255". The numbers may be out of range. */
export function parseAyahReference(query: string): AyahReference | undefined {
  const match = /^(\d+)[\s:.]+(\d+)$/.exec(toLatinDigits(query).trim());
  return match ? { surah: Number(match[1]), ayah: Number(match[2]) } : undefined;
}

/** Gives the usual spellings of a name one form: "Surah Yaseen" and "Ya-Sin" become "yasin". */
function normalizeSurahName(name: string): string {
  return normalizeSearchText(name)
    .replace(/^(sura[ht]?|سوره) /, '')
    .replaceAll(' ', '')
    .replaceAll('e', 'i')
    .replaceAll('o', 'u')
    .replaceAll('iy', 'y')
    .replace(/([a-z])\1/g, '$1');
}

/** Finds surahs by number, by name in either script, or by the name's meaning. */
export function searchSurahs(query: string): Surah[] {
  // "2:" is a reference that is still being typed.
  const numberMatch = /^(\d+)[:.]?$/.exec(toLatinDigits(query).trim());
  if (numberMatch) {
    return SURAHS.filter(surah => surah.number === Number(numberMatch[1]));
  }
  // Without its article and a final h, "Al-Nur" finds An-Nur and "Mujadilah" finds Al-Mujadila.
  const nameQuery = normalizeSurahName(query.replace(/\bal[- ](?=\S)/i, '')).replace(
    /(..a)h$/,
    '$1',
  );
  return SURAHS.filter(({ name, arabicName, meaning }) =>
    [name, arabicName, meaning].some(text => normalizeSurahName(text).includes(nameQuery)),
  );
}
