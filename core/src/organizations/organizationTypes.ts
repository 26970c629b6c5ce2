import type { Coordinates } from '../geography/coordinates';
import type { PrayerTimetable } from '../prayer/prayerTypes';

export const ORGANIZATION_TYPES = ['mosque', 'school'] as const;
export type OrganizationType = (typeof ORGANIZATION_TYPES)[number];

/** Only a `listed` organization is public. The others are visible to their members alone. */
export type ListingStatus = 'pending' | 'listed' | 'unlisted';

export const ROLES = ['mosque_admin', 'school_admin', 'teacher', 'parent', 'student'] as const;
export type Role = (typeof ROLES)[number];

export const ADMIN_ROLES: readonly Role[] = ['mosque_admin', 'school_admin'];

export const FACILITY_KINDS = [
  'womens_area',
  'wudu',
  'parking',
  'step_free',
  'library',
  'classes',
  'funeral_service',
  'nikah_service',
  'community_hall',
  'childrens_area',
  'hearing_loop',
  'food_bank',
  'other',
] as const;
export type FacilityKind = (typeof FACILITY_KINDS)[number];

export interface OrganizationSummary extends Coordinates {
  id: string;
  type: OrganizationType;
  name: string;
  slug: string;
  address: string;
  timetable: PrayerTimetable;
}

export interface StaffMember {
  id: string;
  name: string;
  title: string;
  biography: string;
  imageId: string | null;
}

export interface Facility {
  id: string;
  kind: FacilityKind;
  /** Replaces the translated name of `kind` when not empty. */
  name: string;
}

export interface GalleryItem {
  id: string;
  imageId: string;
  caption: string;
}

export interface OrganizationDetail extends OrganizationSummary {
  listingStatus: ListingStatus;
  isClaimed: boolean;
  /** Set, as in `node/123`, when the listing came from OpenStreetMap and needs its attribution. */
  openStreetMapId: string | null;
  /** Markdown. */
  about: string;
  phone: string;
  website: string;
  youtubeChannelId: string | null;
  mixlrUsername: string | null;
  followerCount: number;
  staff: StaffMember[];
  facilities: Facility[];
  gallery: GalleryItem[];
}
