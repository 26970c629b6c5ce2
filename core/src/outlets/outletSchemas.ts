import * as z from 'zod';
import { calendarDateSchema } from '../api/commonSchemas';
import { LANGUAGES } from '../locale/language';
import { DEFAULT_OUTLET_OPTIONS } from './outletApi';

export const outletOptionsSchema = z.object({
  language: z.enum(LANGUAGES).default(DEFAULT_OUTLET_OPTIONS.language),
  timeFormat: z.enum(['12h', '24h']).default(DEFAULT_OUTLET_OPTIONS.timeFormat),
});

export const monthPdfQuerySchema = outletOptionsSchema.extend({
  /** `YYYY-MM` */
  month: z
    .string()
    .refine(month => calendarDateSchema.safeParse(`${month}-01`).success, 'invalidDate'),
});
