import {
  listAttendanceConflicts,
  type AttendanceSave,
  type AttendanceSaveResult,
  type CalendarDate,
  type RegisterKey,
} from '@riwaq/core';
import type { Pool } from 'pg';
import { runInTransaction } from '../../database/queries';
import { ConflictError } from '../../http/httpErrors';
import { enqueueJob } from '../../jobs/jobQueue';
import { sendAbsenceMessagesJob } from './absenceJobs';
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
  return runInTransaction(pool, async client => {
    await upsertAttendance(client, key, save);
    const sheet = await getStoredSheet(client, key);
    if (sheet.holidayName !== null) {
      // Throwing rolls the upsert back.
      throw new ConflictError('ATTENDANCE_ON_HOLIDAY', { holidayName: sheet.holidayName });
    }
    const absentIds = save.entries
      .filter(entry => entry.status === 'absent')
      .map(entry => entry.studentId);
    if (absentIds.length > 0) {
      await enqueueJob(client, sendAbsenceMessagesJob, { studentIds: absentIds, date: key.date });
    }
    return {
      sheet: { ...sheet, canRecord: true },
      conflicts: listAttendanceConflicts(save.entries, sheet.rows),
    };
  });
}
