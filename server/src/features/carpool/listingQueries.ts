import type {
  CarpoolContact,
  CarpoolFilter,
  CarpoolListing,
  CarpoolListingInput,
} from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';

export interface ListingWrite extends CarpoolListingInput {
  id: string;
  ownerId: string;
  departsAt: string;
}

/** The CarpoolListing rows that the user with id $1 may see. A query appends its conditions. */
const SELECT_VISIBLE_LISTINGS = `
  SELECT listings.id, owner_id AS "ownerId", users.name AS "ownerName",
         listings.organization_id AS "organizationId", organizations.name AS "organizationName",
         organizations.time_zone AS "timeZone", event_id AS "eventId", events.title AS "eventTitle",
         events.is_cancelled IS TRUE AS "isEventCancelled",
         direction, departs_at AS "departsAt", origin, note, seat_count AS "seatCount",
         greatest(seat_count - accepted_seat_count, 0) AS "remainingSeatCount",
         CASE
           WHEN is_closed THEN 'closed' WHEN accepted_seat_count >= seat_count THEN 'full' ELSE 'open'
         END AS status,
         CASE WHEN owner_id = $1 THEN pending_count ELSE 0 END AS "pendingOfferCount",
         own_status AS "ownOfferStatus"
  FROM carpool_listings AS listings
  JOIN users ON users.id = owner_id
  JOIN organizations ON organizations.id = listings.organization_id
  LEFT JOIN events ON events.id = event_id
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(seat_count) FILTER (WHERE status = 'accepted'), 0) AS accepted_seat_count,
           count(*) FILTER (WHERE status = 'pending') AS pending_count,
           min(status) FILTER (WHERE author_id = $1) AS own_status
    FROM carpool_offers WHERE listing_id = listings.id
  ) AS offers
  WHERE owner_id NOT IN (SELECT author_id FROM hidden_authors WHERE viewer_id = $1)
    AND (
      listing_status = 'listed' OR owner_id = $1 OR own_status IS NOT NULL
      OR organizations.id IN (SELECT organization_id FROM memberships WHERE user_id = $1)
    )`;

export function findVisibleListing(
  database: Database,
  listingId: string,
  viewerId: string,
): Promise<CarpoolListing | undefined> {
  return queryOptionalRow(database, `${SELECT_VISIBLE_LISTINGS} AND listings.id = $2`, [
    viewerId,
    listingId,
  ]);
}

/**
 * Listings yet to depart: those that the viewer posted or replied to, and those not closed that go
 * to the filter's destination or, without one, to the viewer's organizations.
 */
export function listListings(
  database: Database,
  filter: CarpoolFilter & { viewerId: string; now: Date; after: TimeSortKey },
): Promise<CarpoolListing[]> {
  const { viewerId, now, organizationId, eventId, direction, isOwn = false, after } = filter;
  return queryRows(
    database,
    `WITH own_listings AS (
       SELECT id FROM carpool_listings WHERE owner_id = $1
       UNION ALL SELECT listing_id FROM carpool_offers WHERE author_id = $1
     ), destinations AS (
       SELECT organization_id FROM follows WHERE user_id = $1
       UNION ALL SELECT organization_id FROM memberships WHERE user_id = $1
       UNION ALL SELECT organization_id FROM events WHERE id = $4
       UNION ALL SELECT $3::uuid
     )
     ${SELECT_VISIBLE_LISTINGS}
       AND departs_at > $2
       AND (
         listings.id = ANY (ARRAY(SELECT id FROM own_listings))
         OR (
           NOT $6 AND NOT is_closed
           AND listings.organization_id = ANY (ARRAY(SELECT organization_id FROM destinations))
         )
       )
       AND ($3 IS NULL OR listings.organization_id = $3)
       AND ($4 IS NULL OR event_id = $4)
       AND ($5::text IS NULL OR direction = $5)
       AND ($7::timestamptz IS NULL OR (departs_at, listings.id) > ($7, $8))
     ORDER BY departs_at, listings.id
     LIMIT ${PAGE_SIZE + 1}`,
    [viewerId, now, organizationId, eventId, direction, isOwn, ...after],
  );
}

/** Listings yet to depart that the user owns, with a null `offerId`, or has an accepted offer on. */
export function listUpcomingCarpools(
  database: Database,
  userId: string,
  now: Date,
): Promise<{ listingId: string; offerId: string | null }[]> {
  return queryRows(
    database,
    `SELECT id AS "listingId", NULL AS "offerId"
     FROM carpool_listings WHERE owner_id = $1 AND departs_at > $2
     UNION ALL
     SELECT listing_id, carpool_offers.id
     FROM carpool_offers JOIN carpool_listings ON carpool_listings.id = listing_id
     WHERE author_id = $1 AND status = 'accepted' AND departs_at > $2
     ORDER BY "listingId"`,
    [userId, now],
  );
}

/** Undefined unless the viewer is the owner or has an accepted offer. */
export function findOwnerContact(
  database: Database,
  listingId: string,
  viewerId: string,
): Promise<CarpoolContact | undefined> {
  return queryOptionalRow(
    database,
    `SELECT users.email, carpool_listings.phone
     FROM carpool_listings JOIN users ON users.id = owner_id
     WHERE carpool_listings.id = $1 AND (
       owner_id = $2 OR EXISTS (
         SELECT FROM carpool_offers WHERE listing_id = $1 AND author_id = $2 AND status = 'accepted'
       )
     )`,
    [listingId, viewerId],
  );
}

export async function lockListing(database: Database, listingId: string): Promise<void> {
  await executeStatement(database, 'SELECT FROM carpool_listings WHERE id = $1 FOR UPDATE', [
    listingId,
  ]);
}

export async function upsertListing(database: Database, listing: ListingWrite): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO carpool_listings
       (id, owner_id, organization_id, event_id, direction, seat_count, departs_at, origin, note, phone)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE
     SET organization_id = $3, event_id = $4, direction = $5, seat_count = $6, departs_at = $7,
         origin = $8, note = $9, phone = $10
     WHERE carpool_listings.owner_id = $2`,
    [
      listing.id,
      listing.ownerId,
      listing.organizationId,
      listing.eventId,
      listing.direction,
      listing.seatCount,
      listing.departsAt,
      listing.origin,
      listing.note,
      listing.phone,
    ],
  );
}

export async function updateListingClosure(
  database: Database,
  listingId: string,
  isClosed: boolean,
): Promise<void> {
  await executeStatement(database, 'UPDATE carpool_listings SET is_closed = $2 WHERE id = $1', [
    listingId,
    isClosed,
  ]);
}

export async function deleteListing(database: Database, listingId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM carpool_listings WHERE id = $1', [listingId]);
}
