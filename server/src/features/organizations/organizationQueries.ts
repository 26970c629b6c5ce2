import type {
  DateRange,
  ImageSize,
  OrganizationDetail,
  OrganizationType,
  PrayerTimetable,
} from '@riwaq/core';
import { queryOptionalRow, queryRow, type Database } from '../../database/queries';
import { SUMMARY_COLUMNS, TIMETABLE_JSON } from './organizationSql';

export interface VisibleOrganization {
  id: string;
  type: OrganizationType;
  name: string;
  timeZone: string;
}

/** `userId` is undefined for a guest. */
export function findVisibleOrganization(
  database: Database,
  organizationId: string,
  userId: string | undefined,
): Promise<VisibleOrganization | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, type, name, time_zone AS "timeZone"
     FROM organizations
     WHERE id = $1 AND (
       listing_status = 'listed'
       OR EXISTS (SELECT FROM memberships WHERE organization_id = $1 AND user_id = $2)
     )`,
    [organizationId, userId],
  );
}

export function getOrganizationDetail(
  database: Database,
  organizationId: string,
  { startDate, endDate }: DateRange,
): Promise<OrganizationDetail> {
  return queryRow(
    database,
    `SELECT ${SUMMARY_COLUMNS}, about, phone, website,
            listing_status AS "listingStatus", is_claimed AS "isClaimed",
            open_street_map_id AS "openStreetMapId",
            youtube_channel_id AS "youtubeChannelId", mixlr_username AS "mixlrUsername",
            (SELECT count(*) FROM follows WHERE organization_id = $3) AS "followerCount",
            ARRAY(
              SELECT json_build_object(
                'id', id, 'name', name, 'title', title, 'biography', biography, 'imageId', image_id
              )
              FROM staff_members WHERE organization_id = $3 ORDER BY sort_index, id
            ) AS staff,
            ARRAY(
              SELECT json_build_object('id', id, 'kind', kind, 'name', name)
              FROM facilities WHERE organization_id = $3 ORDER BY sort_index, id
            ) AS facilities,
            ARRAY(
              SELECT json_build_object('id', id, 'imageId', image_id, 'caption', caption)
              FROM gallery_items WHERE organization_id = $3 ORDER BY sort_index, id
            ) AS gallery
     FROM organizations
     WHERE id = $3`,
    [startDate, endDate, organizationId],
  );
}

export async function getPrayerTimetable(
  database: Database,
  organizationId: string,
  { startDate, endDate }: DateRange,
): Promise<PrayerTimetable> {
  const { timetable } = await queryRow<{ timetable: PrayerTimetable }>(
    database,
    `SELECT ${TIMETABLE_JSON} AS timetable FROM organizations WHERE id = $3`,
    [startDate, endDate, organizationId],
  );
  return timetable;
}

export async function findImageData(
  database: Database,
  imageId: string,
  size: ImageSize,
): Promise<Buffer | undefined> {
  const image = await queryOptionalRow<{ data: Buffer }>(
    database,
    `SELECT CASE $2 WHEN 'full' THEN full_data ELSE thumbnail_data END AS data
     FROM images WHERE id = $1`,
    [imageId, size],
  );
  return image?.data;
}
