import {
  EVENT_PATHS,
  FINDER_PATHS,
  MESSAGE_PATHS,
  ONBOARDING_PATHS,
  PROFILE_PATHS,
  TEAM_PATHS,
  type Invitation,
  type ListingRequest,
  type OrganizationListing,
  type PortalOverview,
  type ReceivedInvitation,
} from '@riwaq/core';
import { createSeedId, SEED_MOSQUE_ID } from '../seed/seedIds';
import { TEST_LOGINS } from '../seed/testLogins';
import { buildOrganization } from './accountFixtures';
import { TEST_START_TIME } from './fakeClock';
import { LONDON } from './prayerFixtures';
import type { StandInServer } from './standInServer';

export function buildPortalOverview(overrides: Partial<PortalOverview> = {}): PortalOverview {
  return {
    newFollowerCount: 0,
    adminCount: 1,
    unconfirmedMemberCount: 0,
    lastEnteredDate: null,
    ...overrides,
  };
}

export function buildOrganizationListing(
  overrides: Partial<OrganizationListing> = {},
): OrganizationListing {
  return { ...buildOrganization(), timeZone: LONDON.timeZone, ...overrides };
}

export function buildListingRequest(overrides: Partial<ListingRequest> = {}): ListingRequest {
  return {
    id: createSeedId('listing request'),
    kind: 'registration',
    status: 'pending',
    organization: buildOrganizationListing({ listingStatus: 'pending' }),
    applicant: TEST_LOGINS.member,
    applicantTitle: 'Secretary',
    evidence: 'Ring the office.',
    rejectionReason: '',
    submittedAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildInvitation(overrides: Partial<Invitation> = {}): Invitation {
  return {
    id: createSeedId('invitation'),
    role: 'mosque_admin',
    status: 'open',
    email: null,
    code: 'ABCDE23456',
    redeemer: null,
    studentNames: [],
    expiresAt: '2027-01-21T13:09:00Z',
    ...overrides,
  };
}

export function buildReceivedInvitation(
  overrides: Partial<ReceivedInvitation> = {},
): ReceivedInvitation {
  return {
    id: createSeedId('invitation'),
    organizationId: SEED_MOSQUE_ID,
    organizationName: 'Masjid an-Noor',
    role: 'mosque_admin',
    status: 'open',
    inviterName: 'Yusuf Karim',
    needsConfirmation: true,
    ...overrides,
  };
}

/** Answers the reads of the onboarding, team and overview screens with no data. */
export function addEmptyPortalRoutes(server: StandInServer): void {
  for (const path of [
    FINDER_PATHS.search,
    TEAM_PATHS.members,
    TEAM_PATHS.invitations,
    EVENT_PATHS.managedList,
    MESSAGE_PATHS.notices,
  ]) {
    server.addRoute('GET', path, () => ({ items: [], nextCursor: null }));
  }
  server.addRoute('GET', ONBOARDING_PATHS.ownRequests, () => []);
  server.addRoute('GET', TEAM_PATHS.redeemedInvitations, () => []);
  server.addRoute('GET', PROFILE_PATHS.overview, () => buildPortalOverview());
}
