import { randomUUID } from 'node:crypto';
import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import { createPrayerDays } from '../../../../dev/testing/server/builders';
import {
  createImage,
  createMosque,
  getDetail,
  listStoredImages,
  uploadFile,
} from '../../../../dev/testing/server/profileBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

const PROFILE = {
  name: 'Masjid as-Salam',
  address: '1 Dock Road',
  phone: '+44 20 7946 0000',
  website: '',
  about: '## Welcome',
  position: { latitude: 53.35, longitude: -6.26 },
  timeZone: 'Europe/Dublin',
};

async function addStaffMember({ admin, path }, name, id = randomUUID()) {
  await admin.put(`${path}/staff/${id}`, { name, title: 'Imam', biography: '' });
  return id;
}

describe('the overview', () => {
  it.each([
    [['2027-01-06', '2027-01-07', '2027-01-08', '2027-03-01'], '2027-01-08'],
    [['2027-01-08'], null],
  ])('reports entered days %j as reaching %s', async (dates, expectedDate) => {
    const { id, admin, path } = await createMosque(server);
    await createPrayerDays(
      server,
      id,
      dates.map(date => buildEnteredDay(date, { fajr: ['06:00'] })),
    );

    expect((await admin.get(`${path}/overview`)).body.lastEnteredDate).toBe(expectedDate);
  });
});

describe('the profile', () => {
  it('moves the timetable with the position and time zone', async () => {
    const mosque = await createMosque(server);

    await mosque.admin.put(`${mosque.path}/profile`, PROFILE);

    expect((await getDetail(server, mosque)).timetable).toMatchObject({
      latitude: 53.35,
      timeZone: 'Europe/Dublin',
    });
  });

  it('adds https to a bare website', async () => {
    const mosque = await createMosque(server);

    await mosque.admin.put(`${mosque.path}/profile`, { ...PROFILE, website: 'example.org' });

    expect((await getDetail(server, mosque)).website).toBe('https://example.org');
  });

  it.each([
    ['website', 'javascript:void(0)'],
    ['website', 'our website'],
    ['phone', 'ask at the desk'],
    ['timeZone', 'Europe/Atlantis'],
    // Node knows this withdrawn name, and PostgreSQL does not.
    ['timeZone', 'US/Pacific-New'],
  ])('refuses the %s "%s"', async (field, value) => {
    const { admin, path } = await createMosque(server);

    const { body } = await admin.put(`${path}/profile`, { ...PROFILE, [field]: value });

    expect(body.error.details.issues).toMatchObject([{ path: field }]);
  });

  it('stores the identifier in a pasted media link', async () => {
    const mosque = await createMosque(server);

    await mosque.admin.put(`${mosque.path}/media-links`, {
      youtubeChannelId: '',
      mixlrUsername: 'https://an-noor.mixlr.com/',
    });

    expect(await getDetail(server, mosque)).toMatchObject({
      youtubeChannelId: null,
      mixlrUsername: 'an-noor',
    });
  });

  it('replaces the facilities', async () => {
    const mosque = await createMosque(server);
    const putFacility = kind =>
      mosque.admin.put(`${mosque.path}/facilities`, {
        facilities: [{ id: randomUUID(), kind, name: '' }],
      });
    await putFacility('parking');

    await putFacility('wudu');

    expect((await getDetail(server, mosque)).facilities).toMatchObject([{ kind: 'wudu' }]);
  });
});

describe('staff', () => {
  it('are reordered, with omitted members last', async () => {
    const mosque = await createMosque(server);
    await addStaffMember(mosque, 'Adam');
    const bilalId = await addStaffMember(mosque, 'Bilal');
    const dawudId = await addStaffMember(mosque, 'Dawud');

    await mosque.admin.put(`${mosque.path}/staff-order`, { itemIds: [dawudId, bilalId] });

    expect((await getDetail(server, mosque)).staff.map(({ name }) => name)).toEqual([
      'Dawud',
      'Bilal',
      'Adam',
    ]);
  });

  it('cannot be overwritten through another mosque', async () => {
    const mosque = await createMosque(server);
    const id = await addStaffMember(mosque, 'Adam');

    await addStaffMember(await createMosque(server), 'Bilal', id);

    expect((await getDetail(server, mosque)).staff).toMatchObject([{ name: 'Adam' }]);
  });

  it('keep only their newest photo', async () => {
    const mosque = await createMosque(server);
    const id = await addStaffMember(mosque, 'Adam');
    await uploadFile(mosque, `staff/${id}/photo`);

    await uploadFile(mosque, `staff/${id}/photo`, await createImage(30, 30).toBuffer());

    expect(await listStoredImages(server, mosque)).toMatchObject([{ width: 30 }]);
  });

  it.each(['', '/photo'])('leave no image after DELETE staff/:id%s', async suffix => {
    const mosque = await createMosque(server);
    const id = await addStaffMember(mosque, 'Adam');
    await uploadFile(mosque, `staff/${id}/photo`);

    await mosque.admin.delete(`${mosque.path}/staff/${id}${suffix}`);

    expect(await listStoredImages(server, mosque)).toEqual([]);
  });
});
