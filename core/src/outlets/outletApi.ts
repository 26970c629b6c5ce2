import { buildPath } from '../api/buildPath';
import type { CommunityEvent } from '../events/eventApi';
import type { TimeFormat } from '../locale/formatDates';
import type { Language } from '../locale/language';
import type { PrayerTimetable } from '../prayer/prayerTypes';

export const OUTLET_PATHS = {
  monthPdf: '/organizations/:organizationId/prayer-timetable.pdf',
  posterPdf: '/organizations/:organizationId/poster.pdf',
  hallDisplay: '/hall-displays/:slug',
} as const;

/** At the server's root, not under API_BASE_PATH. Only a listed organization has them. */
export const OUTLET_PAGE_PATHS = {
  publicPage: '/m/:slug',
  embed: '/m/:slug/embed',
  calendar: '/m/:slug/calendar.ics',
  display: '/m/:slug/display',
} as const;

export type OutletName = keyof typeof OUTLET_PAGE_PATHS;

/** Every outlet takes these as query parameters. */
export interface OutletOptions {
  language: Language;
  timeFormat: TimeFormat;
}

export const DEFAULT_OUTLET_OPTIONS: OutletOptions = { language: 'en', timeFormat: '24h' };

export interface HallDisplayContent {
  name: string;
  timetable: PrayerTimetable;
  events: CommunityEvent[];
}

/** The query holds only the options that differ from their default. */
export function buildOutletPath(
  outlet: OutletName,
  slug: string,
  options = DEFAULT_OUTLET_OPTIONS,
): string {
  const path = buildPath(OUTLET_PAGE_PATHS[outlet], { slug });
  const parameters = (['language', 'timeFormat'] as const)
    .filter(name => options[name] !== DEFAULT_OUTLET_OPTIONS[name])
    .map(name => `${name}=${options[name]}`);
  return parameters.length > 0 ? `${path}?${parameters.join('&')}` : path;
}
