-- What operators review: the registration of a new organization, or a claim on an unclaimed one.
CREATE TABLE listing_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('registration', 'claim')),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  applicant_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  applicant_title text NOT NULL,
  evidence text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  rejection_reason text NOT NULL DEFAULT '',
  submitted_at timestamptz(3) NOT NULL,
  UNIQUE (organization_id, applicant_id)
);
CREATE UNIQUE INDEX ON listing_requests (organization_id) WHERE kind = 'registration';
CREATE INDEX ON listing_requests (applicant_id);
CREATE INDEX ON listing_requests (kind, submitted_at, id) WHERE status = 'pending';

-- Operators browse the few organizations that are hidden or have admins, among many imported ones.
CREATE INDEX ON organizations (name, id) WHERE is_claimed OR listing_status <> 'listed';
