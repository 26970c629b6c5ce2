import * as z from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../api/commonSchemas';
import { STUDENT_STATUSES } from './studentApi';

export const studentParamsSchema = z.object({ studentId: idSchema });
export const sectionParamsSchema = z.object({ sectionId: idSchema });

export const rosterQuerySchema = z.object({ date: calendarDateSchema.optional() });

export const studentListQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(100).optional(),
  status: z.enum(STUDENT_STATUSES).optional(),
  sectionId: idSchema.optional(),
});

export const studentCursorSchema = z.tuple([createTextSchema(1000), idSchema]);
