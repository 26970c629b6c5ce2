import { normalizeSearchText } from '@riwaq/core';

const MAX_WORD_COUNT = 6;

/** "masjid-an-noor-1f3a9c20". A `name` without Latin letters or digits yields `uniqueSuffix` alone. */
export function createSlug(name: string, uniqueSuffix: string): string {
  const words = normalizeSearchText(name).match(/[a-z\d]+/g) ?? [];
  return [...words.slice(0, MAX_WORD_COUNT), uniqueSuffix].join('-');
}
