import {
  listAttendanceConflicts,
  type AttendanceSave,
  type AttendanceSaveResult,
  type CalendarDate,
  type RegisterKey,
} from '@riwaq/core';
import type { Pool } from 'pg';
import { ConflictError } from '../../http/httpErrors';
import { getStoredSheet, upsertAttendance } from './sheetQueries';

export async function saveAttendance(
  pool: Pool,
  key: RegisterKey,
  save: AttendanceSave,
  today: CalendarDate,
): Promise<AttendanceSaveResult> {
  if (key.date > today) {
    throw new ConflictError('ATTENDANCE_DATE_IN_FUTURE', { date: key.date, today });
  }
  await upsertAttendance(pool, key, save);
  const sheet = await getStoredSheet(pool, key);
  if (sheet.holidayName !== null) {
    // upsertAttendance has stored nothing.
    throw new ConflictError('ATTENDANCE_ON_HOLIDAY', { holidayName: sheet.holidayName });
  }
  return {
    sheet: { ...sheet, canRecord: true },
    conflicts: listAttendanceConflicts(save.entries, sheet.rows),
  };
}
