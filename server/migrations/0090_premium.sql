-- What a store last reported. The primary key gives a purchase exactly one account.
CREATE TABLE premium_subscriptions (
  store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
  -- The App Store's original transaction id, or Google Play's purchase token.
  reference text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  will_renew boolean NOT NULL,
  -- NULL once the store can no longer renew it.
  next_check_at timestamptz,
  PRIMARY KEY (store, reference)
);
CREATE INDEX ON premium_subscriptions (user_id);
CREATE INDEX ON premium_subscriptions (next_check_at);

-- A trigger also sees the previous owner of a subscription that is replaced or changes account.
CREATE FUNCTION update_premium_until() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users
  SET premium_until = (SELECT max(expires_at) FROM premium_subscriptions WHERE user_id = users.id)
  WHERE id IN (OLD.user_id, NEW.user_id);
  RETURN NULL;
END;
$$;
CREATE TRIGGER update_premium_until
  AFTER INSERT OR DELETE OR UPDATE OF user_id, expires_at ON premium_subscriptions
  FOR EACH ROW EXECUTE FUNCTION update_premium_until();
