import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../api/commonSchemas';
import { createScoreSchema, fullMarksSchema } from '../exams/examSchemas';
import { MAX_FULL_MARKS } from '../exams/scoreArithmetic';
import { findSurah, SURAHS } from '../quran/surahs';
import {
  ASSIGNMENT_CYCLES,
  BEHAVIOURS,
  MAX_MISTAKE_COUNT,
  MAX_RESULT_NOTE_LENGTH,
} from './assignmentApi';

const MAX_DESCRIPTION_LENGTH = 1000;

export const passageSchema = z
  .object({
    surah: z.int('required').min(1).max(SURAHS.length),
    ayahFrom: z.int().min(1),
    ayahTo: z.int().min(1),
  })
  .superRefine((passage, context) => {
    const maximum = findSurah(passage.surah)?.ayahCount ?? Infinity;
    for (const field of ['ayahFrom', 'ayahTo'] as const) {
      if (passage[field] > maximum) {
        context.addIssue({ code: 'too_big', origin: 'number', maximum, path: [field] });
      }
    }
    if (passage.ayahTo < passage.ayahFrom) {
      context.addIssue({ code: 'custom', message: 'endBeforeStart', path: ['ayahTo'] });
    }
  });

export const passageFormSchema = z.object({ passage: passageSchema });

const baseAssignmentSchema = z.object({
  sectionId: idSchema,
  cycle: z.enum(ASSIGNMENT_CYCLES),
  fullMarks: fullMarksSchema,
  deductPerMistake: createScoreSchema(MAX_FULL_MARKS),
  dueDate: calendarDateSchema,
});

export const assignmentSchema = z
  .discriminatedUnion('kind', [
    baseAssignmentSchema.extend({
      kind: z.literal('quran'),
      passage: passageSchema,
      description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    }),
    baseAssignmentSchema.extend({
      kind: z.literal('standard'),
      subjectId: idSchema,
      description: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH),
    }),
  ])
  .refine(({ fullMarks, deductPerMistake }) => deductPerMistake <= fullMarks, {
    path: ['deductPerMistake'],
    error: 'deductionAboveFullMarks',
  });
export type AssignmentInput = z.infer<typeof assignmentSchema>;

export const assignmentResultSchema = z.object({
  mistakeCount: z.int().min(0).max(MAX_MISTAKE_COUNT),
  behaviour: z.enum(BEHAVIOURS),
  note: createTextSchema(MAX_RESULT_NOTE_LENGTH),
  ownPassage: passageSchema.nullable(),
});
export type AssignmentResultInput = z.infer<typeof assignmentResultSchema>;

export const assignmentListQuerySchema = pageQuerySchema.extend({ sectionId: idSchema.optional() });

export const assignmentCursorSchema = z.tuple([calendarDateSchema, idSchema]);
export type AssignmentCursor = z.infer<typeof assignmentCursorSchema>;

export const assignmentParamsSchema = z.object({
  organizationId: idSchema,
  assignmentId: idSchema,
});
export type AssignmentKey = z.infer<typeof assignmentParamsSchema>;

export const assignmentResultParamsSchema = assignmentParamsSchema.extend({ studentId: idSchema });
export type AssignmentResultKey = z.infer<typeof assignmentResultParamsSchema>;
