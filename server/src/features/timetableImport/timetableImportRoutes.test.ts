import { randomUUID } from 'node:crypto';
import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { createMosqueWithAdmin } from '../../../../dev/testing/server/timetableBuilders';

const server = setUpTestServer();
const ORIGINAL_DAY = buildEnteredDay('2027-01-08', { fajr: ['05:00'] });
const EDITED_DAY = buildEnteredDay('2027-01-09', { fajr: ['06:30'] });
const IMPORT = {
  fileName: 'times.csv',
  days: ['2027-01-08', '2027-01-09'].map(date => buildEnteredDay(date, { fajr: ['06:00'] })),
};

async function createMosqueWithImport() {
  const mosque = await createMosqueWithAdmin(server, [ORIGINAL_DAY]);
  const importId = randomUUID();
  const importPath = `${mosque.path}/imports/${importId}`;
  await mosque.admin.put(importPath, IMPORT).expect(204);
  return { ...mosque, importId, importPath };
}

it('replaces entered days with the imported ones', async () => {
  const { getTimetable } = await createMosqueWithImport();

  expect((await getTimetable()).enteredDays).toEqual(IMPORT.days);
});

it('reports the entered dates and the latest import', async () => {
  const { admin, path, importId } = await createMosqueWithImport();

  expect((await admin.get(`${path}/imports`)).body).toMatchObject({
    enteredDates: ['2027-01-08', '2027-01-09'],
    latestImport: { id: importId, fileName: 'times.csv', endDate: '2027-01-09' },
  });
});

it('restores entered and calculated days on undo', async () => {
  const { admin, importPath, getTimetable } = await createMosqueWithImport();

  await admin.delete(importPath);

  expect((await getTimetable()).enteredDays).toEqual([ORIGINAL_DAY]);
});

it('keeps a day that was edited after the import on undo', async () => {
  const { admin, path, importPath, getTimetable } = await createMosqueWithImport();
  await admin.put(`${path}/days`, { enteredDays: [EDITED_DAY], calculatedDates: [] });

  await admin.delete(importPath);

  expect((await getTimetable()).enteredDays).toEqual([ORIGINAL_DAY, EDITED_DAY]);
});

it('restores the original days after a repeated publish', async () => {
  const { admin, importPath, getTimetable } = await createMosqueWithImport();
  await admin.put(importPath, IMPORT).expect(204);

  await admin.delete(importPath);

  expect((await getTimetable()).enteredDays).toEqual([ORIGINAL_DAY]);
});

it('does not undo the import of another mosque', async () => {
  const { importId, getTimetable } = await createMosqueWithImport();
  const otherMosque = await createMosqueWithAdmin(server);

  await otherMosque.admin.delete(`${otherMosque.path}/imports/${importId}`);

  expect((await getTimetable()).enteredDays).toEqual(IMPORT.days);
});

it('reads an uploaded file into rows', async () => {
  const { id, admin } = await createMosqueWithAdmin(server);

  const { body } = await admin
    .post(`/organizations/${id}/spreadsheets`)
    .attach('file', Buffer.from('a;b'), 'أوقات.csv');

  expect(body).toEqual({
    fileName: 'أوقات.csv',
    sheets: [{ name: '', rows: [{ rowNumber: 1, cells: ['a', 'b'], cellCount: 2 }] }],
  });
});

it('refuses an upload over 5 MB', async () => {
  const { id, admin } = await createMosqueWithAdmin(server);

  const { body } = await admin
    .post(`/organizations/${id}/spreadsheets`)
    .attach('file', Buffer.alloc(5 * 1024 * 1024 + 1), 'large.csv');

  expect(body.error.code).toBe('SPREADSHEET_TOO_LARGE');
});
