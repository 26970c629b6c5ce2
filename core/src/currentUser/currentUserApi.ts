import type { Language } from '../locale/language';
import type {
  ListingStatus,
  OrganizationSummary,
  OrganizationType,
  Role,
} from '../organizations/organizationTypes';

export const CURRENT_USER_PATHS = {
  currentUser: '/me',
  homeMosque: '/me/home-mosque',
  follows: '/me/follows',
  follow: '/me/follows/:organizationId',
} as const;

export interface Membership {
  organizationId: string;
  organizationName: string;
  organizationType: OrganizationType;
  listingStatus: ListingStatus;
  timeZone: string;
  role: Role;
}

export interface CurrentUser {
  id: string;
  email: string;
  name: string;
  language: Language;
  isEmailVerified: boolean;
  isOperator: boolean;
  /** Always one of the followed organizations. */
  homeMosqueId: string | null;
  premiumUntil: string | null;
  memberships: Membership[];
}

export const MAX_FOLLOW_COUNT = 50;

export interface FollowedOrganizations {
  items: OrganizationSummary[];
  /** The timetables reach CACHED_DAY_COUNT days past this instant. */
  fetchedAt: string;
}
