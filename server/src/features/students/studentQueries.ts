import {
  normalizeSearchText,
  type CalendarDate,
  type StudentDetails,
  type StudentProfile,
  type StudentSummary,
} from '@riwaq/core';
import { executeStatement, queryRow, queryRows, type Database } from '../../database/queries';
import { GUARDIAN_COLUMNS } from './guardianQueries';
import { ENROLMENTS_COLUMN, STUDENT_SUMMARY_COLUMNS, STUDENT_SUMMARY_TABLES } from './studentSql';

interface NewStudent extends StudentDetails {
  id: string;
  sectionId: string;
}

export function listStudentsById(
  database: Database,
  organizationId: string,
  studentIds: string[],
): Promise<StudentSummary[]> {
  return queryRows(
    database,
    `SELECT ${STUDENT_SUMMARY_COLUMNS} FROM ${STUDENT_SUMMARY_TABLES}
     WHERE students.organization_id = $1 AND students.id = ANY($2)`,
    [organizationId, studentIds],
  );
}

export function getStudentProfile(database: Database, studentId: string): Promise<StudentProfile> {
  return queryRow(
    database,
    `SELECT ${STUDENT_SUMMARY_COLUMNS},
       emergency_phone AS "emergencyPhone", medical_note AS "medicalNote",
       to_json(ARRAY(
         SELECT guardian FROM (
           SELECT ${GUARDIAN_COLUMNS}, relation
           FROM student_guardians JOIN guardians ON guardians.id = guardian_id
           WHERE student_id = $1
         ) AS guardian
         ORDER BY guardian.name
       )) AS guardians,
       ${ENROLMENTS_COLUMN}
     FROM ${STUDENT_SUMMARY_TABLES}
     WHERE students.id = $1`,
    [studentId],
  );
}

/** Inserts each student together with their first enrolment. */
export async function insertEnrolledStudents(
  database: Database,
  organizationId: string,
  students: NewStudent[],
  joinedOn: CalendarDate,
): Promise<void> {
  const rows = students.map(student => ({
    ...student,
    searchName: normalizeSearchText(student.name),
  }));
  await executeStatement(
    database,
    `WITH inserted_students AS (
       INSERT INTO students (organization_id, id, section_id, name, search_name, date_of_birth,
                             emergency_phone, medical_note)
       SELECT $1, * FROM json_to_recordset($2) AS input (
         id uuid, "sectionId" uuid, name text, "searchName" text, "dateOfBirth" date,
         "emergencyPhone" text, "medicalNote" text
       )
       RETURNING id, section_id
     )
     INSERT INTO enrolments (organization_id, student_id, section_id, joined_on)
     SELECT $1, id, section_id, $3 FROM inserted_students`,
    [organizationId, JSON.stringify(rows), joinedOn],
  );
}

/** Returns whether the student exists. */
export async function updateStudentDetails(
  database: Database,
  organizationId: string,
  studentId: string,
  { name, dateOfBirth, emergencyPhone, medicalNote }: StudentDetails,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE students
     SET name = $3, search_name = $4, date_of_birth = $5, emergency_phone = $6, medical_note = $7
     WHERE organization_id = $1 AND id = $2`,
    [
      organizationId,
      studentId,
      name,
      normalizeSearchText(name),
      dateOfBirth,
      emergencyPhone,
      medicalNote,
    ],
  );
  return rowCount > 0;
}

export async function deleteStudent(
  database: Database,
  organizationId: string,
  studentId: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM students WHERE organization_id = $1 AND id = $2', [
    organizationId,
    studentId,
  ]);
}
