/** The user's own student record and those of their children. */
const LINKED_STUDENTS = `(
  SELECT id AS student_id, name AS student FROM students
  WHERE id IN (SELECT student_id FROM student_links WHERE user_id = $1)
) linked_students`;

/** For records that a parent may read but a student may not. */
const CHILDREN = `(
  SELECT student_id, name AS student FROM student_links JOIN students ON students.id = student_id
  WHERE user_id = $1 AND role = 'parent'
) children`;

/**
 * The records of the students linked to user $1, keyed by table name. Fields that only staff may
 * read, such as the medical note, are omitted.
 */
export const STUDENT_EXPORT_SQL = {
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
  // A guardian row has no user id, so the user's own is found by its verified email.
  guardians: `
    SELECT student, relation, name, phone, email
    FROM student_guardians JOIN ${CHILDREN} USING (student_id)
    JOIN guardians ON guardians.id = guardian_id
    WHERE email = (SELECT email FROM users WHERE id = $1 AND is_email_verified)`,
  marks: `
    SELECT student, exams.name AS exam, date, subjects.name AS subject, score, max_marks
    FROM marks JOIN ${LINKED_STUDENTS} USING (student_id)
    JOIN exams ON exams.id = exam_id
    JOIN subjects ON subjects.id = subject_id
    ORDER BY student, date`,
  assignment_results: `
    SELECT student, due_date, kind, description, results.surah, results.ayah_from, results.ayah_to,
      mistake_count, score, full_marks, behaviour, note
    FROM assignment_results results JOIN ${LINKED_STUDENTS} USING (student_id)
    JOIN assignments ON assignments.id = assignment_id
    ORDER BY student, due_date`,
  recognitions: `
    SELECT student, title, period, note FROM recognitions JOIN ${LINKED_STUDENTS} USING (student_id)`,
  library_loans: `
    SELECT student, title, lent_on, due_date, closed_on, outcome
    FROM library_loans JOIN ${LINKED_STUDENTS} USING (student_id)
    JOIN library_items ON library_items.id = item_id`,
  fee_charges: `
    SELECT student, fees.name AS fee, due_date, fee_charges.amount AS amount_in_minor_units,
      balance AS balance_in_minor_units, waived_on, is_cancelled
    FROM fee_charges JOIN ${CHILDREN} USING (student_id) JOIN fees ON fees.id = fee_id
    ORDER BY student, due_date`,
  fee_payments: `
    SELECT student, receipt_number, fee_payments.amount AS amount_in_minor_units, method, paid_on,
      reversed_on
    FROM fee_charges JOIN ${CHILDREN} USING (student_id)
    JOIN fee_payments ON charge_id = fee_charges.id
    ORDER BY student, paid_on`,
};
