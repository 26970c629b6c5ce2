import * as z from 'zod';
import { createTextSchema, idSchema, wallClockTimeSchema } from '../api/commonSchemas';
import { dateRangeSchema } from '../organizations/organizationSchemas';

export const scheduleParamsSchema = z.object({ termId: idSchema });

export const scheduleSlotSchema = z
  .object({
    termId: idSchema,
    sectionId: idSchema,
    subjectId: idSchema,
    teacherId: idSchema.nullable(),
    weekday: z.int().min(1).max(7),
    startTime: wallClockTimeSchema,
    endTime: wallClockTimeSchema,
  })
  .refine(slot => slot.startTime < slot.endTime, {
    error: 'slotEndsBeforeStart',
    path: ['endTime'],
  });
export type ScheduleSlotInput = z.infer<typeof scheduleSlotSchema>;

export const scheduleCopySchema = z.object({ sourceTermId: idSchema });

export const delegationSchema = dateRangeSchema
  .safeExtend({ absentTeacherId: idSchema, substituteId: idSchema, note: createTextSchema(300) })
  .refine(delegation => delegation.absentTeacherId !== delegation.substituteId, {
    error: 'substituteIsAbsentTeacher',
    path: ['substituteId'],
  });
export type DelegationInput = z.infer<typeof delegationSchema>;
