import { normalizeSearchText } from '@riwaq/core';

/** For `LIKE ALL` on a normalized column: every word of `query` must occur, in any order. */
export function toSearchPatterns(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
