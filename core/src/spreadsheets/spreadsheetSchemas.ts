import * as z from 'zod';
import { MAX_SPREADSHEET_BYTE_COUNT } from './spreadsheetApi';

/** `text` is not trimmed, because a leading tab is an empty cell. */
export const pastedCellsSchema = z.object({
  text: z.string().min(1, 'required').max(MAX_SPREADSHEET_BYTE_COUNT),
});
