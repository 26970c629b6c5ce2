CREATE TYPE timerange AS RANGE (subtype = time);

-- A weekly lesson. end_time is exclusive, so one slot may start as another ends.
CREATE TABLE schedule_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  term_id uuid NOT NULL,
  section_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  teacher_id uuid,
  teacher_role text NOT NULL DEFAULT 'teacher' CHECK (teacher_role = 'teacher'),
  weekday smallint NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  start_time time NOT NULL,
  end_time time NOT NULL CHECK (end_time > start_time),
  FOREIGN KEY (organization_id, term_id) REFERENCES terms (organization_id, id),
  FOREIGN KEY (organization_id, section_id) REFERENCES sections (organization_id, id),
  FOREIGN KEY (organization_id, subject_id) REFERENCES subjects (organization_id, id),
  FOREIGN KEY (organization_id, teacher_id, teacher_role)
    REFERENCES memberships (organization_id, user_id, role) ON DELETE SET NULL (teacher_id),
  CONSTRAINT section_slots_do_not_overlap EXCLUDE USING gist (
    term_id WITH =, section_id WITH =, weekday WITH =, timerange(start_time, end_time) WITH &&
  ),
  CONSTRAINT teacher_slots_do_not_overlap EXCLUDE USING gist (
    term_id WITH =, teacher_id WITH =, weekday WITH =, timerange(start_time, end_time) WITH &&
  )
);
CREATE INDEX ON schedule_slots (organization_id, term_id);
