import { organizationRegistrationSchema } from '@riwaq/core';
import * as z from 'zod';

const draftSchema = organizationRegistrationSchema.extend({
  isTimeZoneConfirmed: z.boolean().refine(Boolean, 'confirmTimeZone'),
});

export type RegistrationDraft = Partial<z.infer<typeof draftSchema>>;

export const REGISTRATION_STEPS = ['position', 'duplicates', 'details', 'applicant'] as const;
export type RegistrationStep = (typeof REGISTRATION_STEPS)[number];

/** The fields that must be valid before the user leaves each step. */
export const REGISTRATION_STEP_SCHEMAS: Record<
  RegistrationStep,
  z.ZodType<RegistrationDraft, RegistrationDraft>
> = {
  position: draftSchema.pick({ position: true }),
  duplicates: draftSchema.pick({ position: true }),
  details: draftSchema.omit({ applicantTitle: true, evidence: true }),
  applicant: draftSchema,
};
