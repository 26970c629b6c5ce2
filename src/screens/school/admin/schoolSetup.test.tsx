import { SCHOOL_PATHS } from '@riwaq/core';
import { screen } from '@testing-library/react-native';
import { TEST_LOGINS } from '../../../../dev/seed/testLogins';
import { buildSchool, SCHOOL_FIXTURE_IDS } from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import {
  fillField,
  pressControl,
  waitForRequestBody,
} from '../../../../dev/testing/app/formActions';

async function openAsAdmin(pagePath, school = buildSchool()) {
  const app = createSchoolTestApp('school_admin', { school });
  await app.openPath(`${SCHOOL_PORTAL_PATH}/${pagePath}`);
  return app.server;
}

it('saves a weekend-only week', async () => {
  const server = await openAsAdmin('school-setup', buildSchool({ teachingWeekdays: [7] }));
  server.addRoute('PUT', SCHOOL_PATHS.settings, () => undefined);

  await pressControl('Teaching days');
  await pressControl('Sat', 'checkbox');
  await pressControl('Save');

  expect(await waitForRequestBody(server, 'PUT', SCHOOL_PATHS.settings)).toEqual({
    currency: 'GBP',
    teachingWeekdays: [6, 7],
  });
});

it('keeps a term’s input when it overlaps another', async () => {
  const server = await openAsAdmin('school-setup');
  server.addRoute('PUT', SCHOOL_PATHS.term, () => {
    throw new StandInError(409, 'TERMS_OVERLAP');
  });

  await pressControl('Add a term');
  await fillField('Name', 'Summer term');
  await fillField('First day', '2027-04-01');
  await fillField('Last day', '2027-07-01');
  await pressControl('Save');

  await screen.findByText('These dates overlap another term.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer term');
});

it('saves a holiday without a last day as one day', async () => {
  const server = await openAsAdmin('school-setup');
  server.addRoute('PUT', SCHOOL_PATHS.holiday, () => undefined);

  await pressControl('Add a holiday');
  await fillField('Name', 'Eid');
  await fillField('First day', '2027-03-10');
  await pressControl('Save');

  expect(await waitForRequestBody(server, 'PUT', SCHOOL_PATHS.holiday)).toMatchObject({
    endDate: '2027-03-10',
  });
});

it('adds a class with a first section', async () => {
  const server = await openAsAdmin('classes');
  server.addRoute('PUT', SCHOOL_PATHS.class, () => undefined);

  await pressControl('Add a class');
  await fillField('Name', 'Qaida');
  await pressControl('Save');

  expect(await waitForRequestBody(server, 'PUT', SCHOOL_PATHS.class)).toEqual({
    name: 'Qaida',
    capacity: 20,
    programId: null,
    firstSectionName: 'Section A',
  });
});

it('adds a subject with its teacher', async () => {
  const server = await openAsAdmin(`classes/${SCHOOL_FIXTURE_IDS.classId}`);
  server.addRoute('PUT', SCHOOL_PATHS.subject, () => undefined);

  await pressControl('Add a subject');
  await fillField('Name', 'Fiqh');
  await pressControl('Teacher: No teacher yet');
  await pressControl('Idris Bello', 'radio');
  await pressControl('Save');

  expect(await waitForRequestBody(server, 'PUT', SCHOOL_PATHS.subject)).toMatchObject({
    name: 'Fiqh',
    teacherId: TEST_LOGINS.teacher.id,
  });
});

it('does not show set-up to a teacher', async () => {
  await createSchoolTestApp('teacher').openPath(`${SCHOOL_PORTAL_PATH}/school-setup`);

  expect(await screen.findByText('Not allowed for your role')).toBeOnTheScreen();
});
