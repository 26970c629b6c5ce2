import type { RosterImportPlan, StoredRoster } from '@riwaq/core';
import { executeStatement, queryRows, type Database } from '../../database/queries';

/** The students, past and present, whose search_name is among `searchNames`. */
export function listStudentsByName(
  database: Database,
  organizationId: string,
  searchNames: string[],
): Promise<StoredRoster['students']> {
  return queryRows(
    database,
    `SELECT name, date_of_birth AS "dateOfBirth",
       to_json(ARRAY(
         SELECT json_build_object('name', name, 'phone', phone, 'email', email)
         FROM student_guardians JOIN guardians ON guardians.id = guardian_id
         WHERE student_id = students.id
       )) AS guardians,
       to_json(ARRAY(
         SELECT json_build_object('className', classes.name, 'sectionName', sections.name)
         FROM enrolments
         JOIN sections ON sections.id = enrolments.section_id
         JOIN classes ON classes.id = class_id
         WHERE enrolments.organization_id = $1 AND student_id = students.id
       )) AS sections
     FROM students
     WHERE organization_id = $1 AND search_name IN (SELECT unnest($2::text[]))`,
    [organizationId, searchNames],
  );
}

export function listGuardianContacts(
  database: Database,
  organizationId: string,
): Promise<StoredRoster['guardians']> {
  return queryRows(
    database,
    'SELECT id, name, phone, email FROM guardians WHERE organization_id = $1',
    [organizationId],
  );
}

export async function insertPlannedSections(
  database: Database,
  organizationId: string,
  { classes, summary }: RosterImportPlan,
): Promise<void> {
  await executeStatement(
    database,
    `WITH inserted_classes AS (
       INSERT INTO classes (organization_id, id, name, capacity)
       SELECT $1, * FROM json_to_recordset($2) AS input (id uuid, name text, capacity integer)
     )
     INSERT INTO sections (organization_id, id, class_id, name)
     SELECT $1, * FROM json_to_recordset($3) AS input (id uuid, "classId" uuid, "sectionName" text)`,
    [
      organizationId,
      JSON.stringify(classes),
      JSON.stringify(summary.sections.filter(section => section.isNew)),
    ],
  );
}
