import { createUser } from '../../../../dev/testing/server/builders';
import {
  createEventHost,
  createListing,
  EVENT_INPUT,
  listEmailSubjects,
} from '../../../../dev/testing/server/communityBuilders';
import { createFollower } from '../../../../dev/testing/server/messageBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

/** Three Thursdays; London's clocks go forward before the third. */
const SERIES_INPUT = {
  ...EVENT_INPUT,
  startDate: '2027-03-18',
  isWeekly: true,
  repeatUntilDate: '2027-04-01',
};

async function createEvent(input = EVENT_INPUT) {
  const host = await createEventHost(server);
  const listPath = `/organizations/${host.organizationId}/events`;
  const listValues = async field =>
    (await host.admin.get(listPath)).body.items.map(event => event[field]);
  await host.admin.put(host.eventPath, input).expect(204);
  const eventIds = await listValues('id');
  return { ...host, listValues, eventIds, secondPath: `${listPath}/${eventIds[1]}` };
}

async function createInterestedUser(eventIds) {
  const user = await createUser(server);
  await Promise.all(eventIds.map(eventId => user.put(`/events/${eventId}/marks/interested`)));
  return user;
}

describe('creating', () => {
  it('emails followers once for a series, even when the write is replayed', async () => {
    const { admin, organizationId, eventPath } = await createEventHost(server);
    const follower = await createFollower(server, organizationId);

    await admin.put(eventPath, SERIES_INPUT);
    await admin.put(eventPath, SERIES_INPUT);

    expect(await listEmailSubjects(server, follower)).toEqual(['New event: Tafsir circle']);
  });

  it('pushes a link to the event to followers', async () => {
    const { admin, organizationId, eventId, eventPath } = await createEventHost(server);
    const follower = await createFollower(server, organizationId);

    await admin.put(eventPath, EVENT_INPUT);
    await server.runQueuedJobs();

    expect(server.listPushes(follower.id)).toMatchObject([
      { data: { linkPath: `/events/${eventId}` } },
    ]);
  });

  it('keeps markup in a description as text in the email', async () => {
    const { admin, organizationId, eventPath } = await createEventHost(server);
    const follower = await createFollower(server, organizationId);

    await admin.put(eventPath, { ...EVENT_INPUT, description: '<b>Tea</b>' });
    await server.runQueuedJobs();

    expect(server.listEmails(follower.email)[0].html).toContain('&lt;b&gt;Tea&lt;/b&gt;');
  });

  it('creates one series from two concurrent copies of the write', async () => {
    const { admin, organizationId, eventPath } = await createEventHost(server);

    await Promise.all([admin.put(eventPath, SERIES_INPUT), admin.put(eventPath, SERIES_INPUT)]);

    expect((await admin.get(`/organizations/${organizationId}/events`)).body.items).toHaveLength(3);
  });

  it('notifies nobody for a pending organization', async () => {
    const host = await createEventHost(server, { listing_status: 'pending' });
    const follower = await createFollower(server, host.organizationId);

    await host.admin.put(host.eventPath, EVENT_INPUT).expect(204);

    expect(await listEmailSubjects(server, follower)).toEqual([]);
  });

  it.each([
    [{ startDate: '2027-01-06' }, 'startDate', 'eventInPast'],
    [{ endTime: '20:00' }, 'endTime', 'eventEndNotAfterStart'],
    [{ endDate: '2027-01-06' }, 'endDate', 'endBeforeStart'],
    [{ isWeekly: true }, 'repeatUntilDate', 'eventSeriesLength'],
    [{ isWeekly: true, repeatUntilDate: '2029-01-01' }, 'repeatUntilDate', 'eventSeriesLength'],
    [{ venue: '', position: { latitude: 51, longitude: 0 } }, 'venue', 'required'],
  ])('refuses %j', async (overrides, path, messageKey) => {
    const { admin, eventPath } = await createEventHost(server);

    const { body } = await admin.put(eventPath, { ...EVENT_INPUT, ...overrides });

    expect(body.error.details.issues).toEqual([{ path, messageKey }]);
  });

  it('refuses a user who is not an admin', async () => {
    const { organizationId, eventPath } = await createEventHost(server);
    const follower = await createFollower(server, organizationId);

    expect((await follower.put(eventPath, EVENT_INPUT)).status).toBe(403);
  });

  it('refuses the id of another organization’s event', async () => {
    const { eventId } = await createEvent();
    const { admin, organizationId } = await createEventHost(server);

    const { status } = await admin.put(
      `/organizations/${organizationId}/events/${eventId}`,
      EVENT_INPUT,
    );

    expect(status).toBe(404);
  });
});

