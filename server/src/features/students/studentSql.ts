export const STUDENT_SUMMARY_TABLES = `
  students
  JOIN sections ON sections.id = students.section_id
  JOIN classes ON classes.id = sections.class_id`;

/** A StudentSummary, selected from STUDENT_SUMMARY_TABLES. */
export const STUDENT_SUMMARY_COLUMNS = `
  students.id, students.name, students.status, students.date_of_birth AS "dateOfBirth",
  classes.id AS "classId", classes.name AS "className",
  sections.id AS "sectionId", sections.name AS "sectionName"`;
