-- Everything that a user can publish.
CREATE VIEW posts (type, id, author_id, text) AS
  SELECT 'idea', id, author_id, text FROM ideas
  UNION ALL
  SELECT 'carpool_listing', id, owner_id, concat_ws(E'\n', origin, nullif(note, ''))
  FROM carpool_listings
  UNION ALL
  SELECT 'carpool_offer', id, author_id, note FROM carpool_offers;

-- A row outlives its post, so a deleted post still counts towards the rate limit and a replayed
-- write cannot create it again.
CREATE TABLE post_log (
  post_type text NOT NULL,
  post_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (post_type, post_id)
);
CREATE INDEX ON post_log (author_id, created_at);

CREATE TABLE post_reports (
  post_type text NOT NULL CHECK (post_type IN ('idea', 'carpool_listing', 'carpool_offer')),
  post_id uuid NOT NULL,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'abuse', 'unsafe', 'other')),
  note text NOT NULL DEFAULT '',
  -- The text when it was reported, which the author may edit afterwards.
  reported_text text NOT NULL,
  is_dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- These three foreign keys delete a report with its post.
  idea_id uuid REFERENCES ideas ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE post_type WHEN 'idea' THEN post_id END) STORED,
  listing_id uuid REFERENCES carpool_listings ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE post_type WHEN 'carpool_listing' THEN post_id END) STORED,
  offer_id uuid REFERENCES carpool_offers ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE post_type WHEN 'carpool_offer' THEN post_id END) STORED,
  PRIMARY KEY (post_type, post_id, reporter_id)
);
CREATE INDEX ON post_reports (reporter_id);
CREATE INDEX ON post_reports (idea_id);
CREATE INDEX ON post_reports (listing_id);
CREATE INDEX ON post_reports (offer_id);

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id, blocker_id);

-- A block hides each user's posts from the other.
CREATE VIEW hidden_authors (viewer_id, author_id) AS
  SELECT blocker_id, blocked_id FROM user_blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM user_blocks;
