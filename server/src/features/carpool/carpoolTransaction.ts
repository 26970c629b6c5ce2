import type { CarpoolListing } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { findVisibleListing, lockListing } from './listingQueries';

/** An open transaction and the user who acts in it. */
export interface CarpoolTransaction {
  client: PoolClient;
  userId: string;
  now: Date;
}

/** Every write to a listing or its offers starts here, so they run one at a time per listing. */
export async function findListingForUpdate(
  { client, userId }: CarpoolTransaction,
  listingId: string,
): Promise<CarpoolListing | undefined> {
  await lockListing(client, listingId);
  // Only a statement that starts after the lock sees the offers that its last holder accepted.
  return findVisibleListing(client, listingId, userId);
}
