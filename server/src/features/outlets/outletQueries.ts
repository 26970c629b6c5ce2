import type { OrganizationType } from '@riwaq/core';
import { queryOptionalRow, type Database } from '../../database/queries';

export interface ListedOrganization {
  id: string;
  type: OrganizationType;
  /** Changes with every update of the row, which includes each edit of the timetable. */
  rowVersion: string;
}

export function findListedOrganizationBySlug(
  database: Database,
  slug: string,
): Promise<ListedOrganization | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, type, xmin AS "rowVersion"
     FROM organizations WHERE slug = $1 AND listing_status = 'listed'`,
    [slug],
  );
}
