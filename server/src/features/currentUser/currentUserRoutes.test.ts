import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import {
  createOrganization,
  createPrayerDays,
  createUser,
} from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

async function listFollowedIds(user) {
  const { body } = await user.get('/me/follows');
  return body.items.map(item => item.id);
}

it('stores the home mosque', async () => {
  const user = await createUser(server);
  const mosque = await createOrganization(server);

  await user.put('/me/home-mosque', { organizationId: mosque.id });

  expect((await user.get('/me')).body.homeMosqueId).toBe(mosque.id);
});

it('follows the home mosque', async () => {
  const user = await createUser(server);
  const mosque = await createOrganization(server);

  await user.put('/me/home-mosque', { organizationId: mosque.id });

  expect(await listFollowedIds(user)).toEqual([mosque.id]);
});

it('clears the home mosque when it is unfollowed', async () => {
  const user = await createUser(server);
  const mosque = await createOrganization(server);
  await user.put('/me/home-mosque', { organizationId: mosque.id });

  await user.delete(`/me/follows/${mosque.id}`);

  expect((await user.get('/me')).body.homeMosqueId).toBeNull();
});

it('refuses a school as the home mosque', async () => {
  const user = await createUser(server);
  const school = await createOrganization(server, { type: 'school' });

  const { body } = await user.put('/me/home-mosque', { organizationId: school.id });

  expect(body.error.code).toBe('NOT_A_MOSQUE');
});

it('follows once when the write is replayed', async () => {
  const user = await createUser(server);
  const mosque = await createOrganization(server);

  await user.put(`/me/follows/${mosque.id}`);
  await user.put(`/me/follows/${mosque.id}`);

  expect(await listFollowedIds(user)).toEqual([mosque.id]);
});

it('refuses to follow an unlisted organization', async () => {
  const user = await createUser(server);
  const mosque = await createOrganization(server, { listing_status: 'unlisted' });

  expect((await user.put(`/me/follows/${mosque.id}`)).status).toBe(404);
});

it('includes entered times 30 days ahead', async () => {
  const user = await createUser(server);
  const mosque = await createOrganization(server);
  const enteredDay = buildEnteredDay('2027-02-06', { fajr: ['05:50', '06:15'] });
  await createPrayerDays(server, mosque.id, [enteredDay]);
  await user.put(`/me/follows/${mosque.id}`);

  const { body } = await user.get('/me/follows');

  expect(body.items[0].timetable.enteredDays).toEqual([enteredDay]);
});
