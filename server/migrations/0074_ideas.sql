CREATE TABLE ideas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'planned', 'done')),
  vote_count integer NOT NULL DEFAULT 0 CHECK (vote_count >= 0),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON ideas (status, vote_count, created_at, id);
CREATE INDEX ON ideas (author_id);

CREATE TABLE idea_votes (
  idea_id uuid NOT NULL REFERENCES ideas ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (idea_id, user_id)
);
CREATE INDEX ON idea_votes (user_id, idea_id);

-- A trigger also sees the votes that an account deletion removes by cascade.
CREATE FUNCTION update_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE ideas SET vote_count = vote_count + 1 WHERE id = NEW.idea_id;
  ELSE
    UPDATE ideas SET vote_count = vote_count - 1 WHERE id = OLD.idea_id;
  END IF;
  RETURN NULL;
END;
$$;
CREATE TRIGGER update_vote_count AFTER INSERT OR DELETE ON idea_votes
  FOR EACH ROW EXECUTE FUNCTION update_vote_count();
