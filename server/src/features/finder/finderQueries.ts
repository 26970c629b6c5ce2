import {
  EARTH_RADIUS_KM,
  type DateRange,
  type FinderCount,
  type FinderResult,
  type FinderSearch,
  type PrayerTimetable,
} from '@riwaq/core';
import { queryRow, queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import { TIMETABLE_JSON } from '../organizations/organizationSql';

export interface Match extends Pick<FinderResult, 'id' | 'type' | 'isClaimed'> {
  /** Changes with every update of the organization's row. */
  rowVersion: string;
  /** The straight-line distance from the searched position, on a sphere of radius 1. */
  chordLength: number;
}

export type Listing = Match & Omit<FinderResult, 'distanceKm' | 'upcomingPrayer'>;

/** Longer than any chord of the unit sphere. */
const UNLIMITED_CHORD_LENGTH = 3;

// The fragments take toMatchValues as $1 to $6. A scalar subquery is evaluated once, not per row.
const CHORD_LENGTH = 'unit_vector <-> (SELECT to_unit_vector($1, $2))';

const MATCH_CONDITION = `
  listing_status = 'listed'
  AND unit_vector <@ (SELECT cube_enlarge(to_unit_vector($1, $2), $3, 3))
  AND ${CHORD_LENGTH} <= $3
  AND ($4 = '' OR search_text LIKE ALL ((SELECT to_search_patterns($4))::text[]))
  AND ($5::text IS NULL OR type = $5)
  AND ($6::text[] = '{}'
       OR $6 <@ ARRAY(SELECT kind FROM facilities WHERE organization_id = organizations.id))`;

const MATCH_COLUMNS = `
  id, type, is_claimed AS "isClaimed", xmin AS "rowVersion", ${CHORD_LENGTH} AS "chordLength"`;

const LISTING_COLUMNS = `
  ${MATCH_COLUMNS}, name, address, latitude, longitude,
  to_json(ARRAY(
    SELECT kind FROM facilities WHERE organization_id = organizations.id AND kind <> 'other'
    ORDER BY sort_index
  )) AS facilities,
  (SELECT image_id FROM gallery_items WHERE organization_id = organizations.id
   ORDER BY sort_index, id LIMIT 1) AS "imageId"`;

function toMatchValues({
  latitude,
  longitude,
  radiusKm,
  query = '',
  type,
  facilities = [],
}: FinderSearch): unknown[] {
  const maxChordLength =
    radiusKm === undefined ? UNLIMITED_CHORD_LENGTH : 2 * Math.sin(radiusKm / EARTH_RADIUS_KM / 2);
  return [latitude, longitude, maxChordLength, query, type, facilities];
}

/** Up to PAGE_SIZE + 1 listings after `previousKey`. */
export async function listNearestListings(
  database: Database,
  search: FinderSearch,
  previousKey: [chordLength: number, id: string] | undefined,
): Promise<Listing[]> {
  // Within a radius, the trigram index is slower than filtering the nearby rows.
  const isWorldwideTextSearch = search.radiusKm === undefined && Boolean(search.query);
  // The index orders by distance alone, so WITH TIES leaves equal distances to the outer sort.
  const sql = `
    SELECT * FROM (
      SELECT ${LISTING_COLUMNS} FROM organizations
      WHERE ${MATCH_CONDITION}
        ${isWorldwideTextSearch ? 'AND search_text LIKE (to_search_patterns($4))[1]' : ''}
        AND ($7::float8 IS NULL OR (${CHORD_LENGTH}, id) > ($7, $8))
      ORDER BY "chordLength" FETCH FIRST ${PAGE_SIZE + 1} ROWS WITH TIES
    ) AS nearest
    ORDER BY "chordLength", id LIMIT ${PAGE_SIZE + 1}`;
  const values = [...toMatchValues(search), previousKey?.[0], previousKey?.[1]];

  if (isWorldwideTextSearch) {
    // Not prepared: a rare word needs the trigram index, and a common one the distance index.
    return (await database.query<Listing>(sql, values)).rows;
  }
  return queryRows(database, sql, values);
}

/** In the order of `ids`. */
export function listListingsByIds(
  database: Database,
  { latitude, longitude }: FinderSearch,
  ids: string[],
): Promise<Listing[]> {
  return queryRows(
    database,
    `SELECT ${LISTING_COLUMNS} FROM organizations WHERE id = ANY($3) ORDER BY array_position($3, id)`,
    [latitude, longitude, ids],
  );
}

export function listMatches(database: Database, search: FinderSearch): Promise<Match[]> {
  return queryRows(
    database,
    `SELECT ${MATCH_COLUMNS} FROM organizations WHERE ${MATCH_CONDITION}`,
    toMatchValues(search),
  );
}

export function countMatches(database: Database, search: FinderSearch): Promise<FinderCount> {
  return queryRow(
    database,
    `SELECT count(*) FROM organizations WHERE ${MATCH_CONDITION}`,
    toMatchValues(search),
  );
}

export function listTimetablesByIds(
  database: Database,
  ids: string[],
  { startDate, endDate }: DateRange,
): Promise<{ id: string; rowVersion: string; timetable: PrayerTimetable }[]> {
  return queryRows(
    database,
    `SELECT id, xmin AS "rowVersion", ${TIMETABLE_JSON} AS timetable
     FROM organizations WHERE id = ANY($3)`,
    [startDate, endDate, ids],
  );
}
