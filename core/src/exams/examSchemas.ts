import * as z from 'zod';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../api/commonSchemas';
import { MAX_CLASS_CAPACITY } from '../school/schoolApi';
import { schoolRecordNameSchema } from '../school/schoolSchemas';
import { MAX_GRADE_COUNT } from './gradeRules';
import { MAX_FULL_MARKS } from './scoreArithmetic';

export const fullMarksSchema = z.int().min(1).max(MAX_FULL_MARKS);

export function createScoreSchema(maxMarks: number): z.ZodNumber {
  return z.number().min(0).max(maxMarks).multipleOf(0.01, 'twoDecimals');
}

export const examSchema = z.object({
  termId: idSchema,
  name: schoolRecordNameSchema,
  date: calendarDateSchema,
  maxMarks: fullMarksSchema,
});
export type ExamInput = z.infer<typeof examSchema>;

export interface MarkEntry {
  studentId: string;
  /** Null is a blank, and deletes any stored mark. */
  score: number | null;
}

interface MarkEntries {
  marks: MarkEntry[];
}

export function createMarkEntriesSchema(maxMarks: number): z.ZodType<MarkEntries, MarkEntries> {
  return z.object({
    marks: z
      .array(z.object({ studentId: idSchema, score: createScoreSchema(maxMarks).nullable() }))
      .max(MAX_CLASS_CAPACITY)
      .refine(marks => new Set(marks.map(mark => mark.studentId)).size === marks.length, 'invalid'),
  });
}

/** Undefined is a student who joined the section while the form was open. */
export type ScoresByStudentId = Record<string, number | null | undefined>;

export function createMarksFormSchema(
  maxMarks: number,
): z.ZodType<ScoresByStudentId, ScoresByStudentId> {
  return z.record(z.string(), createScoreSchema(maxMarks).nullish());
}

const gradeSchema = z.object({
  letter: createRequiredTextSchema(12),
  // The precision of calculatePercentage, so a displayed percentage always agrees with its grade.
  minPct: z.number().min(0).max(100).multipleOf(0.1, 'oneDecimal'),
});

export const gradeScaleSchema = z.object({
  grades: z
    .array(gradeSchema)
    .min(1)
    .max(MAX_GRADE_COUNT)
    .superRefine((grades, context) => {
      grades.forEach((grade, index) => {
        for (const field of ['letter', 'minPct'] as const) {
          if (grades.slice(0, index).some(other => other[field] === grade[field])) {
            context.addIssue({ code: 'custom', path: [index, field], message: 'duplicateGrade' });
          }
        }
      });
    }),
});

export const examParamsSchema = z.object({ organizationId: idSchema, examId: idSchema });
export type ExamKey = z.infer<typeof examParamsSchema>;

export const sectionMarksParamsSchema = examParamsSchema.extend({ sectionId: idSchema });
export type SectionMarksKey = z.infer<typeof sectionMarksParamsSchema>;

export const examPaperParamsSchema = sectionMarksParamsSchema.extend({ subjectId: idSchema });
export type ExamPaperKey = z.infer<typeof examPaperParamsSchema>;
