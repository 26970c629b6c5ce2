import type {
  Invitation,
  InvitationInput,
  InvitationStatus,
  ReceivedInvitation,
  Role,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';

export interface NewInvitation extends InvitationInput {
  id: string;
}

export interface InvitationRecord extends ReceivedInvitation {
  email: string | null;
  code: string;
  inviterId: string | null;
  redeemerId: string | null;
  expiresAt: string;
}

type InvitationSortKey = [status: string, expiresAt: string, id: string];

interface InvitationBatch {
  organizationId: string;
  inviterId: string;
  createdAt: Date;
  expiresAt: Date;
  invitations: (NewInvitation & { code: string })[];
}

export const INVITATION_COLUMNS = `
  id, role, status, email, CASE WHEN email IS NULL THEN code END AS code, expires_at AS "expiresAt",
  (SELECT json_build_object('name', name, 'email', users.email)
   FROM users WHERE users.id = redeemer_id) AS redeemer,
  ARRAY(SELECT name FROM invitation_students JOIN students ON students.id = student_id
        WHERE invitation_id = invitations.id ORDER BY name) AS "studentNames"`;

const RECEIVED_COLUMNS = `
  id, role, status, organization_id AS "organizationId", email IS NULL AS "needsConfirmation",
  (SELECT name FROM organizations WHERE organizations.id = organization_id) AS "organizationName",
  (SELECT name FROM users WHERE users.id = inviter_id) AS "inviterName"`;

const RECORD_COLUMNS = `
  ${RECEIVED_COLUMNS}, email, code, inviter_id AS "inviterId", redeemer_id AS "redeemerId",
  expires_at AS "expiresAt"`;

/** Skips ids that exist, and returns the ids that it inserted. */
export async function insertInvitations(
  database: Database,
  batch: InvitationBatch,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `INSERT INTO invitations
       (id, role, email, code, organization_id, inviter_id, created_at, expires_at)
     SELECT id, role, email, code, $1, $2, $3, $4
     FROM json_to_recordset($5) AS input (id uuid, role text, email text, code text)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [
      batch.organizationId,
      batch.inviterId,
      batch.createdAt,
      batch.expiresAt,
      JSON.stringify(batch.invitations),
    ],
  );
  return rows.map(row => row.id);
}

export async function countInvitations(
  database: Database,
  organizationId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    'SELECT count(*) FROM invitations WHERE organization_id = $1',
    [organizationId],
  );
  return count;
}

export function findInvitation(
  database: Database,
  organizationId: string,
  invitationId: string,
): Promise<Invitation | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${INVITATION_COLUMNS} FROM invitations WHERE organization_id = $1 AND id = $2`,
    [organizationId, invitationId],
  );
}

/** Redeemed invitations first, then open ones, each newest first. */
export function listOutstandingInvitations(
  database: Database,
  organizationId: string,
  after: InvitationSortKey | undefined,
): Promise<Invitation[]> {
  const [status, expiresAt, id] = after ?? [];
  return queryRows(
    database,
    `SELECT ${INVITATION_COLUMNS}
     FROM invitations
     WHERE organization_id = $1 AND status IN ('redeemed', 'open')
       AND ($2::text IS NULL OR (status, expires_at, id) < ($2, $3, $4))
     ORDER BY status DESC, expires_at DESC, id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, status, expiresAt, id],
  );
}

export function listRedeemedInvitations(
  database: Database,
  redeemerId: string,
): Promise<ReceivedInvitation[]> {
  return queryRows(
    database,
    `SELECT ${RECEIVED_COLUMNS} FROM invitations
     WHERE redeemer_id = $1 AND status = 'redeemed'
     ORDER BY created_at DESC`,
    [redeemerId],
  );
}

export function findInvitationRecord(
  database: Database,
  invitationId: string,
): Promise<InvitationRecord | undefined> {
  return queryOptionalRow(database, `SELECT ${RECORD_COLUMNS} FROM invitations WHERE id = $1`, [
    invitationId,
  ]);
}

export function lockInvitation(
  database: Database,
  organizationId: string,
  invitationId: string,
): Promise<InvitationRecord | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${RECORD_COLUMNS} FROM invitations WHERE organization_id = $1 AND id = $2 FOR UPDATE`,
    [organizationId, invitationId],
  );
}

export function lockInvitationByCode(
  database: Database,
  code: string,
): Promise<InvitationRecord | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${RECORD_COLUMNS} FROM invitations WHERE code = $1 FOR UPDATE`,
    [code],
  );
}

export async function updateInvitationStatus(
  database: Database,
  invitationId: string,
  status: InvitationStatus,
  redeemerId: string | null,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE invitations SET status = $2, redeemer_id = $3 WHERE id = $1',
    [invitationId, status, redeemerId],
  );
}

/** Revokes the other open team invitations with the email and role of the open `invitationId`. */
export async function revokeReplacedInvitations(
  database: Database,
  organizationId: string,
  invitationId: string,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE invitations SET status = 'revoked'
     WHERE organization_id = $1 AND id <> $2 AND status = 'open'
       AND (email, role) = (
         SELECT email, role FROM invitations
         WHERE organization_id = $1 AND id = $2 AND status = 'open'
       )
       AND NOT EXISTS (SELECT FROM invitation_students WHERE invitation_id = invitations.id)`,
    [organizationId, invitationId],
  );
}

export async function revokeAdminInvitationsByInviter(
  database: Database,
  organizationId: string,
  inviterId: string,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE invitations SET status = 'revoked'
     WHERE organization_id = $1 AND inviter_id = $2 AND status = 'open'
       AND role IN ('mosque_admin', 'school_admin')`,
    [organizationId, inviterId],
  );
}

/** With `studentId`, revokes only the invitations that would link the user to that student. */
export async function revokeInvitationsToUser(
  database: Database,
  organizationId: string,
  { userId, role, studentId }: { userId: string; role: Role; studentId?: string },
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE invitations SET status = 'revoked'
     WHERE organization_id = $1 AND role = $3 AND status IN ('open', 'redeemed')
       AND (redeemer_id = $2 OR email = (SELECT email FROM users WHERE id = $2))
       AND ($4::uuid IS NULL OR id IN (
         SELECT invitation_id FROM invitation_students WHERE student_id = $4
       ))`,
    [organizationId, userId, role, studentId],
  );
}
