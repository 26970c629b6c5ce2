CREATE TABLE messages (
  id uuid PRIMARY KEY,
  -- NULL for a message about something between people, such as a carpool.
  organization_id uuid REFERENCES organizations ON DELETE CASCADE,
  -- NULL for an automatic message.
  author_id uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL CHECK (type IN (
    'announcement', 'event', 'carpool', 'absence', 'fee', 'application', 'verdict', 'interview',
    'recognition'
  )),
  -- A MessageAudience for a broadcast, and NULL for a personal message to named users.
  audience text CHECK (audience IS NULL OR organization_id IS NOT NULL),
  audience_name text,
  -- Each holds a MessageText per language.
  texts jsonb NOT NULL,
  push_texts jsonb,
  link_path text,
  channels text[] NOT NULL CHECK (channels <@ '{email,push}'),
  deduplication_key text UNIQUE,
  sent_at timestamptz NOT NULL,
  -- NULL until the receipts have been written.
  recipient_count integer,
  emailed_count integer NOT NULL DEFAULT 0,
  failed_email_count integer NOT NULL DEFAULT 0,
  pushed_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON messages (organization_id, sent_at, id) WHERE audience IS NOT NULL;
CREATE INDEX ON messages (sent_at) WHERE recipient_count IS NULL;
CREATE INDEX ON messages (author_id) WHERE author_id IS NOT NULL;

CREATE TABLE message_receipts (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A copy of messages.sent_at, so that one index orders an inbox.
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX ON message_receipts (user_id, sent_at, message_id);
CREATE INDEX ON message_receipts (user_id, sent_at, message_id) WHERE read_at IS NULL;
CREATE INDEX ON message_receipts (message_id) WHERE read_at IS NOT NULL;

-- The emails and pushes still to be sent. A row is deleted when its outcome is counted.
CREATE TABLE pending_deliveries (
  message_id uuid NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'push')),
  user_id uuid NOT NULL,
  is_broadcast boolean NOT NULL,
  due_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (message_id, user_id, channel),
  FOREIGN KEY (message_id, user_id) REFERENCES message_receipts ON DELETE CASCADE
);
CREATE INDEX ON pending_deliveries (channel, is_broadcast, due_at);

-- Applies to broadcasts only. Both channels are enabled where there is no row.
CREATE TABLE notification_preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('email', 'push')),
  is_enabled boolean NOT NULL,
  PRIMARY KEY (user_id, organization_id, channel)
);
CREATE INDEX ON notification_preferences (organization_id);

-- Signing out deletes the session, and with it the device's token.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);
