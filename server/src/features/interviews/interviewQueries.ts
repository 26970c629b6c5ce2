import type { Interview, InterviewStatus } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';
import { STUDENT_SUMMARY_TABLES } from '../students/studentSql';
import { INTERVIEW_TIME_COLUMNS, type InterviewPeriod } from './interviewPeriod';

export interface InterviewRecord extends InterviewPeriod {
  id: string;
  organizationId: string;
  teacherId: string | null;
  studentId: string;
  parentId: string | null;
  status: InterviewStatus;
  location: string;
  note: string;
}

type TeacherKey = Pick<Interview, 'organizationId' | 'teacherId'>;

const MAX_AGENDA_INTERVIEW_COUNT = 500;
const MAX_STUDENT_INTERVIEW_COUNT = 50;

export const INTERVIEWS_SQL = `
  SELECT interviews.id, interviews.organization_id AS "organizationId", interviews.status,
         teachers.id AS "teacherId", teachers.name AS "teacherName", parents.name AS "parentName",
         students.id AS "studentId", students.name AS "studentName",
         classes.name AS "className", sections.name AS "sectionName",
         interviews.location, note, ${INTERVIEW_TIME_COLUMNS}
  FROM ${STUDENT_SUMMARY_TABLES}
  JOIN interviews ON interviews.student_id = students.id
  JOIN organizations ON organizations.id = interviews.organization_id
  LEFT JOIN users AS teachers ON teachers.id = teacher_id
  LEFT JOIN users AS parents ON parents.id = parent_id`;

const TEACHER_INTERVIEWS_SQL = `${INTERVIEWS_SQL} WHERE interviews.organization_id = $1 AND teacher_id = $2`;

/** A confirmed interview stays on the agenda until it is marked done. $3 is the current time. */
const IS_ON_AGENDA_SQL = `
  (interviews.status = 'confirmed' OR (interviews.status = 'proposed' AND ends_at > $3))`;

export function findInterview(
  database: Database,
  organizationId: string,
  interviewId: string,
): Promise<Interview | undefined> {
  return queryOptionalRow(
    database,
    `${INTERVIEWS_SQL} WHERE interviews.organization_id = $1 AND interviews.id = $2`,
    [organizationId, interviewId],
  );
}

export async function listAgendaInterviews(
  database: Database,
  { organizationId, teacherId }: TeacherKey,
  now: Date,
): Promise<Interview[]> {
  const latestInterviews = await queryRows<Interview>(
    database,
    `${TEACHER_INTERVIEWS_SQL} AND ${IS_ON_AGENDA_SQL}
     ORDER BY starts_at DESC LIMIT ${MAX_AGENDA_INTERVIEW_COUNT}`,
    [organizationId, teacherId, now],
  );
  return latestInterviews.reverse();
}

export function listInterviewHistory(
  database: Database,
  { organizationId, teacherId }: TeacherKey,
  afterSortKey: TimeSortKey,
  now: Date,
): Promise<Interview[]> {
  return queryRows(
    database,
    `${TEACHER_INTERVIEWS_SQL} AND NOT ${IS_ON_AGENDA_SQL}
       AND ($4::timestamptz IS NULL OR (starts_at, interviews.id) < ($4, $5))
     ORDER BY starts_at DESC, interviews.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, teacherId, now, ...afterSortKey],
  );
}

export async function listStudentInterviews(
  database: Database,
  studentId: string,
): Promise<Interview[]> {
  const latestInterviews = await queryRows<Interview>(
    database,
    `${INTERVIEWS_SQL} WHERE student_id = $1
     ORDER BY starts_at DESC LIMIT ${MAX_STUDENT_INTERVIEW_COUNT}`,
    [studentId],
  );
  return latestInterviews.reverse();
}

/** In every school, as the teacher or as the parent who booked or confirmed. */
export function listUpcomingInterviewsByUser(
  database: Database,
  userId: string,
  now: Date,
): Promise<Interview[]> {
  return queryRows(
    database,
    `${INTERVIEWS_SQL}
     WHERE $1 IN (teacher_id, parent_id) AND ends_at > $2
       AND interviews.status IN ('proposed', 'confirmed')`,
    [userId, now],
  );
}

export function listUpcomingInterviewsByStudents(
  database: Database,
  organizationId: string,
  studentIds: string[],
  now: Date,
): Promise<Interview[]> {
  return queryRows(
    database,
    `${INTERVIEWS_SQL}
     WHERE interviews.organization_id = $1 AND student_id = ANY($2) AND ends_at > $3
       AND interviews.status IN ('proposed', 'confirmed')`,
    [organizationId, studentIds, now],
  );
}

/** Undefined when `id` belongs to an interview of another teacher or student. */
export function upsertInterview(
  database: Database,
  record: InterviewRecord,
  nextReminderAt: Date | undefined,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO interviews (id, organization_id, teacher_id, student_id, parent_id, status,
                             starts_at, ends_at, location, note, next_reminder_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE
     SET parent_id = $5, status = $6, starts_at = $7, ends_at = $8, location = $9, note = $10,
         next_reminder_at = $11
     WHERE interviews.teacher_id = $3 AND interviews.student_id = $4
     RETURNING id`,
    [
      record.id,
      record.organizationId,
      record.teacherId,
      record.studentId,
      record.parentId,
      record.status,
      record.startsAt,
      record.endsAt,
      record.location,
      record.note,
      nextReminderAt,
    ],
  );
}

export async function updateInterviewDetails(
  database: Database,
  interviewId: string,
  { location, note }: Pick<Interview, 'location' | 'note'>,
): Promise<void> {
  await executeStatement(database, 'UPDATE interviews SET location = $2, note = $3 WHERE id = $1', [
    interviewId,
    location,
    note,
  ]);
}

export async function updateInterviewStatus(
  database: Database,
  interviewId: string,
  status: InterviewStatus,
): Promise<void> {
  await executeStatement(database, 'UPDATE interviews SET status = $2 WHERE id = $1', [
    interviewId,
    status,
  ]);
}
