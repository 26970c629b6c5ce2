import { ADMIN_ROLES, type Role, type TeamMember } from '@riwaq/core';
import { executeStatement, queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';

interface MemberFilter {
  role?: Role;
  query: string;
  after?: [name: string, userId: string, role: string];
}

export function listTeamMembers(
  database: Database,
  organizationId: string,
  { role, query, after }: MemberFilter,
): Promise<TeamMember[]> {
  const [afterName, afterUserId, afterRole] = after ?? [];
  return queryRows(
    database,
    `SELECT user_id AS "userId", name, email, role
     FROM memberships JOIN users ON users.id = user_id
     WHERE organization_id = $1
       AND ($2::text IS NULL OR role = $2)
       AND ($3 = '' OR strpos(to_search_text(name || ' ' || email), to_search_text($3)) > 0)
       AND ($4::text IS NULL OR (name, user_id, role) > ($4, $5, $6))
     ORDER BY name, user_id, role
     LIMIT ${PAGE_SIZE + 1}`,
    [organizationId, role, query, afterName, afterUserId, afterRole],
  );
}

export async function listAdminIds(database: Database, organizationId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    'SELECT user_id AS "userId" FROM memberships WHERE organization_id = $1 AND role = ANY($2)',
    [organizationId, ADMIN_ROLES],
  );
  return rows.map(row => row.userId);
}

/** Returns whether the user held the role. */
export async function deleteMembership(
  database: Database,
  organizationId: string,
  userId: string,
  role: Role,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM memberships WHERE organization_id = $1 AND user_id = $2 AND role = $3',
    [organizationId, userId, role],
  );
  return rowCount > 0;
}

export async function hasMemberWithEmail(
  database: Database,
  organizationId: string,
  email: string,
  role: Role,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    `SELECT FROM memberships JOIN users ON users.id = user_id
     WHERE organization_id = $1 AND email = $2 AND role = $3`,
    [organizationId, email, role],
  );
  return rows.length > 0;
}
