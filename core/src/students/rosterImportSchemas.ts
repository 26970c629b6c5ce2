import * as z from 'zod';
import { calendarDateSchema } from '../api/commonSchemas';
import { schoolRecordNameSchema } from '../school/schoolSchemas';
import { MAX_SPREADSHEET_ROW_COUNT } from '../spreadsheets/spreadsheetApi';
import type { CalendarDate } from '../time/calendarDate';
import { guardianSchema, rejectFutureBirthDate, studentDetailsSchema } from './studentSchemas';

export const rosterEntrySchema = studentDetailsSchema.extend({
  rowNumber: z.int32().min(1),
  guardians: z.array(guardianSchema).max(4),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** A class or section that the school lacks is created. */
const placedEntrySchema = rosterEntrySchema.extend({
  className: schoolRecordNameSchema,
  sectionName: schoolRecordNameSchema,
});
export type PlacedRosterEntry = z.infer<typeof placedEntrySchema>;

export interface RosterImportInput {
  joinedOn: CalendarDate;
  entries: PlacedRosterEntry[];
}

export const rosterImportOptionsSchema = z.object({ joinedOn: calendarDateSchema });

export function createRosterImportSchema(today: CalendarDate): z.ZodType<RosterImportInput> {
  return rosterImportOptionsSchema.extend({
    entries: z
      .array(rejectFutureBirthDate(placedEntrySchema, today))
      .min(1)
      .max(MAX_SPREADSHEET_ROW_COUNT),
  });
}
