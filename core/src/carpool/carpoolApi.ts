export const CARPOOL_PATHS = {
  listings: '/carpool/listings',
  listing: '/carpool/listings/:listingId',
  /** PUT closes the listing and DELETE reopens it. */
  closure: '/carpool/listings/:listingId/closure',
  offer: '/carpool/listings/:listingId/offers/:offerId',
  offerStatus: '/carpool/listings/:listingId/offers/:offerId/status',
} as const;

export const CARPOOL_DIRECTIONS = ['offer', 'request'] as const;
export type CarpoolDirection = (typeof CARPOOL_DIRECTIONS)[number];

type CarpoolListingStatus = 'open' | 'full' | 'closed';

export const CARPOOL_DECISIONS = ['accepted', 'rejected', 'withdrawn'] as const;
export type CarpoolDecision = (typeof CARPOOL_DECISIONS)[number];
export type CarpoolOfferStatus = 'pending' | CarpoolDecision;

export const MAX_CARPOOL_SEAT_COUNT = 7;

export interface CarpoolFilter {
  eventId?: string;
  organizationId?: string;
  direction?: CarpoolDirection;
  /** Only listings that the viewer posted or replied to. */
  isOwn?: boolean;
}

export interface CarpoolContact {
  email: string;
  /** May be empty. */
  phone: string;
}

export interface CarpoolListing {
  id: string;
  ownerId: string;
  ownerName: string;
  organizationId: string;
  organizationName: string;
  timeZone: string;
  eventId: string | null;
  eventTitle: string | null;
  isEventCancelled: boolean;
  direction: CarpoolDirection;
  /** The seats on offer, or on a request the seats needed, before any acceptance. */
  seatCount: number;
  remainingSeatCount: number;
  departsAt: string;
  origin: string;
  note: string;
  status: CarpoolListingStatus;
  /** 0 unless the viewer is the owner. */
  pendingOfferCount: number;
  ownOfferStatus: CarpoolOfferStatus | null;
}

/** A reply to a listing of either direction. */
export interface CarpoolOffer {
  id: string;
  authorId: string;
  authorName: string;
  seatCount: number;
  note: string;
  status: CarpoolOfferStatus;
  createdAt: string;
  /** Null for the listing's owner unless `status` is `accepted`. */
  contact: CarpoolContact | null;
}

export interface CarpoolListingDetail extends CarpoolListing {
  /** Null unless the viewer is the owner or has an accepted offer. */
  ownerContact: CarpoolContact | null;
  /** Every offer for the owner, and for anyone else only their own. */
  offers: CarpoolOffer[];
}
