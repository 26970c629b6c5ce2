import type { Interview } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { executeStatement, queryRows, type Database } from '../../database/queries';
import { INTERVIEWS_SQL } from './interviewQueries';

/** Skips the rows that a concurrent job has locked. */
export function lockInterviewsWithDueReminder(client: PoolClient, now: Date): Promise<Interview[]> {
  return queryRows(
    client,
    `${INTERVIEWS_SQL} WHERE next_reminder_at <= $1 FOR UPDATE OF interviews SKIP LOCKED`,
    [now],
  );
}

export async function updateNextReminders(
  database: Database,
  reminders: { id: string; nextReminderAt: Date | undefined }[],
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE interviews SET next_reminder_at = "nextReminderAt"
     FROM json_to_recordset($1) AS reminders (id uuid, "nextReminderAt" timestamptz)
     WHERE interviews.id = reminders.id`,
    [JSON.stringify(reminders)],
  );
}
