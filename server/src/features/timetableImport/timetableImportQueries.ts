import type { PrayerDayChanges, TimetableImportInput, TimetableImportStatus } from '@riwaq/core';
import { executeStatement, queryRow, type Database } from '../../database/queries';

export interface ImportKey {
  organizationId: string;
  importId: string;
}

export function getImportStatus(
  database: Database,
  organizationId: string,
): Promise<TimetableImportStatus> {
  return queryRow(
    database,
    `SELECT to_json(ARRAY(SELECT date FROM prayer_days WHERE organization_id = $1 ORDER BY date))
              AS "enteredDates",
            (
              SELECT json_build_object(
                'id', id, 'fileName', file_name, 'publishedAt', published_at,
                'dayCount', count(*), 'startDate', min(date), 'endDate', max(date)
              )
              FROM (
                SELECT * FROM timetable_imports WHERE organization_id = $1
                ORDER BY sequence_number DESC LIMIT 1
              ) AS latest_import
              JOIN timetable_import_days ON import_id = id
              GROUP BY id, file_name, published_at
            ) AS "latestImport"`,
    [organizationId],
  );
}

export async function hasImport(
  database: Database,
  { organizationId, importId }: ImportKey,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    database,
    'SELECT EXISTS (SELECT FROM timetable_imports WHERE organization_id = $1 AND id = $2)',
    [organizationId, importId],
  );
  return exists;
}

/** Records the rows that `days` will replace, so it must run before they are written. */
export async function insertImport(
  database: Database,
  { organizationId, importId }: ImportKey,
  { fileName, days }: TimetableImportInput,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `WITH new_import AS (
       INSERT INTO timetable_imports (organization_id, id, file_name, published_at)
       VALUES ($1, $2, $3, $4)
     )
     INSERT INTO timetable_import_days (import_id, date, imported_day, previous_day)
     SELECT $2, (day ->> 'date')::date, day, (
       SELECT entered_day FROM prayer_days
       WHERE organization_id = $1 AND date = (day ->> 'date')::date
     )
     FROM json_array_elements($5) AS day`,
    [organizationId, importId, fileName, now, JSON.stringify(days)],
  );
}

/** Omits the dates that have been changed since the import. */
export function getUndoChanges(
  database: Database,
  { organizationId, importId }: ImportKey,
): Promise<PrayerDayChanges> {
  return queryRow(
    database,
    `SELECT coalesce(json_agg(previous_day) FILTER (WHERE previous_day IS NOT NULL), '[]')
              AS "enteredDays",
            coalesce(json_agg(date) FILTER (WHERE previous_day IS NULL), '[]') AS "calculatedDates"
     FROM timetable_imports
     JOIN timetable_import_days ON import_id = id
     JOIN prayer_days USING (organization_id, date)
     WHERE organization_id = $1 AND id = $2 AND entered_day::jsonb = imported_day::jsonb`,
    [organizationId, importId],
  );
}

export async function deleteImport(
  database: Database,
  { organizationId, importId }: ImportKey,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM timetable_imports WHERE organization_id = $1 AND id = $2',
    [organizationId, importId],
  );
}

export async function deleteOldImports(
  database: Database,
  organizationId: string,
  retainedCount: number,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM timetable_imports WHERE id IN (
       SELECT id FROM timetable_imports WHERE organization_id = $1
       ORDER BY sequence_number DESC OFFSET $2
     )`,
    [organizationId, retainedCount],
  );
}
