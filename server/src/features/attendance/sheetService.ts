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
import { getStoredSheet, upsertAttendance, type StoredSheet } from './sheetQueries';

/** Opens a transaction only when a job must commit with the records. */
async function storeSave(pool: Pool, key: RegisterKey, save: AttendanceSave): Promise<StoredSheet> {
  const absentIds = save.entries
    .filter(entry => entry.status === 'absent')
    .map(entry => entry.studentId);
  if (absentIds.length === 0) {
    await upsertAttendance(pool, key, save);
    return getStoredSheet(pool, key);
  }
  return runInTransaction(pool, async client => {
    await upsertAttendance(client, key, save);
    await enqueueJob(client, sendAbsenceMessagesJob, { studentIds: absentIds, date: key.date });
    // After the commit, this read would compete with the job.
    return getStoredSheet(client, key);
  });
}

export async function saveAttendance(
  pool: Pool,
  key: RegisterKey,
  save: AttendanceSave,
  today: CalendarDate,
): Promise<AttendanceSaveResult> {
  if (key.date > today) {
    throw new ConflictError('ATTENDANCE_DATE_IN_FUTURE', { date: key.date, today });
  }
  const sheet = await storeSave(pool, key, save);
  if (sheet.holidayName !== null) {
    // upsertAttendance has stored nothing.
    throw new ConflictError('ATTENDANCE_ON_HOLIDAY', { holidayName: sheet.holidayName });
  }
  return {
    sheet: { ...sheet, canRecord: true },
    conflicts: listAttendanceConflicts(save.entries, sheet.rows),
  };
}
