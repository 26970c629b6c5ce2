import * as z from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  phoneSchema,
} from '../api/commonSchemas';
import { personNameSchema } from '../auth/authSchemas';
import { APPLICATION_STATUSES } from './applicationApi';
import { GUARDIAN_RELATIONS } from './studentApi';

export const applicationSchema = z.object({
  programId: idSchema,
  studentName: personNameSchema,
  dateOfBirth: calendarDateSchema,
  relation: z.enum(GUARDIAN_RELATIONS),
  phone: phoneSchema,
  note: createTextSchema(1000),
});
export type ApplicationInput = z.infer<typeof applicationSchema>;

export const applicationAcceptanceSchema = z.object({
  status: z.literal('accepted'),
  sectionId: idSchema,
  joinedOn: calendarDateSchema,
  /** Copies the application's note to the student's medicalNote, which teachers can read. */
  isNoteMedical: z.boolean().optional(),
  note: createTextSchema(1000),
});
export type ApplicationAcceptance = z.infer<typeof applicationAcceptanceSchema>;

export const applicationRejectionSchema = z.object({
  status: z.literal('rejected'),
  note: createTextSchema(1000),
});

export const applicationDecisionSchema = z.discriminatedUnion('status', [
  applicationAcceptanceSchema,
  applicationRejectionSchema,
]);
export type ApplicationDecision = z.infer<typeof applicationDecisionSchema>;

export const applicationParamsSchema = z.object({ applicationId: idSchema });

export const applicationListQuerySchema = pageQuerySchema.extend({
  status: z.enum(APPLICATION_STATUSES).default('submitted'),
});
