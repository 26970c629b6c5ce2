import type { Language } from '../locale/language';
import type { AyahReference } from './ayahReference';
import { SURAH_ROWS } from './quranTables';

export interface Surah {
  /** 1 to 114. */
  number: number;
  /** In Latin letters. */
  name: string;
  arabicName: string;
  /** The name in English. */
  meaning: string;
  ayahCount: number;
  revelationCity: 'makkah' | 'madinah';
}

export const SURAHS: readonly Surah[] = SURAH_ROWS.map(
  ([name, meaning, ayahCount, revelationCity, arabicName], index) => ({
    number: index + 1,
    name,
    arabicName,
    meaning,
    ayahCount,
    revelationCity,
  }),
);

export function findSurah(surahNumber: number): Surah | undefined {
  return SURAHS[surahNumber - 1];
}

export function getSurah(surahNumber: number): Surah {
  const surah = findSurah(surahNumber);
  if (!surah) {
    throw new RangeError(`surahNumber must be 1 to ${SURAHS.length}, but is ${surahNumber}`);
  }
  return surah;
}

export function getSurahName(surahNumber: number, language: Language): string {
  const { name, arabicName } = getSurah(surahNumber);
  return language === 'ar' ? arabicName : name;
}

export function isValidAyahReference({ surah, ayah }: AyahReference): boolean {
  const ayahCount = findSurah(surah)?.ayahCount ?? 0;
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= ayahCount;
}
