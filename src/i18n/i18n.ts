import type { Language } from '@riwaq/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_CATALOGUE } from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: ENGLISH_CATALOGUE } },
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export async function applyLanguage(language: Language): Promise<void> {
  if (language === 'ar') {
    const { ARABIC_CATALOGUE } = await import('./ar');
    i18next.addResourceBundle('ar', 'translation', ARABIC_CATALOGUE);
  }
  await i18next.changeLanguage(language);
}
