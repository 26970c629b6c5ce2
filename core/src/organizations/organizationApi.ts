export const ORGANIZATION_PATHS = {
  detail: '/organizations/:organizationId',
  prayerTimetable: '/organizations/:organizationId/prayer-timetable',
  image: '/images/:imageId/:size',
} as const;

export const IMAGE_SIZES = ['thumbnail', 'full'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** An organization's `timetable` holds entered rows from yesterday to this many days ahead. */
export const CACHED_DAY_COUNT = 30;
