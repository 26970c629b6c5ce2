import {
  addCalendarDays,
  findUpcomingPrayer,
  getZonedDate,
  type Clock,
  type UpcomingPrayer,
} from '@riwaq/core';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { listTimetablesByIds, type Listing } from './finderQueries';

/** Resolves to a map by organization id, which omits schools. */
export type UpcomingPrayerLoader = (
  matches: Pick<Listing, 'id' | 'type' | 'rowVersion'>[],
) => Promise<Map<string, UpcomingPrayer>>;

interface CacheEntry {
  prayer: UpcomingPrayer;
  rowVersion: string;
  startTimestamp: number;
  endTimestamp: number;
}

const MAX_CACHE_ENTRY_COUNT = 100_000;
/** Prayer calculation blocks the event loop, so other requests get a turn between batches. */
const BATCH_SIZE = 50;

function isEntryValid(entry: CacheEntry, rowVersion: string, timestamp: number): boolean {
  return (
    entry.rowVersion === rowVersion &&
    entry.startTimestamp <= timestamp &&
    timestamp < entry.endTimestamp
  );
}

/**
 * Caches each mosque's upcoming prayer until it starts or the mosque's row changes. Every timetable
 * edit sets `timetable_updated_at` on that row, so every API process sees the edit at once.
 */
export function createUpcomingPrayerLoader(pool: Pool, clock: Clock): UpcomingPrayerLoader {
  const cache = new LRUCache<string, CacheEntry>({ max: MAX_CACHE_ENTRY_COUNT });

  return async matches => {
    const now = clock.getNow();
    const prayers = new Map<string, UpcomingPrayer>();
    const uncachedIds: string[] = [];
    for (const { id, rowVersion } of matches.filter(match => match.type === 'mosque')) {
      const entry = cache.get(id);
      if (entry && isEntryValid(entry, rowVersion, now.getTime())) {
        prayers.set(id, entry.prayer);
      } else {
        uncachedIds.push(id);
      }
    }

    for (let index = 0; index < uncachedIds.length; index += BATCH_SIZE) {
      const entries = await loadEntries(pool, uncachedIds.slice(index, index + BATCH_SIZE), now);
      for (const [id, entry] of entries) {
        cache.set(id, entry);
        prayers.set(id, entry.prayer);
      }
    }
    return prayers;
  };
}

async function loadEntries(pool: Pool, ids: string[], now: Date): Promise<Map<string, CacheEntry>> {
  // Covers yesterday to tomorrow in every time zone.
  const utcDate = getZonedDate(now, 'UTC');
  const dateRange = {
    startDate: addCalendarDays(utcDate, -2),
    endDate: addCalendarDays(utcDate, 2),
  };

  const entries = new Map<string, CacheEntry>();
  for (const { id, rowVersion, timetable } of await listTimetablesByIds(pool, ids, dateRange)) {
    const prayer = findUpcomingPrayer(timetable, now);
    if (prayer) {
      entries.set(id, {
        prayer,
        rowVersion,
        startTimestamp: now.getTime(),
        endTimestamp: Date.parse(prayer.instant),
      });
    }
  }
  return entries;
}
