export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Arabic keeps Latin digits, so that dates and amounts match the times beside them. */
export const INTL_LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-u-nu-latn' };

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
