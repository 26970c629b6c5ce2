import { SPREADSHEET_PATHS, TIMETABLE_IMPORT_PATHS } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { SEED_MOSQUE_ID } from '../../../../dev/seed/seedIds';
import { buildMembership, buildUser } from '../../../../dev/standIn/accountFixtures';
import { addTimetableRoutes, buildSpreadsheet } from '../../../../dev/standIn/timetableFixtures';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';
import { pressText } from '../../../../dev/testing/app/formActions';

const LINES = ['Date,Fajr,Dhuhr', '2027-01-08,6:21,12:30', '2027-01-09,6:20,12:30'];

async function chooseFile(lines, byteCount = 100) {
  const app = createTestApp({
    user: buildUser({ memberships: [buildMembership('mosque_admin')] }),
  });
  addTimetableRoutes(app.server, { enteredDates: ['2027-01-08'] });
  app.server.addRoute('POST', SPREADSHEET_PATHS.read, () => buildSpreadsheet(lines));
  app.services.filePicker.pickSpreadsheet = async () => [
    { name: 'times.csv', byteCount, appendTo: () => undefined },
  ];
  await app.openPath(`/portal/${SEED_MOSQUE_ID}/prayer-times/import`);
  await pressText('Choose a file');
  return app;
}

async function publishImport(app) {
  await pressText('Publish 2 days');
  await screen.findByText('2 days published');
  return app.server.listRequests('PUT', TIMETABLE_IMPORT_PATHS.import)[0];
}

it('counts the entered days that will be replaced', async () => {
  await chooseFile(LINES);

  expect(await screen.findByText('Replaces 1 entered day')).toBeOnTheScreen();
});

it('names a bad row', async () => {
  await chooseFile([...LINES, '2027-02-29,6:19,12:30']);

  expect(await screen.findByText(/“2027-02-29” is missing or doesn’t exist/)).toBeOnTheScreen();
});

it('asks for the month that the file lacks', async () => {
  await chooseFile(['Day,Fajr,Dhuhr', '1,6:21,12:30', '2,6:20,12:30']);

  fireEvent.press(await screen.findByLabelText('Month: Choose'));
  await pressText('February');

  expect(await screen.findByText('1 February to 2 February 2027')).toBeOnTheScreen();
});

it('publishes calculated adhans when the times are corrected to iqamahs', async () => {
  const app = await chooseFile(LINES);

  await pressText('Iqamah times');
  const { body } = await publishImport(app);

  expect(body.days[0].dhuhr).toEqual({ adhan: '12:08', iqamah: '12:30' });
});

it('undoes the import that it published', async () => {
  const app = await chooseFile(LINES);
  const { path } = await publishImport(app);

  await pressText('Undo this import');
  await pressText('Undo import');

  await screen.findByText('Import undone');
  expect(app.server.listRequests('DELETE', TIMETABLE_IMPORT_PATHS.import)).toMatchObject([
    { path },
  ]);
});

it('refuses a file over 5 MB', async () => {
  await chooseFile(LINES, 6_000_000);

  expect(await screen.findByText(/That file is over 5 MB/)).toBeOnTheScreen();
});
