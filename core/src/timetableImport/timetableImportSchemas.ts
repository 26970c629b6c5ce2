import * as z from 'zod';
import { createTextSchema, idSchema } from '../api/commonSchemas';
import { enteredDaysSchema } from '../timetable/timetableSchemas';

export const timetableImportKeySchema = z.object({ importId: idSchema });

export const timetableImportSchema = z.object({
  fileName: createTextSchema(255),
  days: enteredDaysSchema.min(1),
});
export type TimetableImportInput = z.infer<typeof timetableImportSchema>;
