import { createSchool, createStudents } from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school;

beforeEach(async () => {
  school = await createSchool(server);
});

function importSiblings(
  placement = { className: 'Qaida', sectionName: 'Girls' },
  route = 'roster-import',
) {
  const guardians = [
    { name: 'Huda Ali', relation: 'mother', phone: '07700 900101', email: school.parent.email },
  ];
  const entries = ['Sara Ali', 'Hana Ali'].map((name, index) => ({
    ...placement,
    name,
    guardians,
    rowNumber: index + 2,
    dateOfBirth: null,
    emergencyPhone: '',
    medicalNote: '',
  }));
  return school.admin.post(`${school.path}/${route}`, { entries, joinedOn: '2027-01-04' });
}

async function listImportedStudents() {
  return (await school.admin.get(`${school.path}/students`, { query: ' Ali' })).body.items;
}

it('creates a missing class with its section', async () => {
  await importSiblings();

  const { body } = await school.admin.get(`${school.path}/school`);

  expect(body.sections[1]).toMatchObject({
    className: 'Qaida',
    sectionName: 'Girls',
    studentCount: 2,
  });
});

it('gives siblings one guardian', async () => {
  await importSiblings();
  const [{ id }] = await listImportedStudents();

  const { body } = await school.admin.get(`${school.path}/students/${id}`);

  expect(body.guardians).toMatchObject([
    { phone: '07700 900101', children: [{ name: 'Hana Ali' }, { name: 'Sara Ali' }] },
  ]);
});

it('adds each student once when two imports run concurrently', async () => {
  await Promise.all([importSiblings().expect(200), importSiblings().expect(200)]);

  expect(await listImportedStudents()).toHaveLength(2);
});

it('stores nothing for a preview', async () => {
  await importSiblings(undefined, 'roster-import/preview').expect(200);

  expect(await listImportedStudents()).toEqual([]);
});

it('imports nobody when a section is short of seats', async () => {
  await createStudents(server, school, 18);

  await importSiblings({ className: 'Hifz 1', sectionName: 'Section A' }).expect(409);

  expect(await listImportedStudents()).toEqual([]);
});

it('sends no invitation', async () => {
  await importSiblings();
  await server.runQueuedJobs();

  expect(server.listEmails(school.parent.email)).toEqual([]);
});

it('links no account that has a guardian’s email', async () => {
  await importSiblings();

  expect((await school.parent.get(`${school.path}/linked-students`)).body).toHaveLength(1);
});
