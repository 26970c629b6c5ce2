/** Folds `text` for matching: lower case, without accents, Arabic vowel marks or punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g, '')
    .replace(/['’‘`ʿʾ]/g, '')
    .replace(/[\s\-_.,/()]+/g, ' ')
    .trim();
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
