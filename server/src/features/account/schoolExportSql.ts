/** What user $1 has done or been assigned in schools, keyed by table name. */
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
  interview_slots: 'SELECT starts_at, ends_at, location FROM interview_slots WHERE teacher_id = $1',
  interviews: `
    SELECT starts_at, ends_at, location, status FROM interviews WHERE $1 IN (teacher_id, parent_id)`,
  verdicts: 'SELECT text, status, decision_note, submitted_at FROM verdicts WHERE author_id = $1',
};
