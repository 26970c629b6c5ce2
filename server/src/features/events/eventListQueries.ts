import type { CommunityEvent } from '@riwaq/core';
import { queryRows, type Database } from '../../database/queries';

/** A CommunityEvent from `events` joined to `organizations`. $1 is the viewer's id, or null. */
const EVENT_COLUMNS = `
  events.id, organization_id AS "organizationId", organizations.name AS "organizationName",
  organizations.address AS "organizationAddress", time_zone AS "timeZone",
  title, description, venue, is_off_site AS "isOffSite", events.latitude, events.longitude,
  starts_at AS "startsAt", ends_at AS "endsAt",
  series_id IS NOT NULL AS "isWeekly", is_cancelled AS "isCancelled",
  (SELECT count(*) FROM event_marks WHERE event_id = events.id AND kind = 'interested')
    AS "interestedCount",
  EXISTS (SELECT FROM event_marks WHERE event_id = events.id AND kind = 'interested' AND user_id = $1)
    AS "isInterested",
  EXISTS (SELECT FROM event_marks WHERE event_id = events.id AND kind = 'bookmark' AND user_id = $1)
    AS "isBookmarked"`;

/** Events in progress or to come, without cancelled ones. The caller checks visibility. */
export function listUpcomingEvents(
  database: Database,
  filter: { organizationId: string; now: Date; limit: number; viewerId?: string },
): Promise<CommunityEvent[]> {
  return queryRows(
    database,
    `SELECT ${EVENT_COLUMNS}
     FROM events JOIN organizations ON organizations.id = organization_id
     WHERE organization_id = $2 AND ends_at > $3 AND NOT is_cancelled
     ORDER BY starts_at, events.id
     LIMIT $4`,
    [filter.viewerId, filter.organizationId, filter.now, filter.limit],
  );
}
