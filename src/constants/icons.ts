import type { DailyTime, FacilityKind, OrganizationType } from '@riwaq/core';
import type glyphMap from '../assets/iconGlyphs.json';

/** Material Design icons. To add one, see scripts/generateFonts.ts. */
export type IconName = keyof typeof glyphMap;

export const ORGANIZATION_ICONS: Record<OrganizationType, IconName> = {
  mosque: 'mosque',
  school: 'school',
};

export const PRAYER_ICONS: Record<DailyTime | 'jumuah', IconName> = {
  fajr: 'weather-sunset-up',
  sunrise: 'weather-sunset',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
  jumuah: 'account-group-outline',
};

export const FACILITY_ICONS: Record<FacilityKind, IconName> = {
  womens_area: 'human-female',
  wudu: 'water-outline',
  parking: 'parking',
  step_free: 'wheelchair-accessibility',
  library: 'bookshelf',
  classes: 'school-outline',
  funeral_service: 'flower-outline',
  nikah_service: 'ring',
  community_hall: 'account-group-outline',
  childrens_area: 'human-child',
  hearing_loop: 'ear-hearing',
  food_bank: 'food-apple-outline',
  other: 'star-outline',
};
