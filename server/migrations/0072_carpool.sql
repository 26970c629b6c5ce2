-- The remaining seats are seat_count minus those of the accepted offers. They are never stored, so
-- a deleted offer or account returns its seats.
CREATE TABLE carpool_listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  event_id uuid,
  direction text NOT NULL CHECK (direction IN ('offer', 'request')),
  seat_count smallint NOT NULL CHECK (seat_count > 0),
  departs_at timestamptz NOT NULL,
  origin text NOT NULL,
  note text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  is_closed boolean NOT NULL DEFAULT false,
  FOREIGN KEY (organization_id, event_id)
    REFERENCES events (organization_id, id) ON DELETE SET NULL (event_id)
);
CREATE INDEX ON carpool_listings (organization_id, departs_at, id);
CREATE INDEX ON carpool_listings (event_id);
CREATE INDEX ON carpool_listings (owner_id);

-- A reply to a listing of either direction.
CREATE TABLE carpool_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES carpool_listings ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seat_count smallint NOT NULL DEFAULT 1 CHECK (seat_count > 0),
  note text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'rejected', 'withdrawn')),
  created_at timestamptz NOT NULL,
  UNIQUE (listing_id, author_id)
);
CREATE INDEX ON carpool_offers (author_id);
