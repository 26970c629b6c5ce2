import type { EventMarkKind } from '@riwaq/core';
import { executeStatement, queryRow, queryRows, type Database } from '../../database/queries';

export interface EventMark {
  eventId: string;
  kind: EventMarkKind;
  userId: string;
}

export async function insertMark(database: Database, mark: EventMark): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO event_marks (event_id, kind, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [mark.eventId, mark.kind, mark.userId],
  );
}

export async function deleteMark(database: Database, mark: EventMark): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM event_marks WHERE event_id = $1 AND kind = $2 AND user_id = $3',
    [mark.eventId, mark.kind, mark.userId],
  );
}

export async function countUpcomingBookmarks(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM event_marks JOIN events ON events.id = event_id
     WHERE user_id = $1 AND kind = 'bookmark' AND ends_at > $2`,
    [userId, now],
  );
  return count;
}

/**
 * The users who are interested in, or share a car to, any of `eventIds`. Each user is listed once,
 * under the earliest of their occurrences.
 */
export function listAttendeesByEvent(
  database: Database,
  eventIds: string[],
): Promise<{ id: string; title: string; startsAt: string; userIds: string[] }[]> {
  return queryRows(
    database,
    `WITH attendees (event_id, user_id) AS (
       SELECT event_id, user_id FROM event_marks WHERE kind = 'interested'
       UNION ALL
       SELECT event_id, owner_id FROM carpool_listings
       UNION ALL
       SELECT event_id, author_id
       FROM carpool_offers JOIN carpool_listings ON carpool_listings.id = listing_id
       WHERE status = 'accepted'
     ), earliest_occurrences AS (
       SELECT DISTINCT ON (user_id) user_id, id, title, starts_at
       FROM attendees JOIN events ON events.id = event_id
       WHERE event_id = ANY ($1)
       ORDER BY user_id, starts_at
     )
     SELECT id, title, starts_at AS "startsAt", array_agg(user_id) AS "userIds"
     FROM earliest_occurrences
     GROUP BY id, title, starts_at`,
    [eventIds],
  );
}
