import { idSchema, instantSchema } from '@riwaq/core';
import * as z from 'zod';
import { decodeCursor } from './pagination';

/** The instant and id of the previous page's last row, or two nulls for the first page. */
export type TimeSortKey = [instant: string, id: string] | [null, null];

const timeSortKeySchema = z.tuple([instantSchema, idSchema]);

export function decodeTimeCursor(cursor: string | undefined): TimeSortKey {
  return decodeCursor(cursor, timeSortKeySchema) ?? [null, null];
}
