import type {
  Application,
  ApplicationDecision,
  ApplicationInput,
  ApplicationStatus,
  ReceivedApplication,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';

export interface ApplicationKey {
  organizationId: string;
  applicationId: string;
  applicantId: string;
}

const MAX_OWN_APPLICATION_COUNT = 100;

const APPLICATION_TABLES = `
  applications
  JOIN organizations ON organizations.id = applications.organization_id
  JOIN programs ON programs.id = program_id`;

const APPLICATION_COLUMNS = `
  applications.id, organizations.id AS "organizationId", organizations.name AS "organizationName",
  program_id AS "programId", programs.name AS "programName", student_name AS "studentName",
  date_of_birth AS "dateOfBirth", relation, applications.phone, note, applications.status,
  decision_note AS "decisionNote", submitted_at AS "submittedAt"`;

const RECEIVED_APPLICATIONS_SQL = `
  SELECT ${APPLICATION_COLUMNS}, student_id AS "studentId", applicant_id AS "applicantId",
         users.name AS "applicantName", users.email AS "applicantEmail",
         lower(student_name) IN (SELECT lower(name) FROM students WHERE organization_id = $1)
           AS "hasNamesake"
  FROM ${APPLICATION_TABLES} JOIN users ON users.id = applicant_id
  WHERE applications.organization_id = $1`;

export function findApplication(
  database: Database,
  organizationId: string,
  applicationId: string,
): Promise<ReceivedApplication | undefined> {
  return queryOptionalRow(database, `${RECEIVED_APPLICATIONS_SQL} AND applications.id = $2`, [
    organizationId,
    applicationId,
  ]);
}

/** Submitted applications come oldest first, and decided ones newest first. */
export function listApplications(
  database: Database,
  organizationId: string,
  status: ApplicationStatus,
  afterSortKey: TimeSortKey,
): Promise<ReceivedApplication[]> {
  const [comparison, direction] = status === 'submitted' ? ['>', 'ASC'] : ['<', 'DESC'];
  return queryRows(
    database,
    `${RECEIVED_APPLICATIONS_SQL} AND applications.status = $2
       AND ($3::timestamptz IS NULL OR (submitted_at, applications.id) ${comparison} ($3, $4))
     ORDER BY submitted_at ${direction}, applications.id ${direction}
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, status, ...afterSortKey],
  );
}

export async function countSubmittedApplications(
  database: Database,
  organizationId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM applications WHERE organization_id = $1 AND status = 'submitted'`,
    [organizationId],
  );
  return count;
}

export function listApplicationsByApplicant(
  database: Database,
  applicantId: string,
): Promise<Application[]> {
  return queryRows(
    database,
    `SELECT ${APPLICATION_COLUMNS} FROM ${APPLICATION_TABLES}
     WHERE applicant_id = $1
     ORDER BY submitted_at DESC
     LIMIT ${MAX_OWN_APPLICATION_COUNT}`,
    [applicantId],
  );
}

/** Undefined when the id belongs to another applicant or school. */
export function upsertApplication(
  database: Database,
  { organizationId, applicationId, applicantId }: ApplicationKey,
  { programId, studentName, dateOfBirth, relation, phone, note }: ApplicationInput,
  now: Date,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO applications (organization_id, id, applicant_id, program_id, student_name,
                               date_of_birth, relation, phone, note, submitted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE
     SET program_id = $4, student_name = $5, date_of_birth = $6, relation = $7, phone = $8, note = $9
     WHERE applications.organization_id = $1 AND applications.applicant_id = $3
     RETURNING id`,
    [
      organizationId,
      applicationId,
      applicantId,
      programId,
      studentName,
      dateOfBirth,
      relation,
      phone,
      note,
      now,
    ],
  );
}

export async function updateApplicationDecision(
  database: Database,
  applicationId: string,
  { status, note }: ApplicationDecision,
  studentId: string | null,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE applications SET status = $2, decision_note = $3, student_id = $4 WHERE id = $1',
    [applicationId, status, note, studentId],
  );
}

export async function deleteApplication(database: Database, applicationId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM applications WHERE id = $1', [applicationId]);
}
