import type { CarpoolDecision, CarpoolOffer, CarpoolOfferInput } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';

export interface OfferKey {
  listingId: string;
  offerId: string;
}

/** Every offer for the listing's owner, and for anyone else only their own. */
export function listVisibleOffers(
  database: Database,
  listingId: string,
  viewerId: string,
): Promise<CarpoolOffer[]> {
  return queryRows(
    database,
    `SELECT offers.id, author_id AS "authorId", users.name AS "authorName",
            offers.seat_count AS "seatCount", offers.note, status, offers.created_at AS "createdAt",
            CASE WHEN status = 'accepted' OR author_id = $2
              THEN json_build_object('email', users.email, 'phone', offers.phone)
            END AS contact
     FROM carpool_offers AS offers
     JOIN carpool_listings ON carpool_listings.id = listing_id
     JOIN users ON users.id = author_id
     WHERE listing_id = $1 AND $2 IN (owner_id, author_id)
       AND author_id NOT IN (SELECT author_id FROM hidden_authors WHERE viewer_id = $2)
     ORDER BY status IN ('rejected', 'withdrawn'), offers.created_at, offers.id`,
    [listingId, viewerId],
  );
}

/** Pending and accepted offers, in either direction, on listings yet to depart. */
export function listActiveOffersBetweenUsers(
  database: Database,
  userIds: [string, string],
  now: Date,
): Promise<(OfferKey & { authorId: string })[]> {
  return queryRows(
    database,
    `SELECT listing_id AS "listingId", carpool_offers.id AS "offerId", author_id AS "authorId"
     FROM carpool_offers JOIN carpool_listings ON carpool_listings.id = listing_id
     WHERE author_id = ANY ($1) AND owner_id = ANY ($1)
       AND status IN ('pending', 'accepted') AND departs_at > $2
     ORDER BY listing_id`,
    [userIds, now],
  );
}

/** Undefined when `offerId` belongs to another author or listing. */
export function upsertOffer(
  database: Database,
  offer: OfferKey & CarpoolOfferInput & { authorId: string },
  now: Date,
): Promise<{ authorName: string } | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO carpool_offers (id, listing_id, author_id, seat_count, note, phone, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET seat_count = $4, note = $5, phone = $6
     WHERE carpool_offers.listing_id = $2 AND carpool_offers.author_id = $3
     RETURNING (SELECT name FROM users WHERE id = $3) AS "authorName"`,
    [offer.offerId, offer.listingId, offer.authorId, offer.seatCount, offer.note, offer.phone, now],
  );
}

export async function updateOfferStatus(
  database: Database,
  offerId: string,
  status: CarpoolDecision,
): Promise<void> {
  await executeStatement(database, 'UPDATE carpool_offers SET status = $2 WHERE id = $1', [
    offerId,
    status,
  ]);
}

/** Returns the ids of their authors. */
export async function rejectPendingOffers(
  database: Database,
  listingId: string,
): Promise<string[]> {
  const offers = await queryRows<{ authorId: string }>(
    database,
    `UPDATE carpool_offers SET status = 'rejected' WHERE listing_id = $1 AND status = 'pending'
     RETURNING author_id AS "authorId"`,
    [listingId],
  );
  return offers.map(offer => offer.authorId);
}

export async function deleteOffer(database: Database, offerId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM carpool_offers WHERE id = $1', [offerId]);
}
