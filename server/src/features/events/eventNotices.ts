import type { EventInput } from '@riwaq/core';
import type { PoolClient } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { sendMessage, sendPersonalMessages } from '../messages/sendMessage';
import { createNewEventTexts, EVENT_CHANGE_TEXTS, type EventChange } from './eventNoticeTexts';
import { formatNoticeTime } from './formatNoticeTime';
import { listAttendeesByEvent } from './markQueries';

/** An admin's open transaction on one organization's events. */
export interface EventTransaction {
  client: PoolClient;
  access: OrganizationAccess;
  now: Date;
}

export function notifyFollowers(
  { client, access, now }: EventTransaction,
  event: EventInput & { id: string; startsAt: string },
): Promise<void> {
  return sendMessage(
    client,
    {
      organizationId: access.organizationId,
      audience: 'followers',
      type: 'event',
      texts: createNewEventTexts(event, formatNoticeTime(event.startsAt, access.timeZone)),
      linkPath: `/events/${event.id}`,
      deduplicationKey: `event_created:${event.id}`,
    },
    now,
  );
}

/** Each attendee gets one notice, however many of the `occurrences` they are interested in. */
export async function notifyAttendees(
  { client, access, now }: EventTransaction,
  change: EventChange,
  occurrences: { id: string }[],
): Promise<void> {
  if (access.listingStatus !== 'listed') {
    return;
  }
  const events = await listAttendeesByEvent(
    client,
    occurrences.map(({ id }) => id),
  );
  await sendPersonalMessages(
    client,
    events.map(({ id, title, startsAt, userIds }) => ({
      organizationId: access.organizationId,
      userIds,
      type: 'event',
      texts: EVENT_CHANGE_TEXTS[change]({
        title,
        time: formatNoticeTime(startsAt, access.timeZone),
        isSeries: occurrences.length > 1,
      }),
      linkPath: `/events/${id}`,
    })),
    now,
  );
}
