import * as z from 'zod';
import { createRequiredTextSchema } from '../api/commonSchemas';

export const tasbihCounterSchema = z.object({
  label: createRequiredTextSchema(60),
  target: z.number().int().min(1).max(100_000).nullable(),
});
