import type { CarpoolListing, CarpoolOfferStatus } from './carpoolApi';

export function hasCarpoolDeparted({ departsAt }: { departsAt: string }, now: Date): boolean {
  return new Date(departsAt) <= now;
}

export function isCarpoolOfferActive({ status }: { status: CarpoolOfferStatus }): boolean {
  return status === 'pending' || status === 'accepted';
}

/** A car cannot take more passengers than it has seats, but a request can accept a larger car. */
export function hasEnoughCarpoolSeats(
  listing: Pick<CarpoolListing, 'direction' | 'remainingSeatCount'>,
  seatCount: number,
): boolean {
  return listing.remainingSeatCount >= (listing.direction === 'offer' ? seatCount : 1);
}
