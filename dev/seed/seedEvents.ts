import {
  addCalendarDays,
  listWeeklyEventTimes,
  MILLISECONDS_PER_HOUR,
  type Coordinates,
  type EventTimes,
} from '@riwaq/core';
import { insertRows } from './insertRows';
import { SEED_CITIES } from './organizationList';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { CONGREGATION } from './seedUsers';
import { SEED_EVENTS, type SeedEvent } from './eventList';
import { TEST_LOGINS } from './testLogins';

const POSITIONS_BY_NAME = new Map<string, Coordinates>(
  SEED_CITIES.flatMap(city => city.organizations).map(([name, , latitude, longitude]) => [
    name,
    { latitude, longitude },
  ]),
);

export function createSeedEventId(title: string, weekIndex = 0): string {
  return createSeedId(`event ${title} ${weekIndex}`);
}

function listEventTimes(
  { schedule, weekCount = 1 }: SeedEvent,
  { now, today }: SeedContext,
): EventTimes[] {
  if (schedule === 'inProgress') {
    const hourStart = now.getTime() - (now.getTime() % MILLISECONDS_PER_HOUR);
    const endsAt = new Date(hourStart + 2 * MILLISECONDS_PER_HOUR).toISOString();
    return [{ startsAt: new Date(hourStart).toISOString(), endsAt }];
  }
  const [dayOffset, startTime, endTime] = schedule;
  const startDate = addCalendarDays(today, dayOffset);
  const untilDate = addCalendarDays(startDate, (weekCount - 1) * 7);
  return listWeeklyEventTimes(
    { startDate, startTime, endDate: null, endTime },
    untilDate,
    'Europe/London',
  );
}

export async function seedEvents(context: SeedContext): Promise<void> {
  const occurrences = SEED_EVENTS.flatMap(event =>
    listEventTimes(event, context).map((times, weekIndex) => ({
      ...event,
      ...times,
      id: createSeedEventId(event.title, weekIndex),
      interestedCount: Math.floor(event.interestedCount / (weekIndex + 1) ** 2),
    })),
  );

  await insertRows(
    context.client,
    'events',
    occurrences.map(({ host = 'Masjid an-Noor', position, ...event }) => ({
      id: event.id,
      organization_id: createSeedId(host),
      series_id: event.weekCount ? createSeedId(`series ${event.title}`) : null,
      title: event.title,
      description: event.description,
      venue: event.venue,
      is_off_site: position !== undefined,
      ...(position ?? POSITIONS_BY_NAME.get(host)),
      starts_at: event.startsAt,
      ends_at: event.endsAt,
      is_cancelled: event.isCancelled ?? false,
    })),
  );
  await insertRows(context.client, 'event_marks', [
    ...occurrences.flatMap(({ id, interestedCount }) =>
      CONGREGATION.slice(0, interestedCount).map(user => ({
        event_id: id,
        kind: 'interested',
        user_id: user.id,
      })),
    ),
    ...['Community dinner', 'Preparing for Ramadan'].map(title => ({
      event_id: createSeedEventId(title),
      kind: 'bookmark',
      user_id: TEST_LOGINS.member.id,
    })),
  ]);
}
