// The fixture is what version 1 stored after the seed's teacher took a register offline.
// Never edit it: a failure here means that storageMigrations.ts needs an entry.
import { ATTENDANCE_PATHS, attendanceSaveSchema } from '@riwaq/core';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { buildAttendanceSheet } from '../../../dev/standIn/attendanceFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../dev/testing/app/createSchoolTestApp';
import STORED_ITEMS from './storageVersion1.fixture.json';

const SECTION_ID = 'da3da7ad-aca7-5db1-a88a-e5c60907ac83';
const WRITES_KEY = 'writes.56822238-9069-5025-9224-083e39580aed';

async function openOffline(path) {
  const app = createSchoolTestApp('teacher');
  for (const [key, value] of Object.entries(STORED_ITEMS)) {
    await app.services.storage.setItem(key, value);
  }
  app.services.connectivity.setConnected(false);
  await app.openPath(path);
  return app;
}

it.each([
  ['/', 'Masjid an-Noor'],
  ['/messages', 'Car park closed this Jumu’ah'],
])('shows stored data at %s', async (path, expectedText) => {
  await openOffline(path);

  expect(await screen.findAllByText(expectedText)).not.toEqual([]);
});

it('keeps the tasbih count', async () => {
  await openOffline('/tasbih');

  expect(await screen.findByLabelText('Count SubhanAllah, now 21')).toBeOnTheScreen();
});

it('shows the queued absence on the register', async () => {
  await openOffline(`${SCHOOL_PORTAL_PATH}/attendance/${SECTION_ID}`);

  const studentRow = within(await screen.findByLabelText('Aisha Mansour'));

  expect(await studentRow.findByRole('radio', { name: 'Absent', checked: true })).toBeOnTheScreen();
});

it('sends the queued register unchanged after reconnecting', async () => {
  const { server, services } = await openOffline('/tasbih');
  const savedBodies = [];
  server.addRoute('PUT', ATTENDANCE_PATHS.sheet, ({ body }) => {
    savedBodies.push(attendanceSaveSchema.parse(body));
    return { sheet: buildAttendanceSheet(), conflicts: [] };
  });
  await screen.findByText(/1 change will sync later/);

  act(() => services.connectivity.setConnected(true));

  await waitFor(async () => expect(await services.storage.getItem(WRITES_KEY)).toBeNull());
  expect(savedBodies).toMatchObject([JSON.parse(STORED_ITEMS[WRITES_KEY])[0].body]);
});
