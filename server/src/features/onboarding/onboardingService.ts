import {
  ADMIN_ROLE_BY_ORGANIZATION_TYPE,
  getCountryCalculation,
  MAX_UNAPPROVED_REQUEST_COUNT,
  type ListingRequestKind,
  type OrganizationRegistration,
} from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError, NotFoundError } from '../../http/httpErrors';
import { lockUser } from '../auth/userQueries';
import { getNearestCity } from '../cities/cityService';
import { createSlug } from '../finder/createSlug';
import { assertTimeZoneSupported } from '../organizations/assertTimeZoneSupported';
import { insertMembership } from '../organizations/membershipQueries';
import { listAdminIds } from '../team/memberQueries';
import { deleteOrganization, insertPendingOrganization, lockListing } from './listingQueries';
import {
  countUnapprovedRequests,
  deleteRegistrationRequest,
  upsertListingRequest,
  type RequestSubmission,
} from './listingRequestQueries';
import { notifyOperators } from './notifyOperators';

async function submitListingRequest(
  client: PoolClient,
  kind: ListingRequestKind,
  submission: RequestSubmission,
): Promise<void> {
  await lockUser(client, submission.applicantId);
  await upsertListingRequest(client, kind, submission);
  const limit = MAX_UNAPPROVED_REQUEST_COUNT;
  if ((await countUnapprovedRequests(client, submission.applicantId)) > limit) {
    throw new ConflictError('LISTING_REQUEST_LIMIT_REACHED', { limit });
  }
  await notifyOperators(client);
}

async function lockPendingOrganization(client: PoolClient, organizationId: string): Promise<void> {
  if ((await lockListing(client, organizationId))?.listingStatus !== 'pending') {
    throw new ConflictError('LISTING_REQUEST_DECIDED');
  }
}

export async function registerOrganization(
  client: PoolClient,
  registration: OrganizationRegistration & RequestSubmission,
): Promise<void> {
  const { organizationId, applicantId, type, name, position } = registration;
  const isReplay = (await listAdminIds(client, organizationId)).includes(applicantId);
  if (isReplay) {
    return;
  }
  await assertTimeZoneSupported(client, registration.timeZone);
  const { countryCode } = await getNearestCity(position, 'en');
  await insertPendingOrganization(client, {
    ...registration,
    id: organizationId,
    slug: createSlug(name, organizationId.slice(0, 8)),
    calculation: getCountryCalculation(countryCode),
    createdAt: registration.submittedAt,
  });
  await insertMembership(
    client,
    organizationId,
    applicantId,
    ADMIN_ROLE_BY_ORGANIZATION_TYPE[type],
  );
  await submitListingRequest(client, 'registration', registration);
}

/** Any admin of a pending organization can replace its request, and so become the applicant. */
export async function resubmitRegistration(
  client: PoolClient,
  submission: RequestSubmission,
): Promise<void> {
  await lockPendingOrganization(client, submission.organizationId);
  await deleteRegistrationRequest(client, submission.organizationId);
  await submitListingRequest(client, 'registration', submission);
}

export async function withdrawRegistration(
  client: PoolClient,
  organizationId: string,
): Promise<void> {
  await lockPendingOrganization(client, organizationId);
  await deleteOrganization(client, organizationId);
}

export async function claimOrganization(
  client: PoolClient,
  submission: RequestSubmission,
): Promise<void> {
  const listing = await lockListing(client, submission.organizationId);
  if (listing?.listingStatus !== 'listed') {
    throw new NotFoundError('organization');
  }
  if (listing.isClaimed) {
    throw new ConflictError('ALREADY_CLAIMED');
  }
  await submitListingRequest(client, 'claim', submission);
}
