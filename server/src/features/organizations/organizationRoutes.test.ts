import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import {
  createMember,
  createOrganization,
  createPrayerDays,
} from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

it('shows a listed organization to a guest', async () => {
  const { id } = await createOrganization(server, { name: 'Masjid as-Salam' });

  const { body } = await server.guest.get(`/organizations/${id}`);

  expect(body).toMatchObject({ name: 'Masjid as-Salam', followerCount: 0, staff: [] });
});

it('hides a pending organization from a guest', async () => {
  const { id } = await createOrganization(server, { listing_status: 'pending' });

  expect((await server.guest.get(`/organizations/${id}`)).status).toBe(404);
});

it('shows a pending organization to its admin', async () => {
  const { id } = await createOrganization(server, { listing_status: 'pending' });
  const admin = await createMember(server, id, 'mosque_admin');

  expect((await admin.get(`/organizations/${id}`)).status).toBe(200);
});

it('returns only the entered days in the requested range', async () => {
  const { id } = await createOrganization(server);
  const juneDay = buildEnteredDay('2027-06-30', { fajr: ['02:50'] });
  await createPrayerDays(server, id, [juneDay, buildEnteredDay('2027-07-01', { fajr: ['02:51'] })]);

  const { body } = await server.guest.get(`/organizations/${id}/prayer-timetable`, {
    startDate: '2027-06-01',
    endDate: '2027-06-30',
  });

  expect(body.enteredDays).toEqual([juneDay]);
});

it('refuses an impossible date', async () => {
  const { id } = await createOrganization(server);

  const response = await server.guest.get(`/organizations/${id}/prayer-timetable`, {
    startDate: '2027-02-01',
    endDate: '2027-02-30',
  });

  expect(response.status).toBe(400);
});
