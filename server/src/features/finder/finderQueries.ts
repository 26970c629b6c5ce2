import {
  EARTH_RADIUS_KM,
  type DateRange,
  type FinderCount,
  type FinderResult,
  type FinderSearch,
  type PrayerTimetable,
} from '@riwaq/core';
import type { QueryResultRow } from 'pg';
import { queryRows, type Database } from '../../database/queries';
import { PAGE_SIZE } from '../../http/pagination';
import { TIMETABLE_JSON } from '../organizations/organizationSql';

export interface Match {
  id: string;
  /** Changes with every update of the organization's row, its facilities or its gallery. */
  rowVersion: string;
  /** The straight-line distance from the searched position, on a sphere of radius 1. */
  chordLength: number;
}

export type Listing = Pick<Match, 'rowVersion'> &
  Omit<FinderResult, 'distanceKm' | 'upcomingPrayer'>;

// In every search, $1 and $2 are the searched position. A scalar subquery is evaluated once.
const CHORD_LENGTH = 'unit_vector <-> (SELECT to_unit_vector($1, $2))';

const MATCH_COLUMNS = `id, xmin AS "rowVersion", ${CHORD_LENGTH} AS "chordLength"`;

/** Appends `value` to `values` and returns its placeholder. */
function bindValue(values: unknown[], value: unknown): string {
  return `$${values.push(value)}`;
}

/** Omits unused filters: with `$n IS NULL OR …`, PostgreSQL would plan every execution anew. */
function createMatchFilter(search: FinderSearch): { conditions: string[]; values: unknown[] } {
  const { latitude, longitude, radiusKm, query, type, facilities = [] } = search;
  const values: unknown[] = [latitude, longitude];
  const conditions = [`listing_status = 'listed'`];

  if (radiusKm !== undefined) {
    const maxChordLength = bindValue(values, 2 * Math.sin(radiusKm / EARTH_RADIUS_KM / 2));
    conditions.push(
      `unit_vector <@ (SELECT cube_enlarge(to_unit_vector($1, $2), ${maxChordLength}, 3))`,
      `${CHORD_LENGTH} <= ${maxChordLength}`,
    );
  }
  if (query) {
    const patterns = `to_search_patterns(${bindValue(values, query)})`;
    conditions.push(`search_text LIKE ALL (${patterns})`);
    if (radiusKm === undefined) {
      // The trigram index serves LIKE but not LIKE ALL. Within a radius it would only cost time.
      conditions.push(
        `search_text LIKE (${patterns})[1]`,
        `search_text LIKE coalesce((${patterns})[2], '%')`,
      );
    }
  }
  if (type) {
    conditions.push(`type = ${bindValue(values, type)}`);
  }
  for (const kind of facilities) {
    conditions.push(
      `id IN (SELECT organization_id FROM facilities WHERE kind = ${bindValue(values, kind)})`,
    );
  }
  return { conditions, values };
}

/** A text search is not prepared, because its best index depends on how common the words are. */
async function runSearch<Row extends QueryResultRow>(
  database: Database,
  search: FinderSearch,
  sql: string,
  values: unknown[],
): Promise<Row[]> {
  return search.query
    ? (await database.query<Row>(sql, values)).rows
    : queryRows(database, sql, values);
}

/** Up to PAGE_SIZE + 1 matches after `previousKey`. */
export function listNearestMatches(
  database: Database,
  search: FinderSearch,
  previousKey: [chordLength: number, id: string] | undefined,
): Promise<Match[]> {
  const { conditions, values } = createMatchFilter(search);
  if (previousKey) {
    const [chordLength, id] = previousKey.map(value => bindValue(values, value));
    conditions.push(`(${CHORD_LENGTH}, id) > (${chordLength}, ${id})`);
  }
  // The index orders by distance alone, so WITH TIES leaves equal distances to the outer sort.
  const sql = `
    SELECT * FROM (
      SELECT ${MATCH_COLUMNS} FROM organizations WHERE ${conditions.join(' AND ')}
      ORDER BY "chordLength" FETCH FIRST ${PAGE_SIZE + 1} ROWS WITH TIES
    ) AS nearest
    ORDER BY "chordLength", id LIMIT ${PAGE_SIZE + 1}`;
  return runSearch(database, search, sql, values);
}

/** In the order of `ids`. */
export function listListingsByIds(database: Database, ids: string[]): Promise<Listing[]> {
  return queryRows(
    database,
    `SELECT id, xmin AS "rowVersion", type, is_claimed AS "isClaimed", name, address, latitude,
            longitude,
            ARRAY(
              SELECT kind FROM facilities WHERE organization_id = organizations.id AND kind <> 'other'
              ORDER BY sort_index
            ) AS facilities,
            (SELECT image_id FROM gallery_items WHERE organization_id = organizations.id
             ORDER BY sort_index, id LIMIT 1) AS "imageId"
     FROM organizations WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [ids],
  );
}

export function listMatches(
  database: Database,
  search: FinderSearch,
): Promise<(Match & Pick<Listing, 'type' | 'isClaimed'>)[]> {
  const { conditions, values } = createMatchFilter(search);
  const sql = `
    SELECT ${MATCH_COLUMNS}, type, is_claimed AS "isClaimed"
    FROM organizations WHERE ${conditions.join(' AND ')}`;
  return runSearch(database, search, sql, values);
}

export async function countMatches(database: Database, search: FinderSearch): Promise<FinderCount> {
  const { conditions, values } = createMatchFilter(search);
  const sql = `SELECT count(*) FROM organizations WHERE ${conditions.join(' AND ')}`;
  const [row] = await runSearch<FinderCount>(database, search, sql, values);
  return { count: row?.count ?? 0 };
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
