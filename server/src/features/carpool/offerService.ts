import {
  hasCarpoolDeparted,
  hasEnoughCarpoolSeats,
  isCarpoolOfferActive,
  type CarpoolDecision,
  type CarpoolListing,
  type CarpoolOffer,
  type CarpoolOfferInput,
} from '@riwaq/core';
import { ConflictError, ForbiddenError, NotFoundError, requireFound } from '../../http/httpErrors';
import { recordPost } from '../moderation/postRateLimit';
import { sendCarpoolNotice } from './carpoolNotices';
import { findListingForUpdate, type CarpoolTransaction } from './carpoolTransaction';
import { findVisibleListing } from './listingQueries';
import {
  listActiveOffersBetweenUsers,
  listVisibleOffers,
  rejectPendingOffers,
  updateOfferStatus,
  upsertOffer,
  type OfferKey,
} from './offerQueries';

function requireAvailableSeats(listing: CarpoolListing, seatCount: number, now: Date): void {
  if (hasCarpoolDeparted(listing, now)) {
    throw new ConflictError('CARPOOL_DEPARTED', { departsAt: listing.departsAt });
  }
  if (listing.status !== 'open') {
    throw new ConflictError(listing.status === 'full' ? 'CARPOOL_FULL' : 'CARPOOL_CLOSED');
  }
  if (!hasEnoughCarpoolSeats(listing, seatCount)) {
    throw new ConflictError('CARPOOL_NOT_ENOUGH_SEATS', { count: listing.remainingSeatCount });
  }
}

function isOfferUnchanged(
  offer: CarpoolOffer,
  { seatCount, note, phone }: CarpoolOfferInput,
): boolean {
  return offer.seatCount === seatCount && offer.note === note && offer.contact?.phone === phone;
}

/** Creates the user's one offer on a listing, or edits it while it is pending. */
export async function saveOffer(
  transaction: CarpoolTransaction,
  { listingId, offerId }: OfferKey,
  input: CarpoolOfferInput,
): Promise<void> {
  const { client, userId: authorId, now } = transaction;
  const { isNew } = await recordPost(
    client,
    { postType: 'carpool_offer', postId: offerId, authorId },
    now,
  );
  const listing = requireFound(await findListingForUpdate(transaction, listingId), 'listing');
  if (listing.ownerId === authorId) {
    throw new ConflictError('CARPOOL_OWN_LISTING', { listingId });
  }
  const [existingOffer] = await listVisibleOffers(client, listingId, authorId);
  if (existingOffer) {
    if (existingOffer.id !== offerId) {
      throw new ConflictError('CARPOOL_ALREADY_REPLIED', { offerId: existingOffer.id });
    }
    if (isOfferUnchanged(existingOffer, input)) {
      return;
    }
    if (existingOffer.status !== 'pending') {
      throw new ConflictError('CARPOOL_OFFER_DECIDED', { status: existingOffer.status });
    }
  } else if (!isNew) {
    throw new NotFoundError('offer');
  }

  requireAvailableSeats(listing, input.seatCount, now);
  const { authorName } = requireFound(
    await upsertOffer(client, { ...input, listingId, offerId, authorId }, now),
    'offer',
  );
  if (!existingOffer) {
    const userIds = [listing.ownerId];
    await sendCarpoolNotice(transaction, {
      kind: 'replied',
      listing,
      userIds,
      actorName: authorName,
    });
  }
}

/** Rejects the pending offers of a locked listing that is full or closed, and tells their authors. */
export async function rejectOffersUnlessOpen(
  transaction: CarpoolTransaction,
  listingId: string,
): Promise<void> {
  const { client, userId } = transaction;
  const listing = requireFound(await findVisibleListing(client, listingId, userId), 'listing');
  if (listing.status !== 'open') {
    const userIds = await rejectPendingOffers(client, listingId);
    await sendCarpoolNotice(transaction, { kind: listing.status, listing, userIds });
  }
}

/** The listing's owner accepts or rejects, and the offer's author withdraws. */
export async function decideOffer(
  transaction: CarpoolTransaction,
  { listingId, offerId }: OfferKey,
  decision: CarpoolDecision,
): Promise<void> {
  const { client, userId, now } = transaction;
  const listing = requireFound(await findListingForUpdate(transaction, listingId), 'listing');
  const offers = await listVisibleOffers(client, listingId, userId);
  const offer = requireFound(
    offers.find(({ id }) => id === offerId),
    'offer',
  );
  const owner = { id: listing.ownerId, name: listing.ownerName };
  const author = { id: offer.authorId, name: offer.authorName };
  const [actor, recipient] = decision === 'withdrawn' ? [author, owner] : [owner, author];

  if (userId !== actor.id) {
    throw new ForbiddenError();
  }
  if (offer.status === decision) {
    return;
  }
  if (decision === 'accepted') {
    requireAvailableSeats(listing, offer.seatCount, now);
  }
  if (!isCarpoolOfferActive(offer)) {
    throw new ConflictError('CARPOOL_OFFER_DECIDED', { status: offer.status });
  }
  await updateOfferStatus(client, offerId, decision);
  await sendCarpoolNotice(transaction, {
    kind: decision,
    listing,
    userIds: [recipient.id],
    actorName: actor.name,
  });
  await rejectOffersUnlessOpen(transaction, listingId);
}

/** Withdraws the user's offers to `otherUserId`, and rejects those from them. */
export async function cancelOffersBetweenUsers(
  transaction: CarpoolTransaction,
  otherUserId: string,
): Promise<void> {
  const { client, userId, now } = transaction;
  for (const offer of await listActiveOffersBetweenUsers(client, [userId, otherUserId], now)) {
    await decideOffer(transaction, offer, offer.authorId === userId ? 'withdrawn' : 'rejected');
  }
}
