import { randomUUID } from 'node:crypto';
import type { Database } from '../../server/src/database/queries';
import { LONDON } from '../standIn/prayerFixtures';
import { insertRows } from './insertRows';

/** For tests and benchmarks: a listed, claimed mosque in London, unless `columns` says otherwise. */
export async function insertOrganization(
  database: Database,
  columns: Record<string, unknown>,
): Promise<{ id: string; slug: string }> {
  const id = randomUUID();
  const row = {
    id,
    slug: id,
    type: 'mosque',
    name: 'Masjid an-Noor',
    listing_status: 'listed',
    is_claimed: true,
    latitude: LONDON.latitude,
    longitude: LONDON.longitude,
    time_zone: LONDON.timeZone,
    calculation: { method: 'MuslimWorldLeague', asrSchool: 'standard' },
    created_at: new Date(),
    ...columns,
  };
  await insertRows(database, 'organizations', [row]);
  return { id: row.id, slug: row.slug };
}
