import { APPLICATION_PATHS, SCHOOL_PATHS } from '@riwaq/core';
import { act, screen } from '@testing-library/react-native';
import { SEED_SCHOOL_ID } from '../../../../dev/seed/seedIds';
import { buildOrganization } from '../../../../dev/standIn/accountFixtures';
import { buildSchool, SCHOOL_FIXTURE_IDS } from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import { buildApplication } from '../../../../dev/standIn/studentFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';
import {
  fillField,
  pressControl,
  waitForRequestBody,
} from '../../../../dev/testing/app/formActions';

async function openAsVisitor(path, { isGuest = false, applications = [] } = {}) {
  const app = createTestApp({
    isGuest,
    organizations: [buildOrganization({ id: SEED_SCHOOL_ID, type: 'school' })],
  });
  app.server.addRoute('GET', SCHOOL_PATHS.programs, () => [
    { ...buildSchool().programs[0], subjectNames: ['Tajwid'] },
  ]);
  app.server.addRoute('GET', APPLICATION_PATHS.ownApplications, () => applications);
  await app.openPath(path);
  return app.server;
}

it('shows a guest the subjects of a program', async () => {
  await openAsVisitor(`/mosques/${SEED_SCHOOL_ID}`, { isGuest: true });

  expect(await screen.findByText('Tajwid')).toBeOnTheScreen();
});

it('applies to the program chosen on the public page', async () => {
  const server = await openAsVisitor(`/mosques/${SEED_SCHOOL_ID}`);
  server.addRoute('PUT', APPLICATION_PATHS.application, () => undefined);

  await pressControl('Apply to Hifz', 'link');
  await fillField('Child’s full name', 'Ilyas Rahman');
  await fillField('Date of birth', '2020-06-01');
  await pressControl('Mother', 'radio');
  await pressControl('Send application');

  expect(await waitForRequestBody(server, 'PUT', APPLICATION_PATHS.application)).toMatchObject({
    programId: SCHOOL_FIXTURE_IDS.programId,
    studentName: 'Ilyas Rahman',
  });
});

it('shows the applicant why the school declined', async () => {
  await openAsVisitor('/applications', {
    applications: [buildApplication({ status: 'rejected', decisionNote: 'We are full.' })],
  });

  expect(await screen.findByText('We are full.')).toBeOnTheScreen();
});

async function openAcceptance() {
  const app = createSchoolTestApp('school_admin');
  app.server.addRoute('GET', APPLICATION_PATHS.applications, () => ({
    items: [buildApplication()],
    nextCursor: null,
    submittedCount: 1,
  }));
  await app.openPath(`${SCHOOL_PORTAL_PATH}/applications`);
  await pressControl('Accept Ilyas Rahman');
  await pressControl('Section: Choose');
  await pressControl('Hifz 1 · Section A', 'radio');
  return app;
}

it('shows the admin the shortfall when accepting into a full section', async () => {
  const { server } = await openAcceptance();
  server.addRoute('PUT', APPLICATION_PATHS.decision, () => {
    throw new StandInError(409, 'SECTION_OVER_CAPACITY', { section: 'Hifz 1', shortfall: 1 });
  });

  await pressControl('Accept and enrol');

  expect(
    await screen.findByText('Hifz 1 doesn’t have enough seats: it is short by 1.'),
  ).toBeOnTheScreen();
});

it('offers no second decision while one waits to be sent', async () => {
  const { services } = await openAcceptance();
  act(() => services.connectivity.setConnected(false));

  await pressControl('Accept and enrol');

  await screen.findByText(/Kept on this device/);
  expect(screen.queryByRole('button', { name: 'Decline Ilyas Rahman' })).toBeNull();
});
