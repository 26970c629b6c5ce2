import { LANGUAGES, type Language } from '@riwaq/core';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

export function toSupportedLanguage(languageTag: string): Language {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]) ?? 'en';
}

/** The language that is on screen, which follows the setting once its catalogue has loaded. */
export function useLanguage(): Language {
  return toSupportedLanguage(useTranslation().i18n.language);
}

/** useLanguage, for code outside components. */
export function getLanguage(): Language {
  return toSupportedLanguage(i18next.language);
}
