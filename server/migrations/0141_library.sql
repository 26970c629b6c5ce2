CREATE TABLE library_categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  UNIQUE (organization_id, id)
);
CREATE UNIQUE INDEX ON library_categories (organization_id, lower(name));

CREATE TABLE library_locations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  UNIQUE (organization_id, id)
);
CREATE UNIQUE INDEX ON library_locations (organization_id, lower(name));

CREATE TABLE library_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  title text NOT NULL,
  author text NOT NULL DEFAULT '',
  -- normalizeSearchText of the title and the author, which is also the sort key.
  search_text text NOT NULL,
  category_id uuid,
  location_id uuid,
  -- The copies acquired and not lost, and the open loans. Both are set by updateCopyCounts.
  copy_count integer NOT NULL DEFAULT 0,
  loaned_count integer NOT NULL DEFAULT 0,
  is_archived boolean NOT NULL DEFAULT false,
  CONSTRAINT library_loans_within_copies CHECK (loaned_count <= copy_count),
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, category_id)
    REFERENCES library_categories (organization_id, id) ON DELETE SET NULL (category_id),
  FOREIGN KEY (organization_id, location_id)
    REFERENCES library_locations (organization_id, id) ON DELETE SET NULL (location_id)
);
CREATE INDEX ON library_items (organization_id, search_text, id) WHERE NOT is_archived;

CREATE TABLE library_acquisitions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  item_id uuid NOT NULL,
  acquired_on date NOT NULL,
  copy_count integer NOT NULL CHECK (copy_count > 0),
  source text NOT NULL CHECK (source IN ('purchase', 'donation')),
  supplier text NOT NULL DEFAULT '',
  -- For all the copies, in minor units of the school's currency.
  cost bigint CHECK (cost > 0),
  FOREIGN KEY (organization_id, item_id) REFERENCES library_items (organization_id, id)
);
CREATE INDEX ON library_acquisitions (item_id);
CREATE INDEX ON library_acquisitions (organization_id, acquired_on, id);

-- A loan is overdue while closed_on IS NULL and due_date is before the school's current date.
CREATE TABLE library_loans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  item_id uuid NOT NULL,
  student_id uuid NOT NULL,
  lent_on date NOT NULL,
  due_date date NOT NULL CHECK (due_date >= lent_on),
  renewal_count integer NOT NULL DEFAULT 0,
  closed_on date,
  outcome text CHECK (outcome IN ('returned', 'lost')),
  CHECK ((closed_on IS NULL) = (outcome IS NULL)),
  FOREIGN KEY (organization_id, item_id) REFERENCES library_items (organization_id, id),
  FOREIGN KEY (organization_id, student_id) REFERENCES students (organization_id, id)
);
CREATE UNIQUE INDEX library_loans_one_open_per_student
  ON library_loans (item_id, student_id) WHERE closed_on IS NULL;
CREATE INDEX ON library_loans (item_id);
CREATE INDEX ON library_loans (organization_id, student_id);
CREATE INDEX ON library_loans (organization_id, due_date, id) WHERE closed_on IS NULL;
