-- The row exists once an admin has saved the settings.
CREATE TABLE school_settings (
  organization_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  teaching_weekdays smallint[] NOT NULL CHECK (teaching_weekdays <@ '{1,2,3,4,5,6,7}')
);

-- Every start_date and end_date in this file is inclusive.
CREATE TABLE terms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  UNIQUE (organization_id, id),
  CONSTRAINT terms_do_not_overlap
    EXCLUDE USING gist (organization_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);

CREATE TABLE holidays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date)
);
CREATE INDEX ON holidays (organization_id, end_date);

CREATE TABLE programs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  is_accepting_applications boolean NOT NULL DEFAULT true,
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (organization_id, id)
);

CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  program_id uuid,
  name text NOT NULL,
  -- Applies to each section of the class.
  capacity integer NOT NULL CHECK (capacity > 0),
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, program_id) REFERENCES programs (organization_id, id)
);
CREATE UNIQUE INDEX ON classes (organization_id, lower(name)) WHERE NOT is_archived;

-- The constant teacher_role columns let a foreign key require a teacher's membership of the school.
CREATE TABLE sections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  class_id uuid NOT NULL,
  name text NOT NULL,
  class_teacher_id uuid,
  teacher_role text NOT NULL DEFAULT 'teacher' CHECK (teacher_role = 'teacher'),
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, class_id) REFERENCES classes (organization_id, id),
  FOREIGN KEY (organization_id, class_teacher_id, teacher_role)
    REFERENCES memberships (organization_id, user_id, role) ON DELETE SET NULL (class_teacher_id)
);
CREATE UNIQUE INDEX ON sections (class_id, lower(name)) WHERE NOT is_archived;

CREATE TABLE subjects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  class_id uuid NOT NULL,
  name text NOT NULL,
  teacher_id uuid,
  teacher_role text NOT NULL DEFAULT 'teacher' CHECK (teacher_role = 'teacher'),
  syllabus text NOT NULL DEFAULT '',
  author text NOT NULL DEFAULT '',
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, class_id) REFERENCES classes (organization_id, id),
  FOREIGN KEY (organization_id, teacher_id, teacher_role)
    REFERENCES memberships (organization_id, user_id, role) ON DELETE SET NULL (teacher_id)
);
CREATE INDEX ON subjects (class_id);
CREATE UNIQUE INDEX ON subjects (class_id, lower(name)) WHERE NOT is_archived;

CREATE TABLE delegations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  absent_teacher_id uuid NOT NULL,
  substitute_id uuid NOT NULL CHECK (substitute_id <> absent_teacher_id),
  teacher_role text NOT NULL DEFAULT 'teacher' CHECK (teacher_role = 'teacher'),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  note text NOT NULL DEFAULT '',
  FOREIGN KEY (organization_id, absent_teacher_id, teacher_role)
    REFERENCES memberships (organization_id, user_id, role) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, substitute_id, teacher_role)
    REFERENCES memberships (organization_id, user_id, role) ON DELETE CASCADE
);
CREATE INDEX ON delegations (organization_id, substitute_id, end_date);
