import {
  formatAyahReference,
  getJuzNumber,
  getMushafPageNumber,
  getSurah,
  getSurahName,
  type AyahReference,
} from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../hooks/useLanguage';
import { joinDetails } from '../../../utils/joinDetails';

interface QuranLabels {
  /** Al-Baqarah */
  formatSurahName(surahNumber: number): string;
  /** Al-Baqarah 2:255 */
  formatAyahName(reference: AyahReference): string;
  /** Juz 3 · Page 42 */
  formatJuzAndPage(reference: AyahReference): string;
  /** The Cow · 286 ayahs, with any `extraDetail` between the two. */
  describeSurah(surahNumber: number, extraDetail?: string): string;
}

export function useQuranLabels(): QuranLabels {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    formatSurahName: surahNumber => getSurahName(surahNumber, language),
    formatAyahName: reference =>
      `${getSurahName(reference.surah, language)} ${formatAyahReference(reference)}`,
    formatJuzAndPage: reference =>
      joinDetails(
        t('tools.quran.juzNumber', { number: getJuzNumber(reference) }),
        t('tools.quran.pageNumber', { number: getMushafPageNumber(reference) }),
      ),
    describeSurah(surahNumber, extraDetail) {
      const { meaning, ayahCount } = getSurah(surahNumber);
      return joinDetails(
        language === 'en' && meaning,
        extraDetail,
        t('tools.quran.ayahCount', { count: ayahCount }),
      );
    },
  };
}
