import type { CalendarDate, InterviewSlot } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { AgendaAccess } from './interviewAuthorization';
import { INTERVIEW_TIME_COLUMNS, type InterviewPeriod } from './interviewPeriod';

/** $1 is the organization, $2 the teachers and $3 the current time. */
const UPCOMING_SLOTS_SQL = `
  SELECT slots.id, teacher_id AS "teacherId", users.name AS "teacherName", slots.location,
         ${INTERVIEW_TIME_COLUMNS},
         NOT EXISTS (
           SELECT FROM interviews
           WHERE interviews.teacher_id = slots.teacher_id AND interviews.status <> 'cancelled'
             AND tstzrange(interviews.starts_at, interviews.ends_at)
                 && tstzrange(slots.starts_at, slots.ends_at)
         ) AS "isFree"
  FROM interview_slots AS slots
  JOIN organizations ON organizations.id = slots.organization_id
  JOIN users ON users.id = teacher_id
  WHERE slots.organization_id = $1 AND teacher_id = ANY($2) AND starts_at > $3`;

export function listUpcomingSlots(
  database: Database,
  organizationId: string,
  teacherIds: string[],
  now: Date,
): Promise<InterviewSlot[]> {
  return queryRows(database, `${UPCOMING_SLOTS_SQL} ORDER BY starts_at, users.name`, [
    organizationId,
    teacherIds,
    now,
  ]);
}

export function findUpcomingSlot(
  database: Database,
  organizationId: string,
  teacherIds: string[],
  slotId: string,
  now: Date,
): Promise<InterviewSlot | undefined> {
  return queryOptionalRow(database, `${UPCOMING_SLOTS_SQL} AND slots.id = $4`, [
    organizationId,
    teacherIds,
    now,
    slotId,
  ]);
}

/** The class teacher and subject teachers of an active student; none once the student has left. */
export async function listStudentTeacherIds(
  database: Database,
  organizationId: string,
  studentId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT teachers.id
     FROM students
     JOIN sections ON sections.id = students.section_id,
     LATERAL (
       SELECT class_teacher_id AS id
       UNION
       SELECT teacher_id FROM subjects WHERE class_id = sections.class_id AND NOT is_archived
     ) AS teachers
     WHERE students.organization_id = $1 AND students.id = $2 AND students.status = 'active'
       AND teachers.id IS NOT NULL`,
    [organizationId, studentId],
  );
  return rows.map(row => row.id);
}

/** A slot that already exists takes the new `location`. */
export async function upsertSlots(
  database: Database,
  { organizationId, teacherId }: AgendaAccess,
  periods: InterviewPeriod[],
  location: string,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO interview_slots (organization_id, teacher_id, location, starts_at, ends_at)
     SELECT $1, $2, $3, * FROM unnest($4::timestamptz[], $5::timestamptz[])
     ON CONFLICT (organization_id, teacher_id, starts_at, ends_at) DO UPDATE SET location = $3`,
    [
      organizationId,
      teacherId,
      location,
      periods.map(period => period.startsAt),
      periods.map(period => period.endsAt),
    ],
  );
}

export async function deleteSlot(
  database: Database,
  { organizationId, teacherId }: AgendaAccess,
  slotId: string,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM interview_slots WHERE organization_id = $1 AND teacher_id = $2 AND id = $3',
    [organizationId, teacherId, slotId],
  );
}

export async function deleteSlotsOnDate(
  database: Database,
  { organizationId, teacherId, timeZone }: AgendaAccess,
  date: CalendarDate,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM interview_slots
     WHERE organization_id = $1 AND teacher_id = $2 AND (starts_at AT TIME ZONE $3)::date = $4`,
    [organizationId, teacherId, timeZone, date],
  );
}
