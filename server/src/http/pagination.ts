import type { Page } from '@riwaq/core';
import type * as z from 'zod';
import { InvalidFieldError } from './httpErrors';

export const PAGE_SIZE = 30;

/** Returns the sort key of the previous page's last row, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidFieldError('cursor', 'invalid');
  }
}

/** `rows` comes from a query with LIMIT PAGE_SIZE + 1: the extra row signals a next page. */
export function createPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}
