import { EARTH_RADIUS_KM } from '@riwaq/core';
import { executeStatement, queryRow, type Database } from '../../../database/queries';
import type { MosqueListing } from './mosqueListing';

/** A listing this close to a mosque that an admin registered is taken to be that mosque. */
const DUPLICATE_DISTANCE_KM = 0.05;

/** The MosqueListings in $1. */
const LISTING_ROWS = `
  json_to_recordset($1) AS listing(
    "openStreetMapId" text, name text, "alternateNames" text, slug text, address text, phone text,
    website text, latitude float8, longitude float8, "timeZone" text, calculation jsonb,
    facilities text[]
  )`;

/** Returns the number of listings that changed. Slugs and listing statuses stay as they are. */
export function updateUnclaimedListings(
  database: Database,
  listings: MosqueListing[],
): Promise<number> {
  const importedValues = `(
    listing.name, "alternateNames", listing.address, listing.phone, listing.website,
    listing.latitude, listing.longitude, "timeZone"
  )`;
  return executeStatement(
    database,
    `UPDATE organizations AS stored
     SET (name, alternate_names, address, phone, website, latitude, longitude, time_zone)
       = ${importedValues}
     FROM ${LISTING_ROWS}
     WHERE open_street_map_id = "openStreetMapId" AND NOT is_claimed
       AND (stored.name, alternate_names, stored.address, stored.phone, stored.website,
            stored.latitude, stored.longitude, time_zone) <> ${importedValues}`,
    [JSON.stringify(listings)],
  );
}

/** Returns the number of listings that were added. */
export async function insertNewListings(
  database: Database,
  listings: MosqueListing[],
  now: Date,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `WITH listings AS (SELECT * FROM ${LISTING_ROWS}),
     added_organizations AS (
       INSERT INTO organizations (
         type, listing_status, is_claimed, open_street_map_id, name, alternate_names, slug, address,
         phone, website, latitude, longitude, time_zone, calculation, created_at
       )
       SELECT 'mosque', 'listed', false, "openStreetMapId", name, "alternateNames", slug, address,
              phone, website, latitude, longitude, "timeZone", calculation, $2
       FROM listings
       WHERE NOT EXISTS (
         SELECT FROM organizations
         WHERE listing_status = 'listed' AND type = 'mosque' AND open_street_map_id IS NULL
           AND unit_vector <@ cube_enlarge(to_unit_vector(listings.latitude, listings.longitude), $3, 3)
       )
       ON CONFLICT (open_street_map_id) DO NOTHING
       RETURNING id, open_street_map_id
     ),
     added_facilities AS (
       INSERT INTO facilities (organization_id, kind, sort_index)
       SELECT id, kind, sort_index
       FROM added_organizations
       JOIN listings ON "openStreetMapId" = open_street_map_id
       CROSS JOIN unnest(listings.facilities) WITH ORDINALITY AS facility(kind, sort_index)
     )
     SELECT count(*) FROM added_organizations`,
    [JSON.stringify(listings), now, DUPLICATE_DISTANCE_KM / EARTH_RADIUS_KM],
  );
  return count;
}
