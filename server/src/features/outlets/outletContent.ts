import {
  addCalendarDays,
  getZonedDate,
  type CommunityEvent,
  type OrganizationDetail,
} from '@riwaq/core';
import type { ServerContext } from '../../serverContext';
import { listUpcomingEvents } from '../events/eventListQueries';
import { getOrganizationDetail } from '../organizations/organizationQueries';

export interface OutletContent {
  organization: OrganizationDetail;
  events: CommunityEvent[];
  now: Date;
  publicUrl: string;
}

/** The entered days cover this month and the next in every time zone. */
const PAST_DAY_COUNT = 32;
const FUTURE_DAY_COUNT = 63;
const MAX_EVENT_COUNT = 30;

export async function loadOutletContent(
  { pool, clock, publicUrl }: ServerContext,
  organizationId: string,
): Promise<OutletContent> {
  const now = clock.getNow();
  const utcDate = getZonedDate(now, 'UTC');
  const [organization, events] = await Promise.all([
    getOrganizationDetail(pool, organizationId, {
      startDate: addCalendarDays(utcDate, -PAST_DAY_COUNT),
      endDate: addCalendarDays(utcDate, FUTURE_DAY_COUNT),
    }),
    listUpcomingEvents(pool, { organizationId, now, limit: MAX_EVENT_COUNT }),
  ]);
  return { organization, events, now, publicUrl };
}
