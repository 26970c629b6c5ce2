import {
  ADMIN_ROLES,
  type CalendarDate,
  type Facility,
  type MediaLinksInput,
  type OrganizationProfile,
  type PortalOverview,
} from '@riwaq/core';
import type { PoolClient } from 'pg';
import { executeStatement, queryRow, type Database } from '../../database/queries';
import { ENTERED_UNTIL_SQL } from '../timetable/timetableQueries';

export function getPortalOverview(
  database: Database,
  organizationId: string,
  today: CalendarDate,
  now: Date,
): Promise<PortalOverview> {
  return queryRow(
    database,
    `SELECT
       (SELECT count(*) FROM follows
        WHERE organization_id = $1 AND created_at > $3::timestamptz - interval '7 days'
       ) AS "newFollowerCount",
       (SELECT count(*) FROM memberships WHERE organization_id = $1 AND role = ANY($4)
       ) AS "adminCount",
       (SELECT count(*) FROM invitations WHERE organization_id = $1 AND status = 'redeemed'
       ) AS "unconfirmedMemberCount",
       (${ENTERED_UNTIL_SQL}) AS "lastEnteredDate"`,
    [organizationId, today, now, ADMIN_ROLES],
  );
}

export async function updateProfile(
  database: Database,
  organizationId: string,
  { name, address, phone, website, about, position, timeZone }: OrganizationProfile,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE organizations
     SET name = $2, address = $3, phone = $4, website = $5, about = $6,
         latitude = $7, longitude = $8, time_zone = $9
     WHERE id = $1`,
    [
      organizationId,
      name,
      address,
      phone,
      website,
      about,
      position.latitude,
      position.longitude,
      timeZone,
    ],
  );
}

export async function updateMediaLinks(
  database: Database,
  organizationId: string,
  { youtubeChannelId, mixlrUsername }: MediaLinksInput,
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE organizations SET youtube_channel_id = $2, mixlr_username = $3 WHERE id = $1',
    [organizationId, youtubeChannelId, mixlrUsername],
  );
}

/** Keeps the first of any duplicates. */
export async function replaceFacilities(
  client: PoolClient,
  organizationId: string,
  facilities: Facility[],
): Promise<void> {
  await executeStatement(client, 'DELETE FROM facilities WHERE organization_id = $1', [
    organizationId,
  ]);
  await executeStatement(
    client,
    `INSERT INTO facilities (organization_id, id, kind, name, sort_index)
     SELECT $1, (facility ->> 'id')::uuid, facility ->> 'kind', facility ->> 'name', sort_index
     FROM json_array_elements($2) WITH ORDINALITY AS input (facility, sort_index)
     ON CONFLICT DO NOTHING`,
    [organizationId, JSON.stringify(facilities)],
  );
}
