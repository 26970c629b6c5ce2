import { createUser } from '../../../../dev/testing/server/builders';
import {
  createEventHost,
  createListing,
  createOffer,
  EVENT_INPUT,
  listEmailSubjects,
} from '../../../../dev/testing/server/communityBuilders';
import { createFollower } from '../../../../dev/testing/server/messageBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { runInTransaction } from '../../database/queries';
import { cancelCarpoolsOfUser } from './listingService';

const server = setUpTestServer();

async function listIds(user, filter = {}) {
  const { body } = await user.get('/carpool/listings', filter).expect(200);
  return body.items.map(listing => listing.id);
}

it('lists only the listings to followed organizations by default', async () => {
  const { id, input } = await createListing(server);
  await createListing(server);

  expect(await listIds(await createFollower(server, input.organizationId))).toEqual([id]);
});

it('filters by an organization that the user does not follow', async () => {
  const { id, input } = await createListing(server);
  const { owner } = await createListing(server);

  expect(await listIds(owner, { organizationId: input.organizationId })).toEqual([id]);
});

it('filters by event', async () => {
  const { admin, organizationId, eventId, eventPath } = await createEventHost(server);
  await admin.put(eventPath, { ...EVENT_INPUT, startDate: '2027-01-08' });
  const { id } = await createListing(server, { organizationId, eventId });
  await createListing(server, { organizationId });

  expect(await listIds(await createUser(server), { eventId })).toEqual([id]);
});

it('counts a listing that the user replied to as their own', async () => {
  const { id, path, input } = await createListing(server);
  const { author } = await createOffer(server, path);
  await createListing(server, { organizationId: input.organizationId });
  await author.put(`/me/follows/${input.organizationId}`);

  expect(await listIds(author, { isOwn: true })).toEqual([id]);
});

it('drops a listing at its departure', async () => {
  const { owner } = await createListing(server);

  server.clock.setTime('2027-01-08T12:30Z');

  expect(await listIds(owner)).toEqual([]);
});

it('hides a closed listing from other users', async () => {
  const { owner, path, input } = await createListing(server);

  await owner.put(`${path}/closure`);

  expect(await listIds(await createFollower(server, input.organizationId))).toEqual([]);
});

it('rejects the pending offers when the listing closes', async () => {
  const { owner, path } = await createListing(server);
  await createOffer(server, path);

  await owner.put(`${path}/closure`);

  expect((await owner.get(path)).body).toMatchObject({
    status: 'closed',
    offers: [{ status: 'rejected' }],
  });
});

it('reopens a closed listing', async () => {
  const { owner, path } = await createListing(server);
  await owner.put(`${path}/closure`);

  await owner.delete(`${path}/closure`);

  expect((await owner.get(path)).body.status).toBe('open');
});

it('lets no other user edit, close or delete a listing', async () => {
  const { path, input } = await createListing(server);
  const user = await createUser(server);

  const responses = await Promise.all([
    user.put(path, input),
    user.put(`${path}/closure`),
    user.delete(path),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

it.each([
  [{ departureDate: '2027-01-07' }, 'carpoolDepartureInPast'],
  [{ phone: 'call me' }, 'invalidPhone'],
  [{ seatCount: 0 }, 'tooSmall'],
])('refuses %j', async (overrides, messageKey) => {
  const { owner, path, input } = await createListing(server);

  const { body } = await owner.put(path, { ...input, ...overrides });

  expect(body.error.details.issues).toMatchObject([{ messageKey }]);
});

it('refuses fewer seats than are accepted', async () => {
  const { owner, path, input } = await createListing(server, { seatCount: 3 });
  const offer = await createOffer(server, path, { seatCount: 2 });
  await owner.put(`${offer.path}/status`, { status: 'accepted' });

  const { body } = await owner.put(path, { ...input, seatCount: 1 });

  expect(body.error.details.issues).toEqual([
    { path: 'seatCount', messageKey: 'carpoolSeatsAccepted', limit: 2 },
  ]);
});

it('refuses a new direction once someone has replied', async () => {
  const { owner, path, input } = await createListing(server);
  await createOffer(server, path);

  const { body } = await owner.put(path, { ...input, direction: 'request' });

  expect(body.error.code).toBe('CARPOOL_LISTING_HAS_OFFERS');
});

it('tells those who replied of a new departure time', async () => {
  const { owner, path, input } = await createListing(server);
  const { author } = await createOffer(server, path);

  await owner.put(path, { ...input, departureTime: '12:00' });

  expect(await listEmailSubjects(server, author)).toEqual(['Omar Siddiq’s carpool has changed']);
});

it('tells those who replied that the listing is deleted', async () => {
  const { owner, path } = await createListing(server);
  const { author } = await createOffer(server, path);

  await owner.delete(path);

  expect(await listEmailSubjects(server, author)).toEqual(['Omar Siddiq’s carpool is cancelled']);
});

it.each([
  ['owner', 'author', 'Omar Siddiq’s carpool is cancelled'],
  ['author', 'owner', 'Amina Rahman withdrew from your carpool'],
])(
  'cancelCarpoolsOfUser for the %s tells the %s',
  async (actorRole, recipientRole, expectedSubject) => {
    const { owner, path } = await createListing(server);
    const offer = await createOffer(server, path);
    await owner.put(`${offer.path}/status`, { status: 'accepted' });
    const usersByRole = { owner, author: offer.author };

    await runInTransaction(server.pool, client =>
      cancelCarpoolsOfUser({
        client,
        userId: usersByRole[actorRole].id,
        now: server.clock.getNow(),
      }),
    );

    expect(await listEmailSubjects(server, usersByRole[recipientRole])).toContain(expectedSubject);
  },
);
