import type { CalendarDate } from '../time/calendarDate';

export const PROFILE_PATHS = {
  overview: '/organizations/:organizationId/overview',
  profile: '/organizations/:organizationId/profile',
  mediaLinks: '/organizations/:organizationId/media-links',
  facilities: '/organizations/:organizationId/facilities',
  staffMember: '/organizations/:organizationId/staff/:itemId',
  staffPhoto: '/organizations/:organizationId/staff/:itemId/photo',
  staffOrder: '/organizations/:organizationId/staff-order',
  galleryItem: '/organizations/:organizationId/gallery/:itemId',
  galleryOrder: '/organizations/:organizationId/gallery-order',
} as const;

export const MAX_STAFF_MEMBER_COUNT = 60;
export const MAX_GALLERY_ITEM_COUNT = 60;
export const MAX_FACILITY_COUNT = 40;
export const MAX_IMAGE_MEGABYTES = 15;
export const MAX_IMAGE_BYTE_COUNT = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 65;

/** The figures of the portal home that an OrganizationDetail lacks. */
export interface PortalOverview {
  /** In the last 7 days. */
  newFollowerCount: number;
  adminCount: number;
  unconfirmedMemberCount: number;
  /** The end of the run of entered days that starts today. Null when today has no entered times. */
  lastEnteredDate: CalendarDate | null;
}
