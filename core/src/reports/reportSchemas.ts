import * as z from 'zod';
import { idSchema } from '../api/commonSchemas';
import { sectionAttendanceQuerySchema } from '../attendance/attendanceSchemas';
import { LANGUAGES } from '../locale/language';
import { REPORT_FORMATS } from './reportApi';

export const reportOutputSchema = z.object({
  format: z.enum(REPORT_FORMATS).default('json'),
  language: z.enum(LANGUAGES).default('en'),
});

export const reportTermQuerySchema = z.object({ termId: idSchema });

export const reportCardsQuerySchema = reportTermQuerySchema.extend({
  sectionId: idSchema,
  studentId: idSchema.optional(),
});

/** Without `sectionId`, it covers the daily register of every section that the caller may read. */
export const attendanceReportQuerySchema = sectionAttendanceQuerySchema
  .safeExtend({ sectionId: idSchema.optional() })
  .refine(({ sectionId, subjectId }) => sectionId !== undefined || !subjectId, {
    path: ['sectionId'],
    error: 'required',
  });

export const examReportQuerySchema = z.object({ examId: idSchema, sectionId: idSchema });

export const arrearsReportQuerySchema = z.object({ sectionId: idSchema.optional() });
