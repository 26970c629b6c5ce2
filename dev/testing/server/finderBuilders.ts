import {
  calculateDestination,
  type FinderResult,
  type IqamahRule,
  type WallClockTime,
} from '@riwaq/core';
import type { Test } from 'supertest';
import { LONDON } from '../../standIn/prayerFixtures';
import { createOrganization, type ColumnValues } from './builders';
import type { TestServer } from './testServer';

const DEFAULT_SEARCH = { latitude: LONDON.latitude, longitude: LONDON.longitude, radiusKm: 5 };

/** An organization due east of the default search position. */
export function createAtDistance(
  server: TestServer,
  distanceKm: number,
  columns: ColumnValues = {},
): Promise<{ id: string }> {
  return createOrganization(server, {
    ...calculateDestination(LONDON, 90, distanceKm),
    ...columns,
  });
}

export function buildAsrRules(time: WallClockTime): IqamahRule[] {
  return [{ prayer: 'asr', startDate: '2027-01-01', kind: 'fixed', time }];
}

export function requestPage(server: TestServer, search = {}): Test {
  return server.guest.get('/organizations', { ...DEFAULT_SEARCH, ...search });
}

export async function listAllResults(server: TestServer, search = {}): Promise<FinderResult[]> {
  const results: FinderResult[] = [];
  let cursor = '';
  do {
    const { body } = await requestPage(server, { ...search, cursor }).expect(200);
    results.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return results;
}

export async function listNames(server: TestServer, search = {}): Promise<string[]> {
  return (await listAllResults(server, search)).map(result => result.name);
}
