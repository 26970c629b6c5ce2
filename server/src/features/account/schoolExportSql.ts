/** The user's own student record and those of their children. */
const LINKED_STUDENTS = `(
  SELECT id AS student_id, name AS student FROM students
  WHERE id IN (SELECT student_id FROM student_links WHERE user_id = $1)
) linked_students`;

/** What schools hold about user $1 as an applicant, teacher, student or parent, by table name. */
export const SCHOOL_EXPORT_SQL = {
  applications: `
    SELECT programs.name AS program, student_name, date_of_birth, relation, phone, note, status,
      decision_note, submitted_at
    FROM applications JOIN programs ON programs.id = program_id WHERE applicant_id = $1`,
  sections: `
    SELECT classes.name AS class, sections.name
    FROM sections JOIN classes ON classes.id = class_id WHERE class_teacher_id = $1`,
  subjects: `
    SELECT classes.name AS class, subjects.name
    FROM subjects JOIN classes ON classes.id = class_id WHERE teacher_id = $1`,
  schedule_slots: `
    SELECT terms.name AS term, subjects.name AS subject, weekday, start_time, end_time
    FROM schedule_slots JOIN terms ON terms.id = term_id JOIN subjects ON subjects.id = subject_id
    WHERE schedule_slots.teacher_id = $1`,
  delegations: `
    SELECT start_date, end_date, substitute_id = $1 AS is_substitute
    FROM delegations WHERE $1 IN (absent_teacher_id, substitute_id)`,
  student_links: `
    SELECT organizations.name AS school, students.name AS student, date_of_birth, status, role
    FROM student_links
    JOIN students ON students.id = student_id
    JOIN organizations ON organizations.id = students.organization_id
    WHERE user_id = $1`,
  enrolments: `
    SELECT student, classes.name AS class, sections.name AS section, joined_on, left_on, leave_reason
    FROM enrolments JOIN ${LINKED_STUDENTS} USING (student_id)
    JOIN sections ON sections.id = section_id
    JOIN classes ON classes.id = class_id
    ORDER BY student, joined_on`,
  attendance: `
    SELECT student, date, subjects.name AS subject, status
    FROM attendance JOIN ${LINKED_STUDENTS} USING (student_id)
    LEFT JOIN subjects ON subjects.id = subject_id
    ORDER BY student, date`,
};
