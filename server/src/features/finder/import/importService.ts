import type { Pool } from 'pg';
import { runInTransaction } from '../../../database/queries';
import { insertNewListings, updateUnclaimedListings } from './importQueries';
import { createMosqueListing, isMosque, type MosqueListing } from './mosqueListing';
import { InvalidMapFileError, parseMapFile } from './parseMapFile';

export interface ImportSummary {
  mosqueCount: number;
  addedCount: number;
  updatedCount: number;
}

const BATCH_SIZE = 5000;

async function parseListings(fileText: string): Promise<MosqueListing[]> {
  const listingsById = new Map<string, MosqueListing>();
  for (const element of parseMapFile(fileText).filter(isMosque)) {
    const listing = await createMosqueListing(element);
    listingsById.set(listing.openStreetMapId, listing);
  }
  if (listingsById.size === 0) {
    throw new InvalidMapFileError(
      'no element is tagged as a mosque (amenity=place_of_worship, religion=muslim)',
    );
  }
  return [...listingsById.values()];
}

/** Imports all of the file's mosques or, on any error, none. */
export async function importMosques(
  pool: Pool,
  fileText: string,
  now: Date,
): Promise<ImportSummary> {
  const listings = await parseListings(fileText);
  return runInTransaction(pool, async client => {
    const summary = { mosqueCount: listings.length, addedCount: 0, updatedCount: 0 };
    for (let index = 0; index < listings.length; index += BATCH_SIZE) {
      const batch = listings.slice(index, index + BATCH_SIZE);
      summary.updatedCount += await updateUnclaimedListings(client, batch);
      summary.addedCount += await insertNewListings(client, batch, now);
    }
    return summary;
  });
}
