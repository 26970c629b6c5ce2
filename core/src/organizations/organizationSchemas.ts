import * as z from 'zod';
import { calendarDateSchema, idSchema } from '../api/commonSchemas';
import { countDaysBetween } from '../time/calendarDate';
import { IMAGE_SIZES } from './organizationApi';

const MAX_RANGE_DAY_COUNT = 400;

export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(range => range.startDate <= range.endDate, { error: 'endBeforeStart', path: ['endDate'] })
  .refine(range => countDaysBetween(range.startDate, range.endDate) < MAX_RANGE_DAY_COUNT, {
    error: 'rangeTooLong',
    path: ['endDate'],
  });

export const imageParamsSchema = z.object({ imageId: idSchema, size: z.enum(IMAGE_SIZES) });
