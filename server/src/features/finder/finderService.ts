import {
  calculateDistanceKm,
  idSchema,
  type FinderResult,
  type FinderSearch,
  type Page,
  type UpcomingPrayer,
} from '@riwaq/core';
import type { Pool } from 'pg';
import * as z from 'zod';
import { createPage, decodeCursor } from '../../http/pagination';
import { listMatches, listNearestMatches, type Match } from './finderQueries';
import type { ListingLoader } from './listingLoader';
import type { UpcomingPrayerLoader } from './upcomingPrayerLoader';

interface FinderContext {
  pool: Pool;
  loadListings: ListingLoader;
  loadUpcomingPrayers: UpcomingPrayerLoader;
}

type IqamahSortKey = [iqamahTimestamp: number, chordLength: number, id: string];

const distanceKeySchema = z.tuple([z.number(), idSchema]);
const iqamahKeySchema = z.tuple([z.number(), z.number(), idSchema]);

const NO_IQAMAH_TIMESTAMP = Number.MAX_SAFE_INTEGER;

async function createResults(
  { loadListings, loadUpcomingPrayers }: FinderContext,
  search: FinderSearch,
  matches: Match[],
): Promise<FinderResult[]> {
  const listings = await loadListings(matches);
  const prayers = await loadUpcomingPrayers(listings);
  return listings.map(listing => ({
    id: listing.id,
    type: listing.type,
    name: listing.name,
    address: listing.address,
    latitude: listing.latitude,
    longitude: listing.longitude,
    isClaimed: listing.isClaimed,
    facilities: listing.facilities,
    imageId: listing.imageId,
    distanceKm: calculateDistanceKm(search, listing),
    upcomingPrayer: prayers.get(listing.id) ?? null,
  }));
}

export async function searchByDistance(
  context: FinderContext,
  search: FinderSearch,
  cursor: string | undefined,
): Promise<Page<FinderResult>> {
  const matches = await listNearestMatches(
    context.pool,
    search,
    decodeCursor(cursor, distanceKeySchema),
  );
  const { items, nextCursor } = createPage(matches, ({ chordLength, id }) => [chordLength, id]);
  return { items: await createResults(context, search, items), nextCursor };
}

function getIqamahSortKey(
  { chordLength, id }: Match,
  prayer: UpcomingPrayer | undefined,
): IqamahSortKey {
  return [
    prayer?.kind === 'iqamah' ? Date.parse(prayer.instant) : NO_IQAMAH_TIMESTAMP,
    chordLength,
    id,
  ];
}

function compareSortKeys(first: IqamahSortKey, second: IqamahSortKey): number {
  return first[0] - second[0] || first[1] - second[1] || first[2].localeCompare(second[2]);
}

/**
 * Soonest iqamah first, then those without one, nearest first. An iqamah can follow a calculated
 * adhan, which SQL cannot compute, so every match in the radius is ranked here.
 */
export async function searchByIqamah(
  context: FinderContext,
  search: FinderSearch,
  cursor: string | undefined,
): Promise<Page<FinderResult>> {
  const previousKey = decodeCursor(cursor, iqamahKeySchema);
  const matches = await listMatches(context.pool, search);
  const prayers = await context.loadUpcomingPrayers(matches.filter(match => match.isClaimed));
  const rankedMatches = matches
    .map(match => ({ match, sortKey: getIqamahSortKey(match, prayers.get(match.id)) }))
    .filter(({ sortKey }) => !previousKey || compareSortKeys(sortKey, previousKey) > 0)
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));

  const { items, nextCursor } = createPage(rankedMatches, ({ sortKey }) => sortKey);
  const pageMatches = items.map(({ match }) => match);
  return { items: await createResults(context, search, pageMatches), nextCursor };
}
