import type { SchoolSection, SchoolSettings, SchoolStructure, Term } from '@riwaq/core';
import { queryOptionalRow, queryRow, type Database } from '../../database/queries';

interface StoredStructure extends Omit<SchoolStructure, 'sections' | 'archivedSections'> {
  sections: Omit<SchoolSection, 'rights'>[];
  archivedSections: Omit<SchoolSection, 'rights'>[];
}

const SETTINGS_SQL = `
  SELECT coalesce(currency, 'GBP') AS currency,
         coalesce(teaching_weekdays, '{1,2,3,4,5,6,7}') AS "teachingWeekdays",
         currency IS NOT NULL AS "hasSavedSettings"
  FROM organizations LEFT JOIN school_settings ON organization_id = id
  WHERE id = $1`;

const SECTIONS_SQL = `
  SELECT json_build_object(
    'id', sections.id, 'classId', class_id, 'className', classes.name, 'sectionName', sections.name,
    'classTeacherId', class_teacher_id, 'capacity', capacity,
    'studentCount', (SELECT count(*) FROM students WHERE section_id = sections.id AND status = 'active')
  )
  FROM sections JOIN classes ON classes.id = class_id
  WHERE sections.organization_id = $1`;

const NAMED_RANGE_JSON = `
  json_build_object('id', id, 'name', name, 'startDate', start_date, 'endDate', end_date)`;

/** Returns the defaults until an admin has saved the settings. */
export function getSchoolSettings(
  database: Database,
  organizationId: string,
): Promise<SchoolSettings> {
  return queryRow(database, SETTINGS_SQL, [organizationId]);
}

export function findTermById(
  database: Database,
  organizationId: string,
  termId: string,
): Promise<Term | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, name, start_date AS "startDate", end_date AS "endDate"
     FROM terms WHERE organization_id = $1 AND id = $2`,
    [organizationId, termId],
  );
}

export function getStoredStructure(
  database: Database,
  organizationId: string,
): Promise<StoredStructure> {
  return queryRow(
    database,
    `SELECT settings.*,
       EXISTS (SELECT FROM students WHERE organization_id = $1) AS "hasStudentRecords",
       to_json(ARRAY(
         SELECT ${NAMED_RANGE_JSON} FROM terms WHERE organization_id = $1 ORDER BY start_date
       )) AS terms,
       to_json(ARRAY(
         SELECT ${NAMED_RANGE_JSON} FROM holidays WHERE organization_id = $1 ORDER BY start_date
       )) AS holidays,
       to_json(ARRAY(
         SELECT json_build_object('id', id, 'name', name, 'description', description,
                                  'isAcceptingApplications', is_accepting_applications)
         FROM programs WHERE organization_id = $1 AND NOT is_archived ORDER BY name
       )) AS programs,
       to_json(ARRAY(
         SELECT json_build_object('id', id, 'name', name, 'programId', program_id, 'capacity', capacity)
         FROM classes WHERE organization_id = $1 AND NOT is_archived ORDER BY name
       )) AS classes,
       to_json(ARRAY(
         ${SECTIONS_SQL} AND NOT sections.is_archived ORDER BY classes.name, sections.name
       )) AS sections,
       to_json(ARRAY(
         ${SECTIONS_SQL} AND sections.is_archived
           AND EXISTS (SELECT FROM enrolments WHERE section_id = sections.id)
         ORDER BY classes.name, sections.name
       )) AS "archivedSections",
       to_json(ARRAY(
         SELECT json_build_object('id', id, 'classId', class_id, 'name', name, 'teacherId', teacher_id,
                                  'syllabus', syllabus, 'author', author)
         FROM subjects WHERE organization_id = $1 AND NOT is_archived ORDER BY name
       )) AS subjects,
       to_json(ARRAY(
         SELECT json_build_object('id', id, 'name', name)
         FROM memberships JOIN users ON users.id = user_id
         WHERE organization_id = $1 AND role = 'teacher' ORDER BY name
       )) AS teachers
     FROM (${SETTINGS_SQL}) AS settings`,
    [organizationId],
  );
}
