import {
  FINDER_PATHS,
  finderSearchSchema,
  type FinderResult,
  type FinderSearch,
  type Page,
} from '@riwaq/core';
import { buildOrganization } from './accountFixtures';
import type { StandInServer } from './standInServer';

export function buildFinderResult(overrides: Partial<FinderResult> = {}): FinderResult {
  const { id, type, name, address, isClaimed } = buildOrganization();
  return {
    id,
    type,
    name,
    address,
    isClaimed,
    latitude: 51.5238,
    longitude: -0.0548,
    distanceKm: 0.6,
    facilities: ['womens_area', 'parking'],
    imageId: null,
    upcomingPrayer: {
      prayer: 'asr',
      kind: 'iqamah',
      time: '14:15',
      instant: '2027-01-07T14:15:00.000Z',
      isCalculated: false,
    },
    ...overrides,
  };
}

/** `listResults` receives the search as the server would parse it from the URL. */
export function addFinderRoute(
  server: StandInServer,
  listResults: (search: FinderSearch) => FinderResult[],
): void {
  server.addRoute('GET', FINDER_PATHS.search, ({ query }): Page<FinderResult> => {
    const parameters = Object.entries(query).map(([name, value]) => [name, String(value ?? '')]);
    return {
      items: listResults(finderSearchSchema.parse(Object.fromEntries(parameters))),
      nextCursor: null,
    };
  });
}
