CREATE TABLE verdicts (
  student_id uuid PRIMARY KEY,
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  decision_note text NOT NULL DEFAULT '',
  -- When the current text was written.
  submitted_at timestamptz NOT NULL,
  FOREIGN KEY (organization_id, student_id) REFERENCES students (organization_id, id)
);
CREATE INDEX ON verdicts (organization_id, status, submitted_at, student_id);
CREATE INDEX ON verdicts (author_id);
