import { randomUUID } from 'node:crypto';
import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import { createMember, createOrganization } from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { createMosqueWithAdmin } from '../../../../dev/testing/server/timetableBuilders';

const server = setUpTestServer();
const FIXED_RULE = { kind: 'fixed', startDate: '2027-01-09', time: '19:45' };
const buildDay = date => buildEnteredDay(date, { fajr: ['05:10'] });

it('enters and deletes days in one request', async () => {
  const { admin, path, getTimetable } = await createMosqueWithAdmin(server, [
    buildDay('2027-01-08'),
  ]);

  await admin.put(`${path}/days`, {
    enteredDays: [buildDay('2027-01-09')],
    calculatedDates: ['2027-01-08'],
  });

  expect((await getTimetable()).enteredDays).toEqual([buildDay('2027-01-09')]);
});

it('records when the timetable was changed', async () => {
  const { admin, path, getTimetable } = await createMosqueWithAdmin(server);

  await admin.put(`${path}/iqamah-rules/isha/2027-01-09`, FIXED_RULE);

  expect(new Date((await getTimetable()).updatedAt)).toEqual(server.clock.getNow());
});

it('refuses an iqamah before its adhan', async () => {
  const { admin, path } = await createMosqueWithAdmin(server);
  const enteredDays = [buildEnteredDay('2027-01-08', { fajr: ['06:00', '05:45'] })];

  const { body } = await admin.put(`${path}/days`, { enteredDays, calculatedDates: [] });

  expect(body.error.details.issues).toEqual([
    { path: 'enteredDays.0.fajr.iqamah', messageKey: 'iqamahBeforeAdhan' },
  ]);
});

it('ends the coverage at the first calculated day', async () => {
  const { admin, path } = await createMosqueWithAdmin(
    server,
    ['2027-01-07', '2027-01-08', '2027-01-10'].map(buildDay),
  );

  expect((await admin.get(`${path}/coverage`)).body).toEqual({ enteredUntil: '2027-01-08' });
});

it('stores the calculation settings and the Hijri offset', async () => {
  const { admin, path, getTimetable } = await createMosqueWithAdmin(server);
  const settings = {
    calculation: {
      method: 'Karachi',
      asrSchool: 'hanafi',
      highLatitudeRule: 'seventhOfTheNight',
      offsetMinutes: { maghrib: 3 },
    },
    hijriOffsetDays: -1,
  };

  await admin.put(`${path}/settings`, settings);

  expect(await getTimetable()).toMatchObject(settings);
});

it('moves a rule to another start date', async () => {
  const { admin, path, getTimetable } = await createMosqueWithAdmin(server);
  await admin.put(`${path}/iqamah-rules/isha/2027-01-09`, FIXED_RULE);

  await admin.put(`${path}/iqamah-rules/isha/2027-01-09`, {
    ...FIXED_RULE,
    startDate: '2027-01-16',
  });

  expect((await getTimetable()).iqamahRules).toMatchObject([
    { prayer: 'isha', startDate: '2027-01-16' },
  ]);
});

it('keeps every rule of concurrent requests', async () => {
  const { admin, path, getTimetable } = await createMosqueWithAdmin(server);

  await Promise.all(
    ['asr', 'maghrib', 'isha'].map(prayer =>
      admin.put(`${path}/iqamah-rules/${prayer}/2027-01-09`, FIXED_RULE),
    ),
  );

  expect((await getTimetable()).iqamahRules).toHaveLength(3);
});

describe.each([
  ['iqamahRules', 'iqamah-rules/isha/2027-01-09', FIXED_RULE],
  [
    'jumuahSchedules',
    'jumuah-schedules/2027-01-08',
    { startDate: '2027-01-08', endDate: null, times: ['12:15', '13:00'] },
  ],
  [
    'specialPrayers',
    `special-prayers/${randomUUID()}`,
    { name: 'Eid', startDate: '2027-03-09', endDate: '2027-03-09', times: ['08:00'] },
  ],
])('%s', (listName, itemPath, item) => {
  it('stores a repeated PUT once', async () => {
    const { admin, path, getTimetable } = await createMosqueWithAdmin(server);

    await admin.put(`${path}/${itemPath}`, item);
    await admin.put(`${path}/${itemPath}`, item);

    expect((await getTimetable())[listName]).toMatchObject([item]);
  });

  it('deletes an item', async () => {
    const { admin, path, getTimetable } = await createMosqueWithAdmin(server);
    await admin.put(`${path}/${itemPath}`, item);

    await admin.delete(`${path}/${itemPath}`);

    expect((await getTimetable())[listName]).toEqual([]);
  });
});

it('refuses a fifth Jumu’ah session', async () => {
  const { admin, path } = await createMosqueWithAdmin(server);
  const times = ['12:00', '12:30', '13:00', '13:30', '14:00'];

  const response = await admin.put(`${path}/jumuah-schedules/2027-01-08`, {
    startDate: '2027-01-08',
    endDate: null,
    times,
  });

  expect(response.status).toBe(400);
});

it('refuses the admin of another mosque', async () => {
  const { path } = await createMosqueWithAdmin(server);
  const otherAdmin = await createMember(
    server,
    (await createOrganization(server)).id,
    'mosque_admin',
  );

  const response = await otherAdmin.put(`${path}/days`, { enteredDays: [], calculatedDates: [] });

  expect(response.status).toBe(403);
});
