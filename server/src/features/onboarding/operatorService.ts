import {
  ADMIN_ROLE_BY_ORGANIZATION_TYPE,
  type ListingDecision,
  type ListingRequest,
  type ListingStatusChange,
} from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { enqueueJob } from '../../jobs/jobQueue';
import { insertMembership } from '../organizations/membershipQueries';
import { listAdminIds } from '../team/memberQueries';
import { lockListing, markOrganizationClaimed, updateListingStatus } from './listingQueries';
import { findListingRequest, updateRequestDecision } from './listingRequestQueries';
import { sendDecisionEmailJob, sendListingStatusEmailJob } from './onboardingJobs';

/** The lock is on the organization, so that two rival claims cannot both be approved. */
async function lockListingRequest(client: PoolClient, requestId: string): Promise<ListingRequest> {
  const { organization } = requireFound(await findListingRequest(client, requestId), 'request');
  await lockListing(client, organization.id);
  return requireFound(await findListingRequest(client, requestId), 'request');
}

async function approveRequest(
  client: PoolClient,
  { kind, organization, applicant }: ListingRequest,
): Promise<void> {
  if (kind === 'registration') {
    await updateListingStatus(client, organization.id, 'listed');
    return;
  }
  if (organization.isClaimed) {
    throw new ConflictError('ALREADY_CLAIMED');
  }
  await markOrganizationClaimed(client, organization.id);
  await insertMembership(
    client,
    organization.id,
    applicant.id,
    ADMIN_ROLE_BY_ORGANIZATION_TYPE[organization.type],
  );
}

export async function decideListingRequest(
  client: PoolClient,
  requestId: string,
  decision: ListingDecision,
): Promise<void> {
  const request = await lockListingRequest(client, requestId);
  if (request.status === decision.status) {
    return;
  }
  if (request.status !== 'pending') {
    throw new ConflictError('LISTING_REQUEST_DECIDED');
  }
  if (decision.status === 'approved') {
    await approveRequest(client, request);
  }
  await updateRequestDecision(client, requestId, decision);
  await enqueueJob(client, sendDecisionEmailJob, { requestId });
}

export async function changeListingStatus(
  client: PoolClient,
  organizationId: string,
  change: ListingStatusChange,
): Promise<void> {
  const listing = requireFound(await lockListing(client, organizationId), 'organization');
  if (listing.listingStatus === 'pending') {
    throw new ConflictError('REGISTRATION_NOT_APPROVED');
  }
  if (listing.listingStatus === change.listingStatus) {
    return;
  }
  await updateListingStatus(client, organizationId, change.listingStatus);
  for (const adminId of await listAdminIds(client, organizationId)) {
    await enqueueJob(client, sendListingStatusEmailJob, {
      adminId,
      organizationName: listing.name,
      change,
    });
  }
}
