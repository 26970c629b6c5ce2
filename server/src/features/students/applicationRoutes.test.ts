import { randomUUID } from 'node:crypto';
import { createUser } from '../../../../dev/testing/server/builders';
import { createSchool, createStudents } from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school;
let applicant;
let applicationPath;

beforeEach(async () => {
  school = await createSchool(server);
  applicant = await createUser(server);
  applicationPath = `${school.path}/applications/${randomUUID()}`;
  await applicant.put(applicationPath, buildApplication()).expect(204);
});

function buildApplication(overrides = {}) {
  return {
    programId: school.programId,
    studentName: 'Ilyas Rahman',
    dateOfBirth: '2020-06-01',
    relation: 'mother',
    phone: '07700 900700',
    note: '',
    ...overrides,
  };
}

function acceptApplication(overrides = {}) {
  return school.admin.put(`${applicationPath}/decision`, {
    status: 'accepted',
    sectionId: school.sectionId,
    joinedOn: '2027-01-11',
    note: '',
    ...overrides,
  });
}

function rejectApplication() {
  return school.admin.put(`${applicationPath}/decision`, {
    status: 'rejected',
    note: 'We are full.',
  });
}

async function listOwnApplications() {
  return (await applicant.get('/me/applications')).body;
}

it('shows the applicant the status', async () => {
  expect(await listOwnApplications()).toMatchObject([
    { studentName: 'Ilyas Rahman', programName: 'Hifz', status: 'submitted' },
  ]);
});

it('lists the application to the admin', async () => {
  const { body } = await school.admin.get(`${school.path}/applications`);

  expect(body).toMatchObject({ submittedCount: 1, items: [{ applicantName: 'Amina Rahman' }] });
});

it('emails the admin once, however often the application is edited', async () => {
  await applicant.put(applicationPath, buildApplication({ note: 'He reads well.' }));
  await server.runQueuedJobs();

  expect(server.listEmails(school.admin.email)).toMatchObject([
    { subject: 'New application for Ilyas Rahman' },
  ]);
});

it('names no child in the push to the admin', async () => {
  await server.runQueuedJobs();

  expect(server.listPushes(school.admin.id)).toMatchObject([
    { body: 'There is a new application to review.' },
  ]);
});

it('reports a future date of birth as a field error', async () => {
  const { body } = await applicant.put(
    applicationPath,
    buildApplication({ dateOfBirth: '2027-01-08' }),
  );

  expect(body.error.details.issues).toEqual([
    { path: 'dateOfBirth', messageKey: 'futureBirthDate' },
  ]);
});

it('refuses a second application for the same child and program', async () => {
  const { body } = await applicant.put(
    `${school.path}/applications/${randomUUID()}`,
    buildApplication(),
  );

  expect(body.error.code).toBe('APPLICATION_ALREADY_SUBMITTED');
});

it('refuses an application to a closed program', async () => {
  await school.admin.put(`${school.path}/programs/${school.programId}`, {
    name: 'Hifz',
    description: '',
    isAcceptingApplications: false,
  });

  const { body } = await applicant.put(
    `${school.path}/applications/${randomUUID()}`,
    buildApplication({ studentName: 'Sara Rahman' }),
  );

  expect(body.error.details.issues).toEqual([{ path: 'programId', messageKey: 'programClosed' }]);
});

it('answers 404 when another user edits the application', async () => {
  expect((await school.parent.put(applicationPath, buildApplication())).status).toBe(404);
});

it('ignores a withdrawal by another user', async () => {
  await school.parent.delete(applicationPath);

  expect(await listOwnApplications()).toHaveLength(1);
});

it('lets the applicant withdraw it', async () => {
  await applicant.delete(applicationPath);

  expect(await listOwnApplications()).toEqual([]);
});

it('lets the applicant withdraw a rejected application', async () => {
  await rejectApplication();

  await applicant.delete(applicationPath);

  expect(await listOwnApplications()).toEqual([]);
});

it('refuses to withdraw an accepted application', async () => {
  await acceptApplication();

  const { body } = await applicant.delete(applicationPath);

  expect(body.error.code).toBe('APPLICATION_ALREADY_DECIDED');
});

it('creates one linked student when accepted twice', async () => {
  await Promise.all([acceptApplication(), acceptApplication()]);

  const { body } = await applicant.get(`${school.path}/linked-students`);

  expect(body).toMatchObject([{ name: 'Ilyas Rahman', role: 'parent', sectionName: 'Section A' }]);
});

it('copies a medical note from the application to the student', async () => {
  await applicant.put(applicationPath, buildApplication({ note: 'Nut allergy' }));

  await acceptApplication({ isNoteMedical: true });

  const [{ id }] = (await applicant.get(`${school.path}/linked-students`)).body;
  const { body } = await school.admin.get(`${school.path}/students/${id}`);
  expect(body.medicalNote).toBe('Nut allergy');
});

it('changes nothing when the section is full', async () => {
  await createStudents(server, school, 19);

  await acceptApplication().expect(409);

  expect(await listOwnApplications()).toMatchObject([{ status: 'submitted' }]);
});

it('refuses to reject an accepted application', async () => {
  await acceptApplication();

  expect((await rejectApplication()).body.error.code).toBe('APPLICATION_ALREADY_DECIDED');
});

it.each([
  ['Ilyas Rahman joins Hifz 1 · Section A on 11 January 2027', acceptApplication],
  ['We are full.', rejectApplication],
])('emails the applicant "%s"', async (expectedText, decideApplication) => {
  await decideApplication();
  await server.runQueuedJobs();

  expect(server.listEmails(applicant.email)).toMatchObject([
    { text: expect.stringContaining(expectedText) },
  ]);
});

it('names no child in the push', async () => {
  await acceptApplication();
  await server.runQueuedJobs();

  expect(server.listPushes(applicant.id)).toMatchObject([
    { body: 'There is a decision on your application.' },
  ]);
});
