import * as z from 'zod';
import { calendarDateSchema, createRequiredTextSchema } from '../api/commonSchemas';
import { TIME_FORMATS } from '../locale/formatDates';
import { LANGUAGES } from '../locale/language';
import { DEFAULT_OUTLET_OPTIONS } from './outletApi';

export const outletOptionsSchema = z.object({
  language: z.enum(LANGUAGES).default(DEFAULT_OUTLET_OPTIONS.language),
  timeFormat: z.enum(TIME_FORMATS).default(DEFAULT_OUTLET_OPTIONS.timeFormat),
});

export const monthPdfQuerySchema = outletOptionsSchema.extend({
  /** `YYYY-MM` */
  month: z
    .string()
    .refine(month => calendarDateSchema.safeParse(`${month}-01`).success, 'invalidDate'),
});

export const outletPageQuerySchema = outletOptionsSchema.extend({
  month: z.enum(['current', 'next']).default('current'),
});
export type OutletPageQuery = z.output<typeof outletPageQuerySchema>;

export const outletParamsSchema = z.object({ slug: createRequiredTextSchema(200) });
