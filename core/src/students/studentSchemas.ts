import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  pageQuerySchema,
  phoneSchema,
} from '../api/commonSchemas';
import { personNameSchema } from '../auth/authSchemas';
import { FAMILY_ROLES } from '../school/schoolApi';
import type { CalendarDate } from '../time/calendarDate';
import { GUARDIAN_RELATIONS, STUDENT_STATUSES } from './studentApi';

export const studentParamsSchema = z.object({ studentId: idSchema });
export const sectionParamsSchema = z.object({ sectionId: idSchema });

export const studentListQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(100).optional(),
  status: z.enum(STUDENT_STATUSES).optional(),
  sectionId: idSchema.optional(),
});

export const studentCursorSchema = z.tuple([createTextSchema(1000), idSchema]);

const MAX_SELECTED_STUDENT_COUNT = 2000;

const contactEmailSchema = createTextSchema(254)
  .toLowerCase()
  .refine(email => email === '' || emailSchema.safeParse(email).success, 'invalidEmail');

export const studentDetailsSchema = z.object({
  name: personNameSchema,
  dateOfBirth: calendarDateSchema.nullable(),
  emergencyPhone: phoneSchema,
  medicalNote: createTextSchema(1000),
});
export type StudentDetails = z.infer<typeof studentDetailsSchema>;

export const studentSchema = studentDetailsSchema.extend({
  /** Read only when the student is new. A migration changes it afterwards. */
  sectionId: idSchema,
  /** The start of the first enrolment. */
  joinedOn: calendarDateSchema,
});
export type StudentInput = z.infer<typeof studentSchema>;

/** Adds the one rule that depends on the school's current date. */
export function rejectFutureBirthDate<Schema extends z.ZodType<{ dateOfBirth: string | null }>>(
  schema: Schema,
  today: CalendarDate,
): Schema {
  return schema.refine(({ dateOfBirth }) => dateOfBirth === null || dateOfBirth <= today, {
    error: 'futureBirthDate',
    path: ['dateOfBirth'],
  });
}

export const guardianSchema = z.object({
  name: personNameSchema,
  relation: z.enum(GUARDIAN_RELATIONS),
  phone: phoneSchema,
  email: contactEmailSchema,
});
export type GuardianInput = z.infer<typeof guardianSchema>;

export const guardianParamsSchema = studentParamsSchema.extend({ guardianId: idSchema });
export const guardianSearchSchema = z.object({ query: createRequiredTextSchema(120) });

const studentIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_SELECTED_STUDENT_COUNT)
  .transform(ids => [...new Set(ids)]);

export const studentMigrationSchema = z
  .object({ sourceSectionId: idSchema, targetSectionId: idSchema, studentIds: studentIdsSchema })
  .refine(input => input.sourceSectionId !== input.targetSectionId, {
    error: 'invalid',
    path: ['targetSectionId'],
  });
export type StudentMigrationInput = z.infer<typeof studentMigrationSchema>;

export const studentDepartureSchema = z.object({
  status: z.enum(['alumni', 'withdrawn']),
  studentIds: studentIdsSchema,
});
export type StudentDepartureInput = z.infer<typeof studentDepartureSchema>;

export const reenrolmentSchema = z.object({ sectionId: idSchema });

/** A null `email` creates a shareable code. */
export const studentInvitationSchema = z
  .object({
    role: z.enum(FAMILY_ROLES),
    email: emailSchema.nullable(),
    studentIds: studentIdsSchema,
  })
  .refine(({ role, studentIds }) => role === 'parent' || studentIds.length === 1, {
    error: 'invalid',
    path: ['studentIds'],
  });
export type StudentInvitationInput = z.infer<typeof studentInvitationSchema>;

export const studentAccountParamsSchema = studentParamsSchema.extend({
  userId: idSchema,
  role: z.enum(FAMILY_ROLES),
});
export type StudentAccountKey = z.infer<typeof studentAccountParamsSchema>;
