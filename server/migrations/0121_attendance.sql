CREATE TABLE attendance (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  student_id uuid NOT NULL,
  -- The section whose register created the record. It does not follow the student's later moves.
  section_id uuid NOT NULL,
  -- NULL in the section's daily register.
  subject_id uuid,
  date date NOT NULL,
  status text NOT NULL CHECK (status IN ('present', 'absent', 'late', 'excused')),
  -- The version of the save that set status, then those of later saves that sent the same status.
  -- Only an edit based on one of them may change status.
  versions uuid[] NOT NULL DEFAULT ARRAY[gen_random_uuid()],
  UNIQUE NULLS NOT DISTINCT (student_id, date, subject_id),
  FOREIGN KEY (organization_id, student_id) REFERENCES students (organization_id, id),
  FOREIGN KEY (organization_id, section_id) REFERENCES sections (organization_id, id),
  FOREIGN KEY (organization_id, subject_id) REFERENCES subjects (organization_id, id)
);
CREATE INDEX ON attendance (section_id, date);
CREATE INDEX ON attendance (organization_id);
