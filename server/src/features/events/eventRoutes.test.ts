import { createUser } from '../../../../dev/testing/server/builders';
import { createEventHost, EVENT_INPUT } from '../../../../dev/testing/server/communityBuilders';
import { createFollower } from '../../../../dev/testing/server/messageBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

const POSITION = { latitude: 51.5, longitude: -0.1 };
const POSITION_11_KM_NORTH = { latitude: 51.6, longitude: -0.1 };

beforeEach(() => server.pool.query('DELETE FROM events'));

async function createEvent(overrides = {}, organizationColumns = {}) {
  const host = await createEventHost(server, { ...POSITION, ...organizationColumns });
  await host.admin.put(host.eventPath, { ...EVENT_INPUT, ...overrides }).expect(204);
  return { ...host, follower: await createFollower(server, host.organizationId) };
}

async function countEvents(user, listName, query = {}) {
  const { body } = await user.get(`/me/events/${listName}`, query).expect(200);
  return body.items.length;
}

describe('today', () => {
  it.each([
    ['later today', '2027-01-07T13:00Z', 1],
    ['in progress', '2027-01-07T20:30Z', 1],
    ['ended', '2027-01-07T21:00Z', 0],
    ['tomorrow', '2027-01-06T23:59Z', 0],
  ])('counts a followed event that is %s at %s as %i', async (_state, time, expectedCount) => {
    const { follower } = await createEvent();
    server.clock.setTime(time);

    expect(await countEvents(follower, 'today')).toBe(expectedCount);
  });

  it('includes an event that began on an earlier date', async () => {
    const { follower } = await createEvent({ endDate: '2027-01-10' });
    server.clock.setTime('2027-01-09T12:00Z');

    expect(await countEvents(follower, 'today')).toBe(1);
  });

  it('uses the date in the event’s time zone', async () => {
    const { follower } = await createEvent(
      { startDate: '2027-01-08' },
      { time_zone: 'Australia/Sydney' },
    );

    expect(await countEvents(follower, 'today')).toBe(1);
  });

  it('includes a nearby event of an organization that the user does not follow', async () => {
    await createEvent();

    expect(await countEvents(await createUser(server), 'today', POSITION)).toBe(1);
  });
});

describe('nearby', () => {
  it.each([
    [10, 0],
    [25, 1],
  ])('with radiusKm %i counts an event 11 km away as %i', async (radiusKm, expectedCount) => {
    const { follower } = await createEvent();

    expect(await countEvents(follower, 'nearby', { ...POSITION_11_KM_NORTH, radiusKm })).toBe(
      expectedCount,
    );
  });

  it('measures the distance to an off-site venue', async () => {
    const { follower } = await createEvent({ position: POSITION_11_KM_NORTH });

    expect(await countEvents(follower, 'nearby', { ...POSITION_11_KM_NORTH, radiusKm: 5 })).toBe(1);
  });

  it('logs the request without the position', async () => {
    const logSpy = vi.spyOn(server.context.logger, 'info');

    await countEvents(await createUser(server), 'nearby', { ...POSITION, radiusKm: 5 });

    expect(logSpy.mock.calls).toEqual([
      [{ method: 'GET', route: '/me/events/nearby', status: 200, durationMs: expect.any(Number) }],
    ]);
  });

  it('leaves out a cancelled event', async () => {
    const { admin, eventPath, follower } = await createEvent();
    await admin.put(`${eventPath}/cancellation`);

    expect(await countEvents(follower, 'nearby', { ...POSITION, radiusKm: 5 })).toBe(0);
  });

  it('leaves out a pending organization’s event', async () => {
    const { follower } = await createEvent({}, { listing_status: 'pending' });

    expect(await countEvents(follower, 'nearby', { ...POSITION, radiusKm: 5 })).toBe(0);
  });
});

describe('an organization’s events', () => {
  it('continues on a second page for a guest', async () => {
    const { organizationId } = await createEvent({ isWeekly: true, repeatUntilDate: '2027-08-12' });
    const path = `/organizations/${organizationId}/upcoming-events`;
    const { nextCursor } = (await server.guest.get(path)).body;

    const { body } = await server.guest.get(path, { cursor: nextCursor });

    expect(body.items.map(event => event.startsAt)).toEqual([
      '2027-08-05T19:00:00.000Z',
      '2027-08-12T19:00:00.000Z',
    ]);
  });

  it('lets an admin search past events', async () => {
    const { admin, organizationId, eventId } = await createEvent();
    server.clock.setTime('2027-02-01T00:00Z');

    const { body } = await admin.get(`/organizations/${organizationId}/events`, {
      period: 'past',
      searchText: 'TAFSIR hall',
    });

    expect(body.items).toMatchObject([{ id: eventId }]);
  });

  it('hides an unlisted organization’s event from a guest', async () => {
    const { eventId } = await createEvent({}, { listing_status: 'unlisted' });

    expect((await server.guest.get(`/events/${eventId}`)).status).toBe(404);
  });

  it('moves an on-site event with its organization', async () => {
    const { eventId, organizationId } = await createEvent();

    await server.pool.query('UPDATE organizations SET latitude = 52 WHERE id = $1', [
      organizationId,
    ]);

    expect((await server.guest.get(`/events/${eventId}`)).body.latitude).toBe(52);
  });
});

describe('marks', () => {
  it('counts a replayed interest once', async () => {
    const { eventId, follower } = await createEvent();

    await follower.put(`/events/${eventId}/marks/interested`);
    await follower.put(`/events/${eventId}/marks/interested`);

    expect((await follower.get(`/events/${eventId}`)).body).toMatchObject({
      interestedCount: 1,
      isInterested: true,
      isBookmarked: false,
    });
  });

  it('keeps a cancelled event in the bookmarks', async () => {
    const { admin, eventId, eventPath, follower } = await createEvent();
    await follower.put(`/events/${eventId}/marks/bookmark`);

    await admin.put(`${eventPath}/cancellation`);

    expect((await follower.get('/me/events/bookmarks')).body).toMatchObject([
      { isCancelled: true },
    ]);
  });

  it('removes a bookmark', async () => {
    const { eventId, follower } = await createEvent();
    await follower.put(`/events/${eventId}/marks/bookmark`);

    await follower.delete(`/events/${eventId}/marks/bookmark`);

    expect((await follower.get('/me/events/bookmarks')).body).toEqual([]);
  });
});
