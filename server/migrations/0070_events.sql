-- One row per occurrence. The occurrences of a weekly event share a series_id.
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  series_id uuid,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  venue text NOT NULL DEFAULT '',
  -- While false, latitude and longitude are a copy of the organization's.
  is_off_site boolean NOT NULL DEFAULT false,
  latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  unit_vector cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(latitude, longitude)) STORED,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  is_cancelled boolean NOT NULL DEFAULT false,
  UNIQUE (organization_id, id)
);
CREATE INDEX ON events (organization_id, ends_at);
CREATE INDEX ON events USING gist (unit_vector, starts_at, ends_at) WHERE NOT is_cancelled;
CREATE INDEX ON events (series_id) WHERE series_id IS NOT NULL;

CREATE FUNCTION copy_position_to_events() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events SET latitude = NEW.latitude, longitude = NEW.longitude
  WHERE organization_id = NEW.id AND NOT is_off_site;
  RETURN NULL;
END;
$$;
CREATE TRIGGER copy_position_to_events AFTER UPDATE OF latitude, longitude ON organizations
  FOR EACH ROW EXECUTE FUNCTION copy_position_to_events();

CREATE TABLE event_marks (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('interested', 'bookmark')),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (event_id, kind, user_id)
);
CREATE INDEX ON event_marks (user_id, kind, event_id);
