import type { Language } from '../locale/language';
import { toAyahId } from '../quran/quranDivisions';
import { JUZ_FIRST_AYAH_IDS } from '../quran/quranTables';
import { getSurah, getSurahName, SURAHS } from '../quran/surahs';

/** Consecutive ayahs of one surah. Both ends are inclusive. */
export interface Passage {
  surah: number;
  ayahFrom: number;
  ayahTo: number;
}

export interface JuzProgress {
  /** 1 to 30. */
  number: number;
  ayahCount: number;
  markedAyahCount: number;
}

const QURAN_AYAH_COUNT = 6236;

/** "Al-Mulk 1–12" */
export function formatPassage({ surah, ayahFrom, ayahTo }: Passage, language: Language): string {
  const ayahRange = ayahFrom === ayahTo ? ayahFrom : `${ayahFrom}–${ayahTo}`;
  return `${getSurahName(surah, language)} ${ayahRange}`;
}

/** As many ayahs again, up to the end of a surah. Al-Fatihah follows An-Nas. */
export function getNextPassage(passage: Passage): Passage {
  const isSurahComplete = passage.ayahTo === getSurah(passage.surah).ayahCount;
  const surah = isSurahComplete ? (passage.surah % SURAHS.length) + 1 : passage.surah;
  const ayahFrom = isSurahComplete ? 1 : passage.ayahTo + 1;
  const ayahTo = ayahFrom + passage.ayahTo - passage.ayahFrom;
  return { surah, ayahFrom, ayahTo: Math.min(ayahTo, getSurah(surah).ayahCount) };
}

/** How much of each juz `passages` cover. An ayah counts once, however often it was recited. */
export function calculateJuzProgress(passages: readonly Passage[]): JuzProgress[] {
  const isMarkedByAyahId = new Array<boolean>(QURAN_AYAH_COUNT + 1).fill(false);
  for (const { surah, ayahFrom, ayahTo } of passages) {
    const firstAyahId = toAyahId({ surah, ayah: ayahFrom });
    isMarkedByAyahId.fill(true, firstAyahId, firstAyahId + ayahTo - ayahFrom + 1);
  }
  return JUZ_FIRST_AYAH_IDS.map((firstAyahId, index) => {
    const ayahFlags = isMarkedByAyahId.slice(firstAyahId, JUZ_FIRST_AYAH_IDS[index + 1]);
    return {
      number: index + 1,
      ayahCount: ayahFlags.length,
      markedAyahCount: ayahFlags.filter(Boolean).length,
    };
  });
}

export function isJuzComplete({ ayahCount, markedAyahCount }: JuzProgress): boolean {
  return markedAyahCount === ayahCount;
}
