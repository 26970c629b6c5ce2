-- An exam applies to every subject of every class, each marked out of max_marks.
CREATE TABLE exams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  term_id uuid NOT NULL,
  name text NOT NULL,
  -- Students sit the exam in the section that they are enrolled in on this date.
  date date NOT NULL,
  max_marks integer NOT NULL CHECK (max_marks > 0),
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, term_id) REFERENCES terms (organization_id, id)
);

-- A blank mark has no row.
CREATE TABLE marks (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  exam_id uuid NOT NULL,
  student_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  -- The section in which the student sat the exam.
  section_id uuid NOT NULL,
  score numeric(6, 2) NOT NULL CHECK (score >= 0),
  PRIMARY KEY (student_id, exam_id, subject_id),
  FOREIGN KEY (organization_id, exam_id) REFERENCES exams (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, student_id) REFERENCES students (organization_id, id),
  FOREIGN KEY (organization_id, subject_id) REFERENCES subjects (organization_id, id),
  FOREIGN KEY (organization_id, section_id) REFERENCES sections (organization_id, id)
);
CREATE INDEX ON marks (exam_id, section_id, subject_id);
CREATE INDEX ON marks (organization_id, section_id);

-- A school without rows uses DEFAULT_GRADES.
CREATE TABLE grades (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  letter text NOT NULL,
  min_pct numeric(4, 1) NOT NULL CHECK (min_pct BETWEEN 0 AND 100),
  PRIMARY KEY (organization_id, letter),
  UNIQUE (organization_id, min_pct)
);
