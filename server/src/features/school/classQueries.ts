import type {
  SchoolClassInput,
  SchoolRecordKey,
  SectionInput,
  SectionName,
  SectionOccupancy,
  SubjectInput,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { UpsertResult } from './setupQueries';

export type OccupiedSection = SectionName & SectionOccupancy;

const OCCUPANCY_SQL = `
  SELECT classes.name AS "className", sections.name AS "sectionName", capacity,
         (SELECT count(*) FROM students WHERE section_id = sections.id AND status = 'active')
           AS "studentCount"
  FROM sections JOIN classes ON classes.id = class_id
  WHERE sections.organization_id = $1 AND NOT sections.is_archived`;

export function findOpenSection(
  database: Database,
  organizationId: string,
  sectionId: string,
): Promise<OccupiedSection | undefined> {
  return queryOptionalRow(database, `${OCCUPANCY_SQL} AND sections.id = $2`, [
    organizationId,
    sectionId,
  ]);
}

export function listOpenSectionsByClass(
  database: Database,
  organizationId: string,
  classId: string,
): Promise<OccupiedSection[]> {
  return queryRows(database, `${OCCUPANCY_SQL} AND class_id = $2`, [organizationId, classId]);
}

export function upsertClass(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { name, programId, capacity }: SchoolClassInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO classes (organization_id, id, name, program_id, capacity)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET name = $3, program_id = $4, capacity = $5
     WHERE classes.organization_id = $1 AND NOT classes.is_archived
     RETURNING id`,
    [organizationId, id, name, programId, capacity],
  );
}

/** A section never changes class. */
export function upsertSection(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { classId, name, classTeacherId }: SectionInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO sections (organization_id, id, class_id, name, class_teacher_id)
     SELECT $1, $2, $3, $4, $5 FROM classes WHERE id = $3 AND NOT is_archived
     ON CONFLICT (id) DO UPDATE SET name = $4, class_teacher_id = $5
     WHERE sections.organization_id = $1 AND sections.class_id = $3 AND NOT sections.is_archived
     RETURNING id`,
    [organizationId, id, classId, name, classTeacherId],
  );
}

/** A subject never changes class. */
export function upsertSubject(
  database: Database,
  { organizationId, id }: SchoolRecordKey,
  { classId, name, teacherId, syllabus, author }: SubjectInput,
): UpsertResult {
  return queryOptionalRow(
    database,
    `INSERT INTO subjects (organization_id, id, class_id, name, teacher_id, syllabus, author)
     SELECT $1, $2, $3, $4, $5, $6, $7 FROM classes WHERE id = $3 AND NOT is_archived
     ON CONFLICT (id) DO UPDATE SET name = $4, teacher_id = $5, syllabus = $6, author = $7
     WHERE subjects.organization_id = $1 AND subjects.class_id = $3 AND NOT subjects.is_archived
     RETURNING id`,
    [organizationId, id, classId, name, teacherId, syllabus, author],
  );
}

export async function archiveRecord(
  database: Database,
  tableName: 'classes' | 'sections' | 'subjects',
  { organizationId, id }: SchoolRecordKey,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE ${tableName} SET is_archived = true WHERE organization_id = $1 AND id = $2`,
    [organizationId, id],
  );
}

export async function archiveSectionsAndSubjects(
  database: Database,
  organizationId: string,
  classId: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH archived_sections AS (
       UPDATE sections SET is_archived = true WHERE organization_id = $1 AND class_id = $2
     )
     UPDATE subjects SET is_archived = true WHERE organization_id = $1 AND class_id = $2`,
    [organizationId, classId],
  );
}

/** Deletes their timetable slots, and ends the rights that an archived subject gave its teacher. */
export async function detachArchivedRecords(
  database: Database,
  organizationId: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH deleted_slots AS (
       DELETE FROM schedule_slots USING sections, subjects
       WHERE schedule_slots.organization_id = $1 AND sections.id = section_id
         AND subjects.id = subject_id AND (sections.is_archived OR subjects.is_archived)
     )
     UPDATE subjects SET teacher_id = NULL WHERE organization_id = $1 AND is_archived`,
    [organizationId],
  );
}
