import type { Invitation, LinkedAccount, StudentAccountKey } from '@riwaq/core';
import { executeStatement, queryRows, type Database } from '../../database/queries';
import { INVITATION_COLUMNS } from '../team/invitationQueries';

export function listLinkedAccounts(
  database: Database,
  organizationId: string,
  studentId: string,
): Promise<LinkedAccount[]> {
  return queryRows(
    database,
    `SELECT user_id AS "userId", name, email, role
     FROM student_links JOIN users ON users.id = user_id
     WHERE organization_id = $1 AND student_id = $2
     ORDER BY role, name`,
    [organizationId, studentId],
  );
}

export function listStudentInvitations(
  database: Database,
  organizationId: string,
  studentId: string,
): Promise<Invitation[]> {
  return queryRows(
    database,
    `SELECT ${INVITATION_COLUMNS} FROM invitations
     WHERE organization_id = $1 AND status IN ('open', 'redeemed')
       AND id IN (SELECT invitation_id FROM invitation_students WHERE student_id = $2)
     ORDER BY created_at`,
    [organizationId, studentId],
  );
}

/**
 * Each guardian address, with the active children to whom it was never given access. Access that an
 * admin removed or revoked counts as given, so that a bulk invitation cannot restore it.
 */
export function listUninvitedGuardians(
  database: Database,
  organizationId: string,
  now: Date,
): Promise<{ email: string; studentIds: string[] }[]> {
  return queryRows(
    database,
    `SELECT email, array_agg(student_id) AS "studentIds"
     FROM (
       SELECT email, student_id
       FROM guardians
       JOIN student_guardians ON guardian_id = guardians.id
       JOIN students ON students.id = student_id
       WHERE guardians.organization_id = $1 AND email <> '' AND status = 'active'
       EXCEPT
       SELECT email, student_id FROM student_links JOIN users ON users.id = user_id
       WHERE organization_id = $1
       EXCEPT
       SELECT unnest(ARRAY[invitations.email, users.email]), student_id
       FROM invitations
       JOIN invitation_students ON invitation_id = invitations.id
       LEFT JOIN users ON users.id = redeemer_id
       WHERE invitations.organization_id = $1 AND (status <> 'open' OR expires_at > $2)
       EXCEPT
       SELECT email, student_id FROM applications JOIN users ON users.id = applicant_id
       WHERE organization_id = $1 AND status = 'accepted'
     ) AS uninvited
     GROUP BY email`,
    [organizationId, now],
  );
}

export async function insertInvitationStudents(
  database: Database,
  organizationId: string,
  invitations: { id: string; studentIds: string[] }[],
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO invitation_students (organization_id, invitation_id, student_id)
     SELECT $1, id, unnest("studentIds")
     FROM json_to_recordset($2) AS input (id uuid, "studentIds" uuid[])
     ON CONFLICT DO NOTHING`,
    [organizationId, JSON.stringify(invitations)],
  );
}

/** Revokes the outstanding invitations that are for this student alone. */
export async function revokeSoleInvitations(
  database: Database,
  organizationId: string,
  studentId: string,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE invitations SET status = 'revoked'
     WHERE organization_id = $1 AND status IN ('open', 'redeemed')
       AND ARRAY(SELECT student_id FROM invitation_students WHERE invitation_id = id) = ARRAY[$2::uuid]`,
    [organizationId, studentId],
  );
}

export async function insertStudentLink(
  database: Database,
  organizationId: string,
  { studentId, userId, role }: StudentAccountKey,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO student_links (organization_id, student_id, user_id, role) VALUES ($1, $2, $3, $4)',
    [organizationId, studentId, userId, role],
  );
}

export async function insertInvitedLinks(
  database: Database,
  invitationId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO student_links (organization_id, student_id, user_id, role)
     SELECT invitations.organization_id, student_id, $2, role
     FROM invitations JOIN invitation_students ON invitation_id = id
     WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [invitationId, userId],
  );
}

export async function deleteStudentLink(
  database: Database,
  organizationId: string,
  { studentId, userId, role }: StudentAccountKey,
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM student_links
     WHERE organization_id = $1 AND student_id = $2 AND user_id = $3 AND role = $4`,
    [organizationId, studentId, userId, role],
  );
}

/** Ends the parent or student role of each of `userIds` who has no link left in that role. */
export async function deleteUnlinkedMemberships(
  database: Database,
  organizationId: string,
  userIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    `DELETE FROM memberships
     WHERE organization_id = $1 AND user_id = ANY($2) AND role IN ('parent', 'student')
       AND (user_id, role) NOT IN (SELECT user_id, role FROM student_links WHERE organization_id = $1)`,
    [organizationId, userIds],
  );
}
