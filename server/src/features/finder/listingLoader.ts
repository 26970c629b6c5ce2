import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { listListingsByIds, type Listing, type Match } from './finderQueries';

/** Resolves to the listings in the order of `matches`, without any that were deleted meanwhile. */
export type ListingLoader = (matches: Match[]) => Promise<Listing[]>;

const MAX_CACHE_ENTRY_COUNT = 50_000;

/** Caches each listing until its row version changes, so every API process sees an edit at once. */
export function createListingLoader(pool: Pool): ListingLoader {
  const cache = new LRUCache<string, Listing>({ max: MAX_CACHE_ENTRY_COUNT });

  function findCurrentListing({ id, rowVersion }: Match): Listing | undefined {
    const listing = cache.get(id);
    return listing?.rowVersion === rowVersion ? listing : undefined;
  }

  return async matches => {
    const cachedListings = matches.map(findCurrentListing);
    if (cachedListings.every(listing => listing !== undefined)) {
      return cachedListings;
    }
    const listings = await listListingsByIds(
      pool,
      matches.map(match => match.id),
    );
    listings.forEach(listing => cache.set(listing.id, listing));
    return listings;
  };
}
