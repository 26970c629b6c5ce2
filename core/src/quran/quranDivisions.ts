import type { AyahReference } from './ayahReference';
import { JUZ_FIRST_AYAH_IDS, PAGE_FIRST_AYAH_IDS } from './quranTables';
import { getSurah, SURAHS } from './surahs';

export interface Juz {
  /** 1 to 30. */
  number: number;
  start: AyahReference;
}

/** The position of the ayah in the whole Quran, from 1. */
export function toAyahId({ surah, ayah }: AyahReference): number {
  return SURAHS.slice(0, surah - 1).reduce((sum, { ayahCount }) => sum + ayahCount, ayah);
}

function toAyahReference(ayahId: number): AyahReference {
  let surah = 1;
  let ayah = ayahId;
  while (ayah > getSurah(surah).ayahCount) {
    ayah -= getSurah(surah).ayahCount;
    surah += 1;
  }
  return { surah, ayah };
}

function getDivisionNumber(firstAyahIds: number[], reference: AyahReference): number {
  const ayahId = toAyahId(reference);
  return firstAyahIds.filter(firstAyahId => firstAyahId <= ayahId).length;
}

export const JUZ_LIST: readonly Juz[] = JUZ_FIRST_AYAH_IDS.map((ayahId, index) => ({
  number: index + 1,
  start: toAyahReference(ayahId),
}));

export function getJuzNumber(reference: AyahReference): number {
  return getDivisionNumber(JUZ_FIRST_AYAH_IDS, reference);
}

/** The page in the 604-page Madinah mushaf. */
export function getMushafPageNumber(reference: AyahReference): number {
  return getDivisionNumber(PAGE_FIRST_AYAH_IDS, reference);
}
