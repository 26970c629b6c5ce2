import {
  EARTH_RADIUS_KM,
  MAX_EVENT_BOOKMARK_COUNT,
  NEARBY_EVENTS_DAY_COUNT,
  TODAY_EVENTS_RADIUS_KM,
  type CommunityEvent,
  type Coordinates,
  type EventSearchArea,
  type ManagedEventFilter,
} from '@riwaq/core';
import { queryOptionalRow, queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import type { TimeSortKey } from '../../http/timeCursor';

interface PageRequest {
  viewerId: string;
  now: Date;
  after: TimeSortKey;
}

// In every fragment, $1 is the viewer's id, or null for a guest.

const SELECT_EVENTS = `
  SELECT events.id, organization_id AS "organizationId", organizations.name AS "organizationName",
         organizations.address AS "organizationAddress", time_zone AS "timeZone",
         title, description, venue, is_off_site AS "isOffSite", events.latitude, events.longitude,
         starts_at AS "startsAt", ends_at AS "endsAt",
         series_id IS NOT NULL AS "isWeekly", is_cancelled AS "isCancelled",
         (SELECT count(*) FROM event_marks WHERE event_id = events.id AND kind = 'interested')
           AS "interestedCount",
         events.id IN (SELECT event_id FROM event_marks WHERE user_id = $1 AND kind = 'interested')
           AS "isInterested",
         events.id IN (SELECT event_id FROM event_marks WHERE user_id = $1 AND kind = 'bookmark')
           AS "isBookmarked"
  FROM events JOIN organizations ON organizations.id = organization_id`;

const IS_VISIBLE = `(
  listing_status = 'listed'
  OR organization_id IN (SELECT organization_id FROM memberships WHERE user_id = $1)
)`;

/** Latitude $3 and longitude $4, or null without a position. */
const AREA_CENTER = '(SELECT CASE WHEN $3::float8 IS NOT NULL THEN to_unit_vector($3, $4) END)';

/** Within $5 km of AREA_CENTER. The bounding cube is what the index can use. */
const IS_IN_AREA = `(
  events.unit_vector <@ cube_enlarge(${AREA_CENTER}, $5::float8 / ${EARTH_RADIUS_KM}, 3)
  AND events.unit_vector <-> ${AREA_CENTER} <= 2 * sin($5 / ${2 * EARTH_RADIUS_KM})
)`;

export function findVisibleEvent(
  database: Database,
  eventId: string,
  viewerId: string | undefined,
): Promise<CommunityEvent | undefined> {
  return queryOptionalRow(database, `${SELECT_EVENTS} WHERE events.id = $2 AND ${IS_VISIBLE}`, [
    viewerId,
    eventId,
  ]);
}

/** Events in progress or to come, without cancelled ones. The caller checks visibility. */
export function listUpcomingEvents(
  database: Database,
  filter: Partial<PageRequest> & { organizationId: string; now: Date; limit: number },
): Promise<CommunityEvent[]> {
  const { viewerId, now, organizationId, limit, after = [null, null] } = filter;
  return queryRows(
    database,
    `${SELECT_EVENTS}
     WHERE ends_at > $2 AND organization_id = $3 AND NOT is_cancelled
       AND ($5::timestamptz IS NULL OR (starts_at, events.id) > ($5, $6))
     ORDER BY starts_at, events.id
     LIMIT $4`,
    [viewerId, now, organizationId, limit, ...after],
  );
}

/**
 * Events of the viewer's organizations, and those near the position if there is one, that are in
 * progress or start later on their own time zone's current date.
 */
export function listTodayEvents(
  database: Database,
  { viewerId, now, latitude, longitude, after }: PageRequest & Partial<Coordinates>,
): Promise<CommunityEvent[]> {
  return queryRows(
    database,
    `WITH current_events AS NOT MATERIALIZED (
       SELECT * FROM events
       WHERE ends_at > $2 AND starts_at < $2 + interval '25 hours' AND NOT is_cancelled
     ), matching_events AS (
       SELECT id FROM current_events AS events WHERE ${IS_IN_AREA}
       UNION
       SELECT id FROM current_events WHERE organization_id = ANY (ARRAY(
         SELECT organization_id FROM follows WHERE user_id = $1
         UNION ALL SELECT organization_id FROM memberships WHERE user_id = $1
       ))
     )
     ${SELECT_EVENTS}
     WHERE events.id IN (SELECT id FROM matching_events) AND ${IS_VISIBLE}
       AND (starts_at AT TIME ZONE time_zone)::date <= ($2 AT TIME ZONE time_zone)::date
       AND ($6::timestamptz IS NULL OR (starts_at, events.id) > ($6, $7))
     ORDER BY starts_at, events.id
     LIMIT ${PAGE_SIZE + 1}`,
    [viewerId, now, latitude, longitude, TODAY_EVENTS_RADIUS_KM, ...after],
  );
}

export function listNearbyEvents(
  database: Database,
  { viewerId, now, latitude, longitude, radiusKm, after }: PageRequest & EventSearchArea,
): Promise<CommunityEvent[]> {
  return queryRows(
    database,
    `${SELECT_EVENTS}
     WHERE ends_at > $2 AND starts_at < $2 + interval '${NEARBY_EVENTS_DAY_COUNT} days'
       AND NOT is_cancelled AND ${IS_IN_AREA} AND ${IS_VISIBLE}
       AND ($6::timestamptz IS NULL OR (starts_at, events.id) > ($6, $7))
     ORDER BY starts_at, events.id
     LIMIT ${PAGE_SIZE + 1}`,
    [viewerId, now, latitude, longitude, radiusKm, ...after],
  );
}

/** Events yet to end, soonest first, and then the most recently ended. */
export function listBookmarkedEvents(
  database: Database,
  viewerId: string,
  now: Date,
): Promise<CommunityEvent[]> {
  return queryRows(
    database,
    `${SELECT_EVENTS}
     WHERE events.id IN (SELECT event_id FROM event_marks WHERE user_id = $1 AND kind = 'bookmark')
       AND ${IS_VISIBLE}
     ORDER BY least(ends_at, $2) DESC, starts_at, events.id
     LIMIT ${MAX_EVENT_BOOKMARK_COUNT}`,
    [viewerId, now],
  );
}

const PERIOD_CLAUSES = {
  upcoming: `ends_at > $2 AND ($5::timestamptz IS NULL OR (starts_at, events.id) > ($5, $6))
             ORDER BY starts_at, events.id`,
  past: `ends_at <= $2 AND ($5::timestamptz IS NULL OR (starts_at, events.id) < ($5, $6))
         ORDER BY starts_at DESC, events.id DESC`,
};

export function listManagedEvents(
  database: Database,
  { viewerId, now, organizationId, period, searchText, after }: PageRequest & ManagedEventFilter,
): Promise<CommunityEvent[]> {
  return queryRows(
    database,
    `${SELECT_EVENTS}
     WHERE organization_id = $3
       AND ($4 = '' OR to_search_text(title || ' ' || venue) LIKE ALL (to_search_patterns($4)))
       AND ${PERIOD_CLAUSES[period]}
     LIMIT ${PAGE_SIZE + 1}`,
    [viewerId, now, organizationId, searchText, ...after],
  );
}
