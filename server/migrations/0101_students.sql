CREATE TABLE students (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  -- The section of the latest enrolment. Only an active student takes a seat in it.
  section_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'alumni', 'withdrawn')),
  name text NOT NULL,
  -- normalizeSearchText(name), which is also the sort key.
  search_name text NOT NULL,
  date_of_birth date,
  emergency_phone text NOT NULL DEFAULT '',
  medical_note text NOT NULL DEFAULT '',
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, section_id) REFERENCES sections (organization_id, id)
);
CREATE INDEX ON students (organization_id, status, search_name, id);
CREATE INDEX ON students (section_id) WHERE status = 'active';

-- A student is in the section on a date when `period @> date`.
CREATE TABLE enrolments (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  student_id uuid NOT NULL,
  section_id uuid NOT NULL,
  joined_on date NOT NULL,
  -- Exclusive: after a move it equals the next enrolment's joined_on.
  left_on date CHECK (left_on >= joined_on),
  leave_reason text CHECK (leave_reason IN ('moved', 'withdrawn', 'graduated')),
  period daterange NOT NULL GENERATED ALWAYS AS (daterange(joined_on, left_on)) STORED,
  CHECK ((left_on IS NULL) = (leave_reason IS NULL)),
  -- On the period column, this index would be scanned across all schools for `period @> date`.
  EXCLUDE USING gist (student_id WITH =, daterange(joined_on, left_on) WITH &&),
  FOREIGN KEY (organization_id, student_id)
    REFERENCES students (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, section_id) REFERENCES sections (organization_id, id)
);
CREATE INDEX ON enrolments (section_id);
CREATE INDEX ON enrolments (organization_id, student_id);

-- Contact details only. Access to a student's records comes from student_links.
CREATE TABLE guardians (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  phone text NOT NULL DEFAULT '',
  email text NOT NULL DEFAULT '',
  UNIQUE (organization_id, id)
);

CREATE TABLE student_guardians (
  organization_id uuid NOT NULL,
  student_id uuid NOT NULL,
  guardian_id uuid NOT NULL,
  relation text NOT NULL CHECK (relation IN ('mother', 'father', 'guardian')),
  PRIMARY KEY (student_id, guardian_id),
  FOREIGN KEY (organization_id, student_id)
    REFERENCES students (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, guardian_id)
    REFERENCES guardians (organization_id, id) ON DELETE CASCADE
);
CREATE INDEX ON student_guardians (guardian_id);

-- The accounts of a student and their parents. Only an invitation or an accepted application adds one.
CREATE TABLE student_links (
  organization_id uuid NOT NULL,
  student_id uuid NOT NULL,
  user_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('parent', 'student')),
  PRIMARY KEY (student_id, user_id, role),
  FOREIGN KEY (organization_id, student_id)
    REFERENCES students (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, user_id, role)
    REFERENCES memberships (organization_id, user_id, role) ON DELETE CASCADE
);
CREATE INDEX ON student_links (organization_id, user_id);

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  program_id uuid NOT NULL,
  applicant_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  student_name text NOT NULL,
  date_of_birth date NOT NULL,
  relation text NOT NULL DEFAULT 'guardian' CHECK (relation IN ('mother', 'father', 'guardian')),
  phone text NOT NULL DEFAULT '',
  note text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'accepted', 'rejected')),
  decision_note text NOT NULL DEFAULT '',
  student_id uuid,
  submitted_at timestamptz NOT NULL,
  FOREIGN KEY (organization_id, program_id) REFERENCES programs (organization_id, id),
  FOREIGN KEY (organization_id, student_id)
    REFERENCES students (organization_id, id) ON DELETE SET NULL (student_id)
);
CREATE INDEX ON applications (organization_id, status, submitted_at, id);
CREATE INDEX ON applications (applicant_id);
CREATE INDEX ON applications (student_id);
CREATE UNIQUE INDEX applications_one_submitted_per_child
  ON applications (applicant_id, program_id, lower(student_name), date_of_birth)
  WHERE status = 'submitted';
