import * as z from 'zod';
import { calendarDateSchema, idSchema } from '../api/commonSchemas';
import { dateRangeSchema } from '../organizations/organizationSchemas';
import { MAX_CLASS_CAPACITY } from '../school/schoolApi';
import { ATTENDANCE_STATUSES } from './attendanceApi';

const optionalSubjectIdSchema = idSchema.nullable().default(null);

export const registerDateSchema = z.object({ date: calendarDateSchema });

export const registerKeySchema = registerDateSchema.extend({
  organizationId: idSchema,
  sectionId: idSchema,
  subjectId: optionalSubjectIdSchema,
});

export const sectionAttendanceQuerySchema = dateRangeSchema.safeExtend({
  subjectId: optionalSubjectIdSchema,
});
export type SectionAttendanceQuery = z.infer<typeof sectionAttendanceQuerySchema>;

const attendanceEntrySchema = z.object({
  studentId: idSchema,
  status: z.enum(ATTENDANCE_STATUSES),
  baseVersion: idSchema.nullable(),
});

export const attendanceSaveSchema = z.object({
  version: idSchema,
  entries: z
    .array(attendanceEntrySchema)
    .min(1)
    .max(MAX_CLASS_CAPACITY)
    .refine(
      entries => new Set(entries.map(entry => entry.studentId)).size === entries.length,
      'invalid',
    ),
});
