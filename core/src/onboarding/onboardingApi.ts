import type { Coordinates } from '../geography/coordinates';
import type { ListingStatus, OrganizationType } from '../organizations/organizationTypes';

export const ONBOARDING_PATHS = {
  newOrganization: '/registrations/:organizationId',
  registration: '/organizations/:organizationId/registration',
  claim: '/organizations/:organizationId/claim',
  ownRequests: '/me/listing-requests',
} as const;

export const OPERATOR_PATHS = {
  requestCounts: '/operator/listing-request-counts',
  requests: '/operator/listing-requests',
  decision: '/operator/listing-requests/:requestId/decision',
  listings: '/operator/listings',
  listingStatus: '/operator/listings/:organizationId/status',
} as const;

/** Per user, counting registrations and claims that are pending or rejected. */
export const MAX_UNAPPROVED_REQUEST_COUNT = 5;

export const LISTING_REQUEST_KINDS = ['registration', 'claim'] as const;
export type ListingRequestKind = (typeof LISTING_REQUEST_KINDS)[number];
type ListingRequestStatus = 'pending' | 'approved' | 'rejected';

/** What waits for an operator: listing requests of each kind, and reported posts. */
export const REVIEW_QUEUES = ['registration', 'claim', 'report'] as const;
export type ReviewQueue = (typeof REVIEW_QUEUES)[number];
export type ReviewCounts = Record<ReviewQueue, number>;

/** All that an operator can read of an organization. */
export interface OrganizationListing extends Coordinates {
  id: string;
  type: OrganizationType;
  name: string;
  address: string;
  phone: string;
  website: string;
  timeZone: string;
  listingStatus: ListingStatus;
  isClaimed: boolean;
}

export interface ListingRequest {
  id: string;
  kind: ListingRequestKind;
  status: ListingRequestStatus;
  organization: OrganizationListing;
  applicant: { id: string; name: string; email: string };
  applicantTitle: string;
  /** How an operator can check that the applicant represents the organization. */
  evidence: string;
  rejectionReason: string;
  submittedAt: string;
}
