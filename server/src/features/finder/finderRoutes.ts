import { FINDER_PATHS, finderCountSchema, finderSearchSchema } from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { countMatches } from './finderQueries';
import { searchByDistance, searchByIqamah } from './finderService';
import { createListingLoader } from './listingLoader';
import { createUpcomingPrayerLoader } from './upcomingPrayerLoader';

export function registerFinderRoutes(router: Router, { pool, clock }: ServerContext): void {
  const finderContext = {
    pool,
    loadListings: createListingLoader(pool),
    loadUpcomingPrayers: createUpcomingPrayerLoader(pool, clock),
  };

  router.get(FINDER_PATHS.search, async (request, response) => {
    const { cursor, ...search } = finderSearchSchema.parse(request.query);
    const runSearch = search.sort === 'iqamah' ? searchByIqamah : searchByDistance;
    response.json(await runSearch(finderContext, search, cursor));
  });

  router.get(FINDER_PATHS.count, async (request, response) => {
    response.json(await countMatches(pool, finderCountSchema.parse(request.query)));
  });
}
