import * as z from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  wallClockTimeSchema,
} from '../api/commonSchemas';
import { toMinuteOfDay } from '../time/wallClockTime';

const noteSchema = createTextSchema(500);

const appointmentSchema = z.object({
  date: calendarDateSchema,
  startTime: wallClockTimeSchema,
  durationMinutes: z.int().min(5).max(120),
  location: createTextSchema(100),
});

export const interviewSlotsSchema = appointmentSchema
  .extend({ endTime: wallClockTimeSchema })
  .refine(
    ({ startTime, endTime, durationMinutes }) =>
      toMinuteOfDay(endTime) - toMinuteOfDay(startTime) >= durationMinutes,
    { path: ['endTime'], error: 'noSlotFits' },
  );
export type InterviewSlotsInput = z.infer<typeof interviewSlotsSchema>;

export const interviewProposalSchema = appointmentSchema.extend({
  studentId: idSchema,
  note: noteSchema,
});
export type InterviewProposal = z.infer<typeof interviewProposalSchema>;

export const interviewBookingSchema = z.object({
  slotId: idSchema,
  studentId: idSchema,
  note: noteSchema,
});
export type InterviewBooking = z.infer<typeof interviewBookingSchema>;

/** `startsAt` is the time that the parent saw, which the teacher may since have changed. */
export const interviewConfirmationSchema = z.object({ startsAt: instantSchema });

export const interviewParamsSchema = z.object({ interviewId: idSchema });
export const interviewTeacherParamsSchema = z.object({ teacherId: idSchema });
export const interviewSlotParamsSchema = z.object({ slotId: idSchema });
export const interviewDateParamsSchema = z.object({ date: calendarDateSchema });
