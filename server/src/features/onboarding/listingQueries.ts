import type {
  CalculationSettings,
  ListingStatus,
  OrganizationListing,
  OrganizationRegistration,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';

interface NewOrganization extends OrganizationRegistration {
  id: string;
  slug: string;
  calculation: CalculationSettings;
  createdAt: Date;
}

interface ListingFilter {
  query: string;
  listingStatus?: ListingStatus;
  after?: [name: string, id: string];
}

/** An OrganizationListing. */
export const LISTING_COLUMNS = `
  id, type, name, address, phone, website, latitude, longitude, time_zone AS "timeZone",
  listing_status AS "listingStatus", is_claimed AS "isClaimed"`;

export async function insertPendingOrganization(
  database: Database,
  organization: NewOrganization,
): Promise<void> {
  const { id, type, name, slug, address, position, timeZone, calculation, createdAt } =
    organization;
  await executeStatement(
    database,
    `INSERT INTO organizations (id, type, name, slug, address, latitude, longitude, time_zone,
                                calculation, created_at, listing_status, is_claimed)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, 'pending', true)`,
    [
      id,
      type,
      name,
      slug,
      address,
      position.latitude,
      position.longitude,
      timeZone,
      JSON.stringify(calculation),
      createdAt,
    ],
  );
}

export function lockListing(
  database: Database,
  organizationId: string,
): Promise<OrganizationListing | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${LISTING_COLUMNS} FROM organizations WHERE id = $1 FOR NO KEY UPDATE`,
    [organizationId],
  );
}

/** Without a `query`, omits the imported listings that are unclaimed and listed. */
export function searchListings(
  database: Database,
  { query, listingStatus, after }: ListingFilter,
): Promise<OrganizationListing[]> {
  const [afterName, afterId] = after ?? [];
  // Each branch of the union has its own partial index.
  return queryRows(
    database,
    `SELECT ${LISTING_COLUMNS}
     FROM (
       SELECT * FROM organizations WHERE is_claimed OR listing_status <> 'listed'
       UNION ALL
       SELECT * FROM organizations
       WHERE $1 <> '' AND NOT is_claimed AND listing_status = 'listed'
         AND search_text LIKE (SELECT (to_search_patterns($1))[1])
     ) AS candidates
     WHERE search_text LIKE ALL ((SELECT to_search_patterns($1))::text[])
       AND ($2::text IS NULL OR listing_status = $2)
       AND ($3::text IS NULL OR (name, id) > ($3, $4))
     ORDER BY name, id
     LIMIT ${PAGE_SIZE + 1}`,
    [query, listingStatus, afterName, afterId],
  );
}

export async function updateListingStatus(
  database: Database,
  organizationId: string,
  listingStatus: ListingStatus,
): Promise<void> {
  await executeStatement(database, 'UPDATE organizations SET listing_status = $2 WHERE id = $1', [
    organizationId,
    listingStatus,
  ]);
}

export async function markOrganizationClaimed(
  database: Database,
  organizationId: string,
): Promise<void> {
  await executeStatement(database, 'UPDATE organizations SET is_claimed = true WHERE id = $1', [
    organizationId,
  ]);
}

export async function deleteOrganization(
  database: Database,
  organizationId: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM organizations WHERE id = $1', [organizationId]);
}
