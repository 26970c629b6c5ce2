import { isolateForeignText, type Language } from '@riwaq/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLanguage } from '../hooks/useLanguage';
import { STARTUP_CATALOGUE } from './en/startupCatalogue';

let isCatalogueComplete = false;

/** Adds the English texts that STARTUP_CATALOGUE omits. */
export async function loadCompleteCatalogue(): Promise<void> {
  const { ENGLISH_CATALOGUE } = await import('./en');
  if (!isCatalogueComplete) {
    isCatalogueComplete = true;
    i18next.addResourceBundle('en', 'translation', ENGLISH_CATALOGUE);
  }
}

/** A text that is drawn before it has loaded, such as a sidebar entry, stays blank until then. */
function replaceMissingText(key: string, defaultValue?: string): string {
  if (isCatalogueComplete) {
    return defaultValue ?? key;
  }
  loadCompleteCatalogue().catch(console.warn);
  return '';
}

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: STARTUP_CATALOGUE } },
  parseMissingKeyHandler: replaceMissingText,
  react: { bindI18nStore: 'added' },
  // React escapes markup itself, so a value only needs its direction contained.
  interpolation: { escape: value => isolateForeignText(value, getLanguage()) },
});

export async function applyLanguage(language: Language): Promise<void> {
  if (language === 'ar') {
    const { ARABIC_CATALOGUE, translateTimeZoneCity } = await import('./ar');
    i18next.addResourceBundle('ar', 'translation', ARABIC_CATALOGUE);
    i18next.services.formatter?.add('timeZoneCity', translateTimeZoneCity);
  }
  await i18next.changeLanguage(language);
}
