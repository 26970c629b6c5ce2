import type { CarpoolListingInput, CarpoolOfferInput, EventFormValues } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import {
  createMember,
  createOrganization,
  createUser,
  type ColumnValues,
  type TestUser,
} from './builders';
import type { TestServer } from './testServer';

/** On the evening of TEST_START_TIME's date. */
export const EVENT_INPUT: EventFormValues = {
  title: 'Tafsir circle',
  description: '',
  venue: 'Main hall',
  position: null,
  startDate: '2027-01-07',
  startTime: '20:00',
  endDate: null,
  endTime: '21:00',
  isWeekly: false,
  repeatUntilDate: null,
};

export const OFFER_INPUT: CarpoolOfferInput = {
  seatCount: 1,
  note: 'Room for me?',
  phone: '07700 900222',
};

/** A new mosque, its admin, and the path at which the admin can write the event `eventId`. */
export async function createEventHost(
  server: TestServer,
  organizationColumns?: ColumnValues,
): Promise<{ admin: TestUser; organizationId: string; eventId: string; eventPath: string }> {
  const { id: organizationId } = await createOrganization(server, organizationColumns);
  const admin = await createMember(server, organizationId, 'mosque_admin');
  const eventId = randomUUID();
  return {
    admin,
    organizationId,
    eventId,
    eventPath: `/organizations/${organizationId}/events/${eventId}`,
  };
}

/** By default an offer of one seat to a new mosque, on the day after TEST_START_TIME. */
export async function createListing(
  server: TestServer,
  overrides: Partial<CarpoolListingInput> = {},
): Promise<{ id: string; path: string; owner: TestUser; input: CarpoolListingInput }> {
  const owner = await createUser(server, { name: 'Omar Siddiq' });
  const id = randomUUID();
  const path = `/carpool/listings/${id}`;
  const input: CarpoolListingInput = {
    direction: 'offer',
    organizationId: overrides.organizationId ?? (await createOrganization(server)).id,
    eventId: null,
    origin: 'Stratford',
    departureDate: '2027-01-08',
    departureTime: '12:30',
    seatCount: 1,
    note: '',
    phone: '07700 900111',
    ...overrides,
  };
  await owner.put(path, input).expect(204);
  return { id, path, owner, input };
}

export async function createOffer(
  server: TestServer,
  listingPath: string,
  overrides: Partial<CarpoolOfferInput> = {},
): Promise<{ id: string; path: string; author: TestUser }> {
  const author = await createUser(server);
  const id = randomUUID();
  const path = `${listingPath}/offers/${id}`;
  await author.put(path, { ...OFFER_INPUT, ...overrides }).expect(204);
  return { id, path, author };
}

/** The idea's text is its id, so that a search finds it alone. */
export async function createIdea(
  server: TestServer,
): Promise<{ id: string; path: string; author: TestUser }> {
  const author = await createUser(server);
  const id = randomUUID();
  await author.put(`/ideas/${id}`, { text: id }).expect(204);
  return { id, path: `/ideas/${id}`, author };
}

/** Runs the queued jobs first. The subjects are sorted, since delivery order is not defined. */
export async function listEmailSubjects(server: TestServer, user: TestUser): Promise<string[]> {
  await server.runQueuedJobs();
  return server
    .listEmails(user.email)
    .map(email => email.subject)
    .sort();
}
