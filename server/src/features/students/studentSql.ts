export const STUDENT_SUMMARY_TABLES = `
  students
  JOIN sections ON sections.id = students.section_id
  JOIN classes ON classes.id = sections.class_id`;

/** A StudentSummary, selected from STUDENT_SUMMARY_TABLES. */
export const STUDENT_SUMMARY_COLUMNS = `
  students.id, students.name, students.status, students.date_of_birth AS "dateOfBirth",
  classes.id AS "classId", classes.name AS "className",
  sections.id AS "sectionId", sections.name AS "sectionName"`;

/** The Enrolment list of a row of `students`, oldest first. */
export const ENROLMENTS_COLUMN = `
  to_json(ARRAY(
    SELECT json_build_object('className', classes.name, 'sectionName', sections.name,
                             'joinedOn', joined_on, 'leftOn', left_on, 'leaveReason', leave_reason)
    FROM enrolments
    JOIN sections ON sections.id = enrolments.section_id
    JOIN classes ON classes.id = sections.class_id
    WHERE student_id = students.id
    ORDER BY enrolments.id
  )) AS enrolments`;
