import * as z from 'zod';
import { calendarDateSchema, createTextSchema, pageQuerySchema } from '../api/commonSchemas';
import { ACTIVITY_KINDS } from './activityApi';
import { DASHBOARD_PERIODS } from './dashboardApi';

export const dashboardQuerySchema = z.object({ period: z.enum(DASHBOARD_PERIODS) });

export const activityQuerySchema = pageQuerySchema.extend({
  kind: z.enum(ACTIVITY_KINDS).optional(),
});

/** The date and sortKey of the previous page's last entry. */
export const activityCursorSchema = z.tuple([calendarDateSchema, createTextSchema(100)]);
export type ActivityCursor = z.infer<typeof activityCursorSchema>;
