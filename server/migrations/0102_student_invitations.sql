-- The students to whom accepting the invitation links the account.
CREATE TABLE invitation_students (
  organization_id uuid NOT NULL,
  invitation_id uuid NOT NULL,
  student_id uuid NOT NULL,
  PRIMARY KEY (invitation_id, student_id),
  FOREIGN KEY (organization_id, invitation_id)
    REFERENCES invitations (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, student_id)
    REFERENCES students (organization_id, id) ON DELETE CASCADE
);
CREATE INDEX ON invitation_students (student_id);
