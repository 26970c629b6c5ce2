import type { ListingStatus, Membership, OrganizationType, Role } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';

export interface MemberAccess {
  organizationName: string;
  organizationType: OrganizationType;
  listingStatus: ListingStatus;
  timeZone: string;
  roles: Role[];
}

const ORGANIZATION_COLUMNS = `
  name AS "organizationName", type AS "organizationType", listing_status AS "listingStatus",
  time_zone AS "timeZone"`;

/** The MemberAccess of the user $2 in the organization $1. */
export const MEMBER_ACCESS_SQL = `
  SELECT ${ORGANIZATION_COLUMNS},
         ARRAY(SELECT role FROM memberships WHERE organization_id = $1 AND user_id = $2) AS roles
  FROM organizations
  WHERE id = $1`;

export function findMemberAccess(
  database: Database,
  organizationId: string,
  userId: string,
): Promise<MemberAccess | undefined> {
  return queryOptionalRow(database, MEMBER_ACCESS_SQL, [organizationId, userId]);
}

export function listMembershipsByUser(database: Database, userId: string): Promise<Membership[]> {
  return queryRows(
    database,
    `SELECT organization_id AS "organizationId", ${ORGANIZATION_COLUMNS}, role
     FROM memberships JOIN organizations ON organizations.id = organization_id
     WHERE user_id = $1
     ORDER BY name, organization_id, role`,
    [userId],
  );
}

export async function insertMembership(
  database: Database,
  organizationId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO memberships (organization_id, user_id, role) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [organizationId, userId, role],
  );
}
