import type { EventInput, EventScope, EventTimes } from '@riwaq/core';
import { executeStatement, queryRows, type Database } from '../../database/queries';

export interface Occurrence extends EventTimes {
  id: string;
  title: string;
  isCancelled: boolean;
}

interface OccurrenceSelector {
  organizationId: string;
  eventId: string;
  scope: EventScope;
}

/** The occurrence `eventId` comes first. Empty when the organization has no such event. */
export function listOccurrences(
  database: Database,
  { organizationId, eventId, scope }: OccurrenceSelector,
): Promise<Occurrence[]> {
  return queryRows(
    database,
    `SELECT events.id, events.title, events.starts_at AS "startsAt", events.ends_at AS "endsAt",
            events.is_cancelled AS "isCancelled"
     FROM events AS selected
     JOIN events ON events.id = selected.id OR (
       $3 = 'following' AND events.series_id = selected.series_id
       AND events.starts_at > selected.starts_at
     )
     WHERE selected.organization_id = $1 AND selected.id = $2
     ORDER BY events.starts_at`,
    [organizationId, eventId, scope],
  );
}

/** Returns the number of rows written, which leaves out any id of another organization. */
export function upsertOccurrences(
  database: Database,
  event: EventInput & { organizationId: string; seriesId?: string },
  occurrences: (EventTimes & { id: string })[],
): Promise<number> {
  return executeStatement(
    database,
    `INSERT INTO events (
       id, organization_id, series_id, title, description, venue, is_off_site, latitude, longitude,
       starts_at, ends_at
     )
     SELECT occurrences.id, $1, $2, $3, $4, $5, $6::float8 IS NOT NULL,
            coalesce($6, latitude), coalesce($7, longitude), "startsAt", "endsAt"
     FROM organizations,
          json_to_recordset($8) AS occurrences (id uuid, "startsAt" timestamptz, "endsAt" timestamptz)
     WHERE organizations.id = $1
     ON CONFLICT (id) DO UPDATE
     SET title = $3, description = $4, venue = $5, is_off_site = excluded.is_off_site,
         latitude = excluded.latitude, longitude = excluded.longitude,
         starts_at = excluded.starts_at, ends_at = excluded.ends_at
     WHERE events.organization_id = $1`,
    [
      event.organizationId,
      event.seriesId,
      event.title,
      event.description,
      event.venue,
      event.position?.latitude,
      event.position?.longitude,
      JSON.stringify(occurrences),
    ],
  );
}

export async function cancelOccurrences(
  database: Database,
  occurrences: Occurrence[],
): Promise<void> {
  await executeStatement(database, 'UPDATE events SET is_cancelled = true WHERE id = ANY ($1)', [
    occurrences.map(({ id }) => id),
  ]);
}

export async function deleteOccurrences(
  database: Database,
  occurrences: Occurrence[],
): Promise<void> {
  await executeStatement(database, 'DELETE FROM events WHERE id = ANY ($1)', [
    occurrences.map(({ id }) => id),
  ]);
}
