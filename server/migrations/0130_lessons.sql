CREATE TABLE assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  section_id uuid NOT NULL,
  cycle text NOT NULL CHECK (cycle IN ('daily', 'weekly', 'monthly')),
  kind text NOT NULL CHECK (kind IN ('quran', 'standard')),
  surah smallint CHECK (surah BETWEEN 1 AND 114),
  ayah_from smallint CHECK (ayah_from >= 1),
  ayah_to smallint CHECK (ayah_to >= ayah_from),
  subject_id uuid,
  description text NOT NULL DEFAULT '',
  full_marks integer NOT NULL CHECK (full_marks > 0),
  deduct_per_mistake numeric(6, 2) NOT NULL CHECK (deduct_per_mistake >= 0),
  due_date date NOT NULL,
  CHECK (num_nonnulls(surah, ayah_from, ayah_to) = CASE kind WHEN 'quran' THEN 3 ELSE 0 END),
  CHECK ((subject_id IS NOT NULL) = (kind = 'standard')),
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, section_id) REFERENCES sections (organization_id, id),
  FOREIGN KEY (organization_id, subject_id) REFERENCES subjects (organization_id, id)
);
CREATE INDEX ON assignments (section_id, due_date, id);
CREATE INDEX ON assignments (organization_id, due_date, id);

-- A student who has not been heard has no row.
CREATE TABLE assignment_results (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  assignment_id uuid NOT NULL,
  student_id uuid NOT NULL,
  mistake_count integer NOT NULL CHECK (mistake_count >= 0),
  -- calculateAssignmentScore of mistake_count. Saving the assignment recalculates it.
  score numeric(6, 2) NOT NULL CHECK (score >= 0),
  behaviour text NOT NULL CHECK (behaviour IN ('excellent', 'good', 'fair', 'poor')),
  note text NOT NULL DEFAULT '',
  -- The student's own passage, which replaces the assignment's.
  surah smallint CHECK (surah BETWEEN 1 AND 114),
  ayah_from smallint CHECK (ayah_from >= 1),
  ayah_to smallint CHECK (ayah_to >= ayah_from),
  marked_at timestamptz NOT NULL,
  CHECK (num_nonnulls(surah, ayah_from, ayah_to) IN (0, 3)),
  PRIMARY KEY (assignment_id, student_id),
  FOREIGN KEY (organization_id, assignment_id)
    REFERENCES assignments (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, student_id) REFERENCES students (organization_id, id)
);
CREATE INDEX ON assignment_results (student_id);
CREATE INDEX ON assignment_results (organization_id);

CREATE TABLE recognitions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  student_id uuid NOT NULL,
  title text NOT NULL,
  -- In the teacher's words, such as "December" or "Autumn term".
  period text NOT NULL,
  note text NOT NULL DEFAULT '',
  awarded_at timestamptz NOT NULL,
  FOREIGN KEY (organization_id, student_id) REFERENCES students (organization_id, id)
);
CREATE INDEX ON recognitions (organization_id, awarded_at, id);
CREATE INDEX ON recognitions (student_id);
