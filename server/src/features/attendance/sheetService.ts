import {
  listAttendanceConflicts,
  type AttendanceSave,
  type AttendanceSaveResult,
  type RegisterKey,
} from '@riwaq/core';
import { runInTransaction } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { sendAbsenceMessages } from './sendAbsenceMessages';
import { getStoredSheet, upsertAttendance } from './sheetQueries';

export async function saveAttendance(
  { pool, clock }: ServerContext,
  access: OrganizationAccess,
  key: RegisterKey,
  save: AttendanceSave,
): Promise<AttendanceSaveResult> {
  if (key.date > access.today) {
    throw new ConflictError('ATTENDANCE_DATE_IN_FUTURE', { date: key.date, today: access.today });
  }
  return runInTransaction(pool, async client => {
    await upsertAttendance(client, key, save);
    const sheet = await getStoredSheet(client, key);
    if (sheet.holidayName !== null) {
      // Throwing rolls the upsert back.
      throw new ConflictError('ATTENDANCE_ON_HOLIDAY', { holidayName: sheet.holidayName });
    }
    const submittedIds = new Set(save.entries.map(entry => entry.studentId));
    const absentStudents = sheet.rows.filter(
      row => submittedIds.has(row.id) && row.record?.status === 'absent',
    );
    await sendAbsenceMessages(client, access, { date: key.date, absentStudents }, clock.getNow());
    return {
      sheet: { ...sheet, canRecord: true },
      conflicts: listAttendanceConflicts(save.entries, sheet.rows),
    };
  });
}
