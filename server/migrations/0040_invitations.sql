-- An invitation with an email goes from open to accepted. One without is a shareable code, which
-- stays redeemed until an admin confirms the user. The code alone therefore grants nothing.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('mosque_admin', 'school_admin', 'teacher', 'parent', 'student')),
  email text CHECK (email = lower(email)),
  code text NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'redeemed', 'accepted', 'revoked')),
  inviter_id uuid REFERENCES users ON DELETE SET NULL,
  redeemer_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (organization_id, id),
  CHECK (status IN ('open', 'revoked') OR redeemer_id IS NOT NULL)
);
CREATE INDEX ON invitations (inviter_id);
CREATE INDEX ON invitations (redeemer_id);
