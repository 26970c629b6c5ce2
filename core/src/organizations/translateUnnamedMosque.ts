import type { Language } from '../locale/language';

/** Translates the English label that the import stores as the name of a mosque that has none. */
export function translateUnnamedMosque<Organization extends { name: string }>(
  organization: Organization,
  language: Language,
): Organization {
  if (language === 'en') {
    return organization;
  }
  const name = organization.name
    .replace(/^Mosque on /, 'مسجد في ')
    .replace(/^Mosque near /, 'مسجد قرب ');
  return { ...organization, name };
}
