import { toLatinDigits } from './toLatinDigits';

/** Gives one form to "فاطمة" and "فاطمه", to "عبد الله" and "عبدالله", and to Urdu's letter forms. */
function foldArabicSpelling(text: string): string {
  return toLatinDigits(text)
    .replace(/[ةہ]/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/عبد /g, 'عبد');
}

/**
 * Folds `text` for matching: lower case, without accents, Arabic vowel marks or punctuation. Its
 * results are stored in students.search_name and library_items.search_text.
 */
export function normalizeSearchText(text: string): string {
  const unaccentedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g, '')
    .replace(/['’‘`ʿʾ]/g, '')
    .replace(/[\s\-_.,/()]+/g, ' ');
  return foldArabicSpelling(unaccentedText).trim();
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
