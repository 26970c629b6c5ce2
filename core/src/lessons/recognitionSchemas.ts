import * as z from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../api/commonSchemas';
import { schoolRecordParamsSchema } from '../school/schoolSchemas';

export const recognitionSchema = z.object({
  title: createRequiredTextSchema(60),
  period: createRequiredTextSchema(60),
  note: createTextSchema(500),
});
export type RecognitionInput = z.infer<typeof recognitionSchema>;

export const recognitionFormSchema = recognitionSchema.extend({ studentId: idSchema });

export const recognitionParamsSchema = schoolRecordParamsSchema.extend({ studentId: idSchema });
export type RecognitionKey = z.infer<typeof recognitionParamsSchema>;
