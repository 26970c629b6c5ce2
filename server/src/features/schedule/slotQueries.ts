import type {
  CalendarDate,
  ScheduleCopyResult,
  ScheduleSlot,
  ScheduleSlotInput,
  SchoolRecordKey,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { UpsertResult } from '../school/setupQueries';

const SLOTS_SQL = `
  SELECT slots.id, term_id AS "termId", section_id AS "sectionId", classes.name AS "className",
         sections.name AS "sectionName", subject_id AS "subjectId", subjects.name AS "subjectName",
         slots.teacher_id AS "teacherId", users.name AS "teacherName", weekday,
         start_time AS "startTime", end_time AS "endTime"
  FROM schedule_slots AS slots
  JOIN sections ON sections.id = section_id
  JOIN classes ON classes.id = sections.class_id
  JOIN subjects ON subjects.id = subject_id
  LEFT JOIN users ON users.id = slots.teacher_id
  WHERE slots.organization_id = $1`;

export function listSlotsByTerms(
  database: Database,
  organizationId: string,
  termIds: string[],
): Promise<ScheduleSlot[]> {
  return queryRows(
    database,
    `${SLOTS_SQL} AND term_id = ANY($2) ORDER BY weekday, start_time, classes.name, sections.name`,
    [organizationId, termIds],
  );
}

/** Another slot of the same section or teacher at that time. The section's comes first. */
export function findOverlappingSlot(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { termId, sectionId, teacherId, weekday, startTime, endTime }: ScheduleSlotInput,
): Promise<ScheduleSlot | undefined> {
  return queryOptionalRow(
    database,
    `${SLOTS_SQL} AND slots.id <> $2 AND term_id = $3 AND (section_id = $4 OR slots.teacher_id = $5)
       AND weekday = $6 AND timerange(start_time, end_time) && timerange($7, $8)
     ORDER BY section_id <> $4, start_time
     LIMIT 1`,
    [organizationId, id, termId, sectionId, teacherId, weekday, startTime, endTime],
  );
}

/** Saves nothing unless the subject is taught in the section and neither is archived. */
export function upsertSlot(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { termId, sectionId, subjectId, teacherId, weekday, startTime, endTime }: ScheduleSlotInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO schedule_slots
       (organization_id, id, term_id, section_id, subject_id, teacher_id, weekday, start_time, end_time)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9
     FROM sections JOIN subjects USING (organization_id, class_id)
     WHERE organization_id = $1 AND sections.id = $4 AND subjects.id = $5
       AND NOT sections.is_archived AND NOT subjects.is_archived
     ON CONFLICT (id) DO UPDATE
     SET term_id = $3, section_id = $4, subject_id = $5, teacher_id = $6, weekday = $7,
         start_time = $8, end_time = $9
     WHERE schedule_slots.organization_id = $1
     RETURNING id`,
    [organizationId, id, termId, sectionId, subjectId, teacherId, weekday, startTime, endTime],
  );
}

export async function deleteSlot(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM schedule_slots WHERE organization_id = $1 AND id = $2',
    [organizationId, id],
  );
}

/** The overlap constraints skip a slot that was already copied, so a second call adds nothing. */
export function copySlots(
  database: Database,
  organizationId: string,
  sourceTermId: string,
  targetTermId: string,
): Promise<ScheduleCopyResult> {
  return queryRow(
    database,
    `WITH source_slots AS (
       SELECT * FROM schedule_slots WHERE organization_id = $1 AND term_id = $2
     ), copied_slots AS (
       INSERT INTO schedule_slots
         (organization_id, term_id, section_id, subject_id, teacher_id, weekday, start_time, end_time)
       SELECT $1, $3, section_id, subject_id, teacher_id, weekday, start_time, end_time
       FROM source_slots
       ON CONFLICT DO NOTHING
       RETURNING id
     )
     SELECT count(*) AS "copiedCount", (SELECT count(*) FROM source_slots) - count(*) AS "skippedCount"
     FROM copied_slots`,
    [organizationId, sourceTermId, targetTermId],
  );
}

/**
 * Gives `teacherId` the slots of the subject's stored teacher, from the latest term that has started:
 * between terms, that is the one that will be copied. A slot that would overlap another of
 * `teacherId` is unchanged.
 */
export async function reassignSubjectSlots(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  teacherId: string | null,
  today: CalendarDate,
): Promise<void> {
  await executeStatement(
    database,
    `WITH candidates AS (
       SELECT slots.id FROM schedule_slots AS slots
       JOIN subjects ON subjects.id = subject_id JOIN terms ON terms.id = term_id
       WHERE slots.organization_id = $1 AND subject_id = $2
         AND start_date >= ALL (
           SELECT start_date FROM terms WHERE organization_id = $1 AND start_date <= $4
         )
         AND subjects.teacher_id IS DISTINCT FROM $3
         AND slots.teacher_id IS NOT DISTINCT FROM subjects.teacher_id
     )
     UPDATE schedule_slots AS slots SET teacher_id = $3
     WHERE id IN (SELECT id FROM candidates) AND NOT EXISTS (
       SELECT FROM schedule_slots AS others
       WHERE others.term_id = slots.term_id AND others.weekday = slots.weekday
         AND timerange(others.start_time, others.end_time) && timerange(slots.start_time, slots.end_time)
         AND (others.teacher_id = $3
              OR (others.id < slots.id AND others.id IN (SELECT id FROM candidates)))
     )`,
    [organizationId, id, teacherId, today],
  );
}