describe('editing', () => {
  const FRIDAY_INPUT = { ...EVENT_INPUT, startDate: '2027-03-26', startTime: '19:00' };

  it('moves one occurrence alone', async () => {
    const { admin, secondPath, listValues } = await createEvent(SERIES_INPUT);

    await admin.put(secondPath, FRIDAY_INPUT);

    expect(await listValues('startsAt')).toEqual([
      '2027-03-18T20:00:00.000Z',
      '2027-03-26T19:00:00.000Z',
      '2027-04-01T19:00:00.000Z',
    ]);
  });

  it('moves the rest of a series once when the write is replayed', async () => {
    const { admin, secondPath, listValues } = await createEvent(SERIES_INPUT);

    await admin.put(secondPath, { ...FRIDAY_INPUT, scope: 'following' });
    await admin.put(secondPath, { ...FRIDAY_INPUT, scope: 'following' });

    expect(await listValues('startsAt')).toEqual([
      '2027-03-18T20:00:00.000Z',
      '2027-03-26T19:00:00.000Z',
      '2027-04-02T18:00:00.000Z',
    ]);
  });

  it('tells an interested user once that a series has moved', async () => {
    const { admin, secondPath, eventIds } = await createEvent(SERIES_INPUT);
    const user = await createInterestedUser(eventIds);

    await admin.put(secondPath, { ...FRIDAY_INPUT, scope: 'following' });

    expect(await listEmailSubjects(server, user)).toEqual(['New time: Tafsir circle']);
  });

  it('sends no notice when the times stay the same', async () => {
    const { admin, eventPath, eventIds } = await createEvent();
    const user = await createInterestedUser(eventIds);

    await admin.put(eventPath, { ...EVENT_INPUT, title: 'Tafsir evening' }).expect(204);

    expect(await listEmailSubjects(server, user)).toEqual([]);
  });

  it('refuses to edit a cancelled event', async () => {
    const { admin, eventPath } = await createEvent();
    await admin.put(`${eventPath}/cancellation`);

    expect((await admin.put(eventPath, EVENT_INPUT)).body.error.code).toBe('EVENT_NOT_ACTIVE');
  });
});

describe('cancelling', () => {
  it.each([
    ['occurrence', [false, true, false]],
    ['following', [false, true, true]],
  ])('applies the scope %s', async (scope, expectedValues) => {
    const { admin, secondPath, listValues } = await createEvent(SERIES_INPUT);

    await admin.put(`${secondPath}/cancellation`, { scope });

    expect(await listValues('isCancelled')).toEqual(expectedValues);
  });

  it('tells an interested user once when the write is replayed', async () => {
    const { admin, eventPath, eventIds } = await createEvent();
    const user = await createInterestedUser(eventIds);

    await admin.put(`${eventPath}/cancellation`);
    await admin.put(`${eventPath}/cancellation`).expect(204);

    expect(await listEmailSubjects(server, user)).toEqual(['Cancelled: Tafsir circle']);
  });

  it('tells the owner of a carpool to the event', async () => {
    const { admin, eventPath, eventId, organizationId } = await createEvent(SERIES_INPUT);
    const { owner } = await createListing(server, { organizationId, eventId });

    await admin.put(`${eventPath}/cancellation`);

    expect(await listEmailSubjects(server, owner)).toEqual(['Cancelled: Tafsir circle']);
  });

  it('notifies nobody once the organization is unlisted', async () => {
    const { admin, eventPath, eventIds, organizationId } = await createEvent();
    const user = await createInterestedUser(eventIds);
    await server.pool.query(`UPDATE organizations SET listing_status = 'unlisted' WHERE id = $1`, [
      organizationId,
    ]);

    await admin.put(`${eventPath}/cancellation`).expect(204);

    expect(await listEmailSubjects(server, user)).toEqual([]);
  });
});

describe('deleting', () => {
  it('refuses an event that is neither cancelled nor ended', async () => {
    const { admin, eventPath } = await createEvent();

    expect((await admin.delete(eventPath)).body.error.code).toBe('EVENT_STILL_ACTIVE');
  });

  it('keeps the active occurrences of a series', async () => {
    const { admin, secondPath, eventIds, listValues } = await createEvent(SERIES_INPUT);
    await admin.put(`${secondPath}/cancellation`);

    await admin.delete(`${secondPath}?scope=following`);

    expect(await listValues('id')).toEqual([eventIds[0], eventIds[2]]);
  });
});
