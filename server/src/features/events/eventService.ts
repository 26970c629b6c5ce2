import {
  countDaysBetween,
  getZonedDate,
  isEventActive,
  listWeeklyEventTimes,
  toEventTimes,
  type EventInput,
  type EventScope,
} from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../http/httpErrors';
import { lockOrganization } from '../organizations/lockOrganization';
import { notifyAttendees, notifyFollowers, type EventTransaction } from './eventNotices';
import {
  cancelOccurrences,
  deleteOccurrences,
  listOccurrences,
  upsertOccurrences,
  type Occurrence,
} from './occurrenceQueries';

async function lockOccurrences(
  { client, access: { organizationId } }: EventTransaction,
  eventId: string,
  scope: EventScope,
): Promise<Occurrence[]> {
  await lockOrganization(client, organizationId);
  return listOccurrences(client, { organizationId, eventId, scope });
}

async function createEvent(
  transaction: EventTransaction,
  eventId: string,
  input: EventInput,
): Promise<void> {
  const { organizationId, timeZone } = transaction.access;
  const untilDate = (input.isWeekly && input.repeatUntilDate) || input.startDate;
  const occurrences = listWeeklyEventTimes(input, untilDate, timeZone).map((times, index) => ({
    ...times,
    id: index === 0 ? eventId : randomUUID(),
  }));
  const event = { ...input, organizationId, seriesId: input.isWeekly ? randomUUID() : undefined };
  if ((await upsertOccurrences(transaction.client, event, occurrences)) < occurrences.length) {
    throw new NotFoundError('event');
  }
  await notifyFollowers(transaction, { ...input, ...toEventTimes(input, timeZone), id: eventId });
}

/** Each occurrence takes the times of `input`, and moves by as many days as `selected` does. */
async function updateEvent(
  transaction: EventTransaction,
  selected: Occurrence,
  occurrences: Occurrence[],
  input: EventInput,
): Promise<void> {
  const { organizationId, timeZone } = transaction.access;
  const selectedDate = getZonedDate(new Date(selected.startsAt), timeZone);
  const updates = occurrences.map(({ id, startsAt, endsAt }) => {
    const dayOffset = countDaysBetween(selectedDate, getZonedDate(new Date(startsAt), timeZone));
    const times = toEventTimes(input, timeZone, dayOffset);
    return { ...times, id, isRescheduled: times.startsAt !== startsAt || times.endsAt !== endsAt };
  });
  await upsertOccurrences(transaction.client, { ...input, organizationId }, updates);
  await notifyAttendees(
    transaction,
    'rescheduled',
    updates.filter(update => update.isRescheduled),
  );
}

export async function saveEvent(
  transaction: EventTransaction,
  eventId: string,
  input: EventInput,
): Promise<void> {
  if (new Date(toEventTimes(input, transaction.access.timeZone).endsAt) <= transaction.now) {
    throw new InvalidFieldError('startDate', 'eventInPast');
  }
  const occurrences = await lockOccurrences(transaction, eventId, input.scope);
  const [selected] = occurrences;
  if (!selected) {
    return createEvent(transaction, eventId, input);
  }
  if (!isEventActive(selected, transaction.now)) {
    throw new ConflictError('EVENT_NOT_ACTIVE', { eventId });
  }
  const activeOccurrences = occurrences.filter(occurrence => !occurrence.isCancelled);
  return updateEvent(transaction, selected, activeOccurrences, input);
}

export async function cancelEvent(
  transaction: EventTransaction,
  eventId: string,
  scope: EventScope,
): Promise<void> {
  const occurrences = await lockOccurrences(transaction, eventId, scope);
  if (occurrences.length === 0) {
    throw new NotFoundError('event');
  }
  const activeOccurrences = occurrences.filter(event => isEventActive(event, transaction.now));
  await cancelOccurrences(transaction.client, activeOccurrences);
  await notifyAttendees(transaction, 'cancelled', activeOccurrences);
}

/** Deletes only cancelled and ended occurrences, so that none disappears without a notice. */
export async function removeEvent(
  transaction: EventTransaction,
  eventId: string,
  scope: EventScope,
): Promise<void> {
  const { client, now } = transaction;
  const occurrences = await lockOccurrences(transaction, eventId, scope);
  if (occurrences[0] && isEventActive(occurrences[0], now)) {
    throw new ConflictError('EVENT_STILL_ACTIVE', { eventId });
  }
  await deleteOccurrences(
    client,
    occurrences.filter(event => !isEventActive(event, now)),
  );
}
