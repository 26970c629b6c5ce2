import type {
  NamedDateRangeInput,
  ProgramInput,
  PublicProgram,
  SchoolRecordKey,
  SchoolSettings,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';

/** Undefined when the id belongs to another school or to an archived record. */
export type UpsertResult = Promise<{ id: string } | undefined>;

export async function upsertSchoolSettings(
  database: Database,
  organizationId: string,
  settings: SchoolSettings,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO school_settings (organization_id, currency, teaching_weekdays) VALUES ($1, $2, $3)
     ON CONFLICT (organization_id) DO UPDATE SET currency = $2, teaching_weekdays = $3`,
    [organizationId, settings.currency, settings.teachingWeekdays],
  );
}

export function upsertNamedDateRange(
  database: Database,
  tableName: 'terms' | 'holidays',
  { organizationId, id }: SchoolRecordKey,
  { name, startDate, endDate }: NamedDateRangeInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO ${tableName} (organization_id, id, name, start_date, end_date)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET name = $3, start_date = $4, end_date = $5
     WHERE ${tableName}.organization_id = $1
     RETURNING id`,
    [organizationId, id, name, startDate, endDate],
  );
}

export async function deleteNamedDateRange(
  database: Database,
  tableName: 'terms' | 'holidays',
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM ${tableName} WHERE organization_id = $1 AND id = $2`,
    [organizationId, id],
  );
}

export function upsertProgram(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  program: ProgramInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO programs (organization_id, id, name, description, is_accepting_applications)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET name = $3, description = $4, is_accepting_applications = $5
     WHERE programs.organization_id = $1 AND NOT programs.is_archived
     RETURNING id`,
    [organizationId, id, program.name, program.description, program.isAcceptingApplications],
  );
}

export async function archiveProgram(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(
    database,
    `WITH detached_classes AS (
       UPDATE classes SET program_id = NULL WHERE organization_id = $1 AND program_id = $2
     )
     UPDATE programs SET is_archived = true WHERE organization_id = $1 AND id = $2`,
    [organizationId, id],
  );
}

export function listPublicPrograms(
  database: Database,
  organizationId: string,
): Promise<PublicProgram[]> {
  return queryRows(
    database,
    `SELECT id, name, description, is_accepting_applications AS "isAcceptingApplications",
            ARRAY(
              SELECT DISTINCT subjects.name FROM classes JOIN subjects ON class_id = classes.id
              WHERE classes.organization_id = $1 AND program_id = programs.id
                AND NOT subjects.is_archived
              ORDER BY subjects.name
            ) AS "subjectNames"
     FROM programs
     WHERE organization_id = $1 AND NOT is_archived
     ORDER BY name`,
    [organizationId],
  );
}
