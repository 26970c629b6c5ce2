-- Every ends_at in this file is exclusive: 10:00 to 10:10 does not overlap 10:10 to 10:20.

-- Times that a teacher offers. A slot is free while no interview of that teacher overlaps it.
CREATE TABLE interview_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  teacher_id uuid NOT NULL,
  teacher_role text NOT NULL DEFAULT 'teacher' CHECK (teacher_role = 'teacher'),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  location text NOT NULL DEFAULT '',
  UNIQUE (organization_id, teacher_id, starts_at, ends_at),
  CONSTRAINT interview_slots_do_not_overlap
    EXCLUDE USING gist (teacher_id WITH =, tstzrange(starts_at, ends_at) WITH &&),
  FOREIGN KEY (organization_id, teacher_id, teacher_role)
    REFERENCES memberships (organization_id, user_id, role) ON DELETE CASCADE
);

CREATE TABLE interviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  teacher_id uuid REFERENCES users ON DELETE SET NULL,
  student_id uuid NOT NULL,
  -- The parent who booked or confirmed.
  parent_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL CHECK (status IN ('proposed', 'confirmed', 'done', 'cancelled')),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  location text NOT NULL DEFAULT '',
  note text NOT NULL DEFAULT '',
  next_reminder_at timestamptz,
  CONSTRAINT teacher_interviews_do_not_overlap
    EXCLUDE USING gist (teacher_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status <> 'cancelled'),
  CONSTRAINT parent_interviews_do_not_overlap
    EXCLUDE USING gist (parent_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status <> 'cancelled'),
  FOREIGN KEY (organization_id, student_id) REFERENCES students (organization_id, id)
);
CREATE INDEX ON interviews (teacher_id, starts_at, id);
CREATE INDEX ON interviews (student_id, starts_at);
CREATE INDEX ON interviews (parent_id);
CREATE INDEX ON interviews (organization_id);
CREATE INDEX ON interviews (next_reminder_at) WHERE next_reminder_at IS NOT NULL;
