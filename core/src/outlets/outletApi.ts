import { buildPath } from '../api/buildPath';
import type { TimeFormat } from '../locale/formatDates';
import type { Language } from '../locale/language';

export const OUTLET_PATHS = {
  monthPdf: '/organizations/:organizationId/prayer-timetable.pdf',
} as const;

/** At the server's root, not under API_BASE_PATH. Only a listed organization has them. */
export const OUTLET_PAGE_PATHS = {
  publicPage: '/m/:slug',
  embed: '/m/:slug/embed',
  calendar: '/m/:slug/calendar.ics',
  display: '/m/:slug/display',
} as const;

/** Every outlet takes these as query parameters. */
export interface OutletOptions {
  language: Language;
  timeFormat: TimeFormat;
}

export const DEFAULT_OUTLET_OPTIONS: OutletOptions = { language: 'en', timeFormat: '24h' };

export function buildOutletPath(
  outlet: keyof typeof OUTLET_PAGE_PATHS,
  slug: string,
  options: Partial<OutletOptions> = {},
): string {
  const path = buildPath(OUTLET_PAGE_PATHS[outlet], { slug });
  const parameters = Object.entries(options).map(([name, value]) => `${name}=${value}`);
  return parameters.length > 0 ? `${path}?${parameters.join('&')}` : path;
}
