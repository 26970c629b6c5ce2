import * as z from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../api/commonSchemas';
import { dateRangeSchema } from '../organizations/organizationSchemas';
import { MAX_CLASS_CAPACITY, SCHOOL_CURRENCIES } from './schoolApi';

export const schoolRecordNameSchema = createRequiredTextSchema(60);

export const schoolSettingsSchema = z.object({
  currency: z
    .string()
    .refine(code => SCHOOL_CURRENCIES.some(currency => currency === code), 'required'),
  teachingWeekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .transform(weekdays => [...new Set(weekdays)].sort()),
});

/** A term or a holiday. */
export const namedDateRangeSchema = dateRangeSchema.safeExtend({ name: schoolRecordNameSchema });
export type NamedDateRangeInput = z.infer<typeof namedDateRangeSchema>;

export const programSchema = z.object({
  name: schoolRecordNameSchema,
  description: createTextSchema(1000),
  isAcceptingApplications: z.boolean(),
});
export type ProgramInput = z.infer<typeof programSchema>;

export const schoolClassSchema = z.object({
  name: schoolRecordNameSchema,
  programId: idSchema.nullable(),
  capacity: z.int().min(1).max(MAX_CLASS_CAPACITY),
  /** Creates a section with this name if the class has none. */
  firstSectionName: schoolRecordNameSchema.optional(),
});
export type SchoolClassInput = z.infer<typeof schoolClassSchema>;

export const sectionSchema = z.object({
  classId: idSchema,
  name: schoolRecordNameSchema,
  classTeacherId: idSchema.nullable(),
});
export type SectionInput = z.infer<typeof sectionSchema>;

export const subjectSchema = z.object({
  classId: idSchema,
  name: schoolRecordNameSchema,
  teacherId: idSchema.nullable(),
  syllabus: createTextSchema(2000),
  author: createTextSchema(120),
});
export type SubjectInput = z.infer<typeof subjectSchema>;

export const schoolRecordParamsSchema = z.object({ organizationId: idSchema, id: idSchema });
export type SchoolRecordKey = z.infer<typeof schoolRecordParamsSchema>;
