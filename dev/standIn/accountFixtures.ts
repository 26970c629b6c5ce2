import {
  AUTH_PATHS,
  CURRENT_USER_PATHS,
  homeMosqueSchema,
  ORGANIZATION_PATHS,
  signInSchema,
  signUpSchema,
  type CurrentUser,
  type FollowedOrganizations,
  type Membership,
  type OrganizationDetail,
  type Role,
  type SessionTokens,
} from '@riwaq/core';
import { SEED_MOSQUE_ID, SEED_SCHOOL_ID } from '../seed/seedIds';
import { TEST_LOGINS } from '../seed/testLogins';
import { TEST_START_TIME } from './fakeClock';
import { buildTimetable, LONDON } from './prayerFixtures';
import { StandInError, type StandInServer } from './standInServer';

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    ...TEST_LOGINS.member,
    language: 'en',
    isEmailVerified: true,
    isOperator: false,
    homeMosqueId: null,
    premiumUntil: null,
    memberships: [],
    ...overrides,
  };
}

/** In the mosque SEED_MOSQUE_ID for `mosque_admin`, and otherwise in the school SEED_SCHOOL_ID. */
export function buildMembership(role: Role, overrides: Partial<Membership> = {}): Membership {
  const organization =
    role === 'mosque_admin'
      ? ({
          organizationId: SEED_MOSQUE_ID,
          organizationName: 'Masjid an-Noor',
          organizationType: 'mosque',
        } as const)
      : ({
          organizationId: SEED_SCHOOL_ID,
          organizationName: 'Noor Academy',
          organizationType: 'school',
        } as const);
  return {
    ...organization,
    role,
    listingStatus: 'listed',
    timeZone: LONDON.timeZone,
    ...overrides,
  };
}

export function buildOrganization(overrides: Partial<OrganizationDetail> = {}): OrganizationDetail {
  return {
    id: SEED_MOSQUE_ID,
    type: 'mosque',
    name: 'Masjid an-Noor',
    slug: 'masjid-an-noor',
    address: '14 Mill Lane, London',
    latitude: LONDON.latitude,
    longitude: LONDON.longitude,
    timetable: buildTimetable(),
    listingStatus: 'listed',
    isClaimed: true,
    openStreetMapId: null,
    about: '',
    phone: '',
    website: '',
    youtubeChannelId: null,
    mixlrUsername: null,
    followerCount: 0,
    staff: [],
    facilities: [],
    gallery: [],
    ...overrides,
  };
}

export interface AccountFixtures {
  user: CurrentUser;
  organizations: OrganizationDetail[];
  followedIds: string[];
}

export function addAccountRoutes(
  server: StandInServer,
  { user, organizations, followedIds }: AccountFixtures,
): void {
  const tokens: SessionTokens = {
    userId: user.id,
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
  };
  const follows = new Set<string | undefined>(followedIds);

  function getOrganization(organizationId: string | undefined): OrganizationDetail {
    const organization = organizations.find(({ id }) => id === organizationId);
    if (!organization) {
      throw new StandInError(404, 'NOT_FOUND');
    }
    return organization;
  }

  server.addRoute('POST', AUTH_PATHS.signIn, ({ body }) => signInSchema.parse(body) && tokens);
  server.addRoute('POST', AUTH_PATHS.signUp, ({ body }) => signUpSchema.parse(body) && tokens);
  server.addRoute('POST', AUTH_PATHS.refresh, () => tokens);
  server.addRoute('POST', AUTH_PATHS.signOut, () => undefined);
  server.addRoute('GET', CURRENT_USER_PATHS.currentUser, () => user);
  server.addRoute('PUT', CURRENT_USER_PATHS.homeMosque, ({ body }) => {
    user.homeMosqueId = homeMosqueSchema.parse(body).organizationId;
  });
  server.addRoute('GET', CURRENT_USER_PATHS.follows, (): FollowedOrganizations => ({
    items: organizations.filter(({ id }) => follows.has(id) || id === user.homeMosqueId),
    fetchedAt: TEST_START_TIME,
  }));
  server.addRoute(
    'PUT',
    CURRENT_USER_PATHS.follow,
    ({ params }) => void follows.add(params.organizationId),
  );
  server.addRoute(
    'DELETE',
    CURRENT_USER_PATHS.follow,
    ({ params }) => void follows.delete(params.organizationId),
  );
  server.addRoute('GET', ORGANIZATION_PATHS.detail, ({ params }) =>
    getOrganization(params.organizationId),
  );
  server.addRoute(
    'GET',
    ORGANIZATION_PATHS.prayerTimetable,
    ({ params }) => getOrganization(params.organizationId).timetable,
  );
}
