CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('mosque', 'school')),
  name text NOT NULL,
  slug text NOT NULL UNIQUE,
  listing_status text NOT NULL CHECK (listing_status IN ('pending', 'listed', 'unlisted')),
  is_claimed boolean NOT NULL,
  open_street_map_id text UNIQUE,
  about text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  website text NOT NULL DEFAULT '',
  youtube_channel_id text,
  mixlr_username text,
  latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  -- The JSON columns hold the same-named fields of PrayerTimetable, which are always read whole.
  calculation jsonb NOT NULL,
  hijri_offset_days smallint NOT NULL DEFAULT 0 CHECK (hijri_offset_days BETWEEN -2 AND 2),
  iqamah_rules jsonb NOT NULL DEFAULT '[]',
  jumuah_schedules jsonb NOT NULL DEFAULT '[]',
  special_prayers jsonb NOT NULL DEFAULT '[]',
  timetable_updated_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE prayer_days (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  date date NOT NULL,
  -- An EnteredPrayerDay. json, unlike jsonb, is returned without being serialized again.
  entered_day json NOT NULL CHECK (entered_day ->> 'date' = to_char(date, 'YYYY-MM-DD')),
  PRIMARY KEY (organization_id, date)
);

CREATE TABLE memberships (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('mosque_admin', 'school_admin', 'teacher', 'parent', 'student')),
  PRIMARY KEY (organization_id, user_id, role)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, organization_id)
);
CREATE INDEX ON follows (organization_id, user_id);

-- The home mosque is always followed: unfollowing it clears home_mosque_id.
ALTER TABLE users ADD FOREIGN KEY (id, home_mosque_id)
  REFERENCES follows (user_id, organization_id) ON DELETE SET NULL (home_mosque_id);

-- JPEG data. A row never changes, so its URL can be cached forever.
CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  full_data bytea NOT NULL,
  thumbnail_data bytea NOT NULL,
  UNIQUE (organization_id, id)
);

CREATE TABLE staff_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name text NOT NULL,
  title text NOT NULL,
  biography text NOT NULL DEFAULT '',
  image_id uuid,
  sort_index integer NOT NULL,
  FOREIGN KEY (organization_id, image_id)
    REFERENCES images (organization_id, id) ON DELETE SET NULL (image_id)
);
CREATE INDEX ON staff_members (organization_id);

CREATE TABLE facilities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  kind text NOT NULL,
  name text NOT NULL DEFAULT '',
  sort_index integer NOT NULL,
  UNIQUE (organization_id, kind, name)
);

CREATE TABLE gallery_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  image_id uuid NOT NULL,
  caption text NOT NULL DEFAULT '',
  sort_index integer NOT NULL,
  FOREIGN KEY (organization_id, image_id) REFERENCES images (organization_id, id) ON DELETE CASCADE
);
CREATE INDEX ON gallery_items (organization_id);
