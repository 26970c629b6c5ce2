import type { DateRange, OrganizationSummary } from '@riwaq/core';
import { executeStatement, queryRow, queryRows, type Database } from '../../database/queries';
import { SUMMARY_COLUMNS } from '../organizations/organizationSql';

export function listFollowedOrganizations(
  database: Database,
  userId: string,
  { startDate, endDate }: DateRange,
): Promise<OrganizationSummary[]> {
  return queryRows(
    database,
    `SELECT ${SUMMARY_COLUMNS}
     FROM follows JOIN organizations ON organizations.id = follows.organization_id
     WHERE follows.user_id = $3 AND (
       listing_status = 'listed'
       OR organizations.id IN (SELECT organization_id FROM memberships WHERE user_id = $3)
     )
     ORDER BY follows.created_at, organizations.name`,
    [startDate, endDate, userId],
  );
}

export async function countFollows(database: Database, userId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    'SELECT count(*) FROM follows WHERE user_id = $1',
    [userId],
  );
  return count;
}

export async function insertFollow(
  database: Database,
  userId: string,
  organizationId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO follows (user_id, organization_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, organizationId, now],
  );
}

export async function deleteFollow(
  database: Database,
  userId: string,
  organizationId: string,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM follows WHERE user_id = $1 AND organization_id = $2',
    [userId, organizationId],
  );
}

export async function updateHomeMosque(
  database: Database,
  userId: string,
  organizationId: string | null,
): Promise<void> {
  await executeStatement(database, 'UPDATE users SET home_mosque_id = $2 WHERE id = $1', [
    userId,
    organizationId,
  ]);
}
