import {
  hasCarpoolDeparted,
  isCarpoolOfferActive,
  toInstant,
  type CarpoolListing,
  type CarpoolListingDetail,
  type CarpoolListingInput,
} from '@riwaq/core';
import type { Pool } from 'pg';
import {
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  requireFound,
} from '../../http/httpErrors';
import { findVisibleEvent } from '../events/eventListQueries';
import { recordPost } from '../moderation/postRateLimit';
import { findVisibleOrganization } from '../organizations/organizationQueries';
import { sendCarpoolNotice } from './carpoolNotices';
import { findListingForUpdate, type CarpoolTransaction } from './carpoolTransaction';
import {
  deleteListing,
  findOwnerContact,
  findVisibleListing,
  listUpcomingCarpools,
  updateListingClosure,
  upsertListing,
  type ListingWrite,
} from './listingQueries';
import { listVisibleOffers } from './offerQueries';
import { decideOffer, rejectOffersUnlessOpen } from './offerService';

function requireOwner(listing: CarpoolListing, userId: string): void {
  if (listing.ownerId !== userId) {
    throw new ForbiddenError();
  }
}

export async function getListingDetail(
  pool: Pool,
  listingId: string,
  viewerId: string,
): Promise<CarpoolListingDetail> {
  const [listing, ownerContact = null, offers] = await Promise.all([
    findVisibleListing(pool, listingId, viewerId),
    findOwnerContact(pool, listingId, viewerId),
    listVisibleOffers(pool, listingId, viewerId),
  ]);
  return { ...requireFound(listing, 'listing'), ownerContact, offers };
}

/** Checks the destination and the departure of `input`, and returns the departure instant. */
async function resolveDeparture(
  { client, userId, now }: CarpoolTransaction,
  input: CarpoolListingInput,
): Promise<string> {
  const { timeZone } = requireFound(
    await findVisibleOrganization(client, input.organizationId, userId),
    'organization',
  );
  const departsAt = toInstant(input.departureDate, input.departureTime, timeZone).toISOString();
  if (hasCarpoolDeparted({ departsAt }, now)) {
    throw new InvalidFieldError('departureTime', 'carpoolDepartureInPast');
  }
  if (input.eventId) {
    const event = requireFound(await findVisibleEvent(client, input.eventId, userId), 'event');
    if (event.isCancelled) {
      throw new ConflictError('EVENT_NOT_ACTIVE', { eventId: event.id });
    }
    if (departsAt >= event.endsAt) {
      throw new InvalidFieldError('departureTime', 'carpoolDepartureAfterEvent');
    }
  }
  return departsAt;
}

async function updateListing(transaction: CarpoolTransaction, write: ListingWrite): Promise<void> {
  const { client, userId } = transaction;
  const previous = requireFound(await findListingForUpdate(transaction, write.id), 'listing');
  requireOwner(previous, userId);
  const offers = (await listVisibleOffers(client, write.id, userId)).filter(isCarpoolOfferActive);
  const hasChanged = (...fields: (keyof ListingWrite & keyof CarpoolListing)[]): boolean =>
    fields.some(field => write[field] !== previous[field]);

  if (offers.length > 0 && hasChanged('direction', 'organizationId', 'eventId')) {
    throw new ConflictError('CARPOOL_LISTING_HAS_OFFERS', { listingId: write.id });
  }
  const acceptedSeatCount = previous.seatCount - previous.remainingSeatCount;
  if (write.seatCount < acceptedSeatCount) {
    throw new InvalidFieldError('seatCount', 'carpoolSeatsAccepted', acceptedSeatCount);
  }
  await upsertListing(client, write);
  if (hasChanged('departsAt', 'origin')) {
    await sendCarpoolNotice(transaction, {
      kind: 'changed',
      listing: { ...previous, ...write },
      userIds: offers.map(offer => offer.authorId),
    });
  }
  await rejectOffersUnlessOpen(transaction, write.id);
}

export async function saveListing(
  transaction: CarpoolTransaction,
  listingId: string,
  input: CarpoolListingInput,
): Promise<void> {
  const { client, userId, now } = transaction;
  const departsAt = await resolveDeparture(transaction, input);
  const write = { ...input, id: listingId, ownerId: userId, departsAt };
  const { isNew } = await recordPost(
    client,
    { postType: 'carpool_listing', postId: listingId, authorId: userId },
    now,
  );
  return isNew ? upsertListing(client, write) : updateListing(transaction, write);
}

/** Closing rejects the pending offers and keeps the accepted ones. */
export async function setListingClosure(
  transaction: CarpoolTransaction,
  listingId: string,
  isClosed: boolean,
): Promise<void> {
  const listing = requireFound(await findListingForUpdate(transaction, listingId), 'listing');
  requireOwner(listing, transaction.userId);
  await updateListingClosure(transaction.client, listingId, isClosed);
  await rejectOffersUnlessOpen(transaction, listingId);
}

export async function removeListing(
  transaction: CarpoolTransaction,
  listingId: string,
): Promise<void> {
  const { client, userId, now } = transaction;
  const listing = await findListingForUpdate(transaction, listingId);
  if (!listing) {
    return;
  }
  requireOwner(listing, userId);
  if (!hasCarpoolDeparted(listing, now)) {
    const offers = await listVisibleOffers(client, listingId, userId);
    const userIds = offers.filter(isCarpoolOfferActive).map(offer => offer.authorId);
    await sendCarpoolNotice(transaction, { kind: 'removed', listing, userIds });
  }
  await deleteListing(client, listingId);
}

/** Call before deleting the user's account: the cascade alone would tell nobody. */
export async function cancelCarpoolsOfUser(transaction: CarpoolTransaction): Promise<void> {
  const { client, userId, now } = transaction;
  for (const { listingId, offerId } of await listUpcomingCarpools(client, userId, now)) {
    if (offerId) {
      await decideOffer(transaction, { listingId, offerId }, 'withdrawn');
    } else {
      await removeListing(transaction, listingId);
    }
  }
}
