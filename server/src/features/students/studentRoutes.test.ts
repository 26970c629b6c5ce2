import { randomUUID } from 'node:crypto';
import {
  createSchool,
  createSection,
  createStudent,
  createStudents,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school;
let targetSectionId;

beforeEach(async () => {
  school = await createSchool(server);
  targetSectionId = await createSection(server, school);
});

function putStudent(overrides = {}, studentId = randomUUID()) {
  return school.admin.put(`${school.path}/students/${studentId}`, {
    name: 'Sara Ali',
    dateOfBirth: '2018-02-01',
    emergencyPhone: '',
    medicalNote: '',
    sectionId: targetSectionId,
    joinedOn: '2027-01-07',
    ...overrides,
  });
}

function migrateStudents(studentIds) {
  return school.admin.put(`${school.path}/student-migration`, {
    studentIds,
    targetSectionId,
    sourceSectionId: school.sectionId,
  });
}

function recordDeparture(status) {
  return school.admin.put(`${school.path}/student-departure`, {
    status,
    studentIds: [school.studentId],
  });
}

async function getProfile(studentId = school.studentId) {
  return (await school.admin.get(`${school.path}/students/${studentId}`)).body;
}

async function listRosterNames(sectionId, date = '2027-01-07') {
  const { body } = await school.admin.get(
    `${school.path}/sections/${sectionId}/attendance/${date}`,
  );
  return body.rows.map(student => student.name);
}

describe('students', () => {
  it('enrols a new student once when the request is replayed', async () => {
    const studentId = randomUUID();
    await putStudent({}, studentId);
    await putStudent({}, studentId);

    expect((await getProfile(studentId)).enrolments).toMatchObject([
      { joinedOn: '2027-01-07', leftOn: null },
    ]);
  });

  it('refuses a new student in a full section', async () => {
    await createStudents(server, school, 20, { sectionId: targetSectionId });

    expect((await putStudent()).body.error.code).toBe('SECTION_OVER_CAPACITY');
  });

  it('reports a future date of birth as a field error', async () => {
    const { body } = await putStudent({ dateOfBirth: '2027-01-08' });

    expect(body.error.details.issues).toEqual([
      { path: 'dateOfBirth', messageKey: 'futureBirthDate' },
    ]);
  });

  it('finds an Arabic name typed without its hamza', async () => {
    await putStudent({ name: 'أحمد علي' });

    const { body } = await school.admin.get(`${school.path}/students`, { query: 'احمد' });

    expect(body.items).toMatchObject([{ name: 'أحمد علي' }]);
  });

  it('finds a student by first and last name without the middle name', async () => {
    await putStudent({ name: 'Sara Noor Ali' });

    const { body } = await school.admin.get(`${school.path}/students`, { query: 'sara ali' });

    expect(body.items).toMatchObject([{ name: 'Sara Noor Ali' }]);
  });

  it('continues the list after a cursor', async () => {
    await createStudents(server, school, 30, { name: 'Muhammad Ali' });
    const { nextCursor: cursor } = (await school.admin.get(`${school.path}/students`)).body;

    const { body } = await school.admin.get(`${school.path}/students`, { cursor });

    expect(body).toMatchObject({ items: [{ name: 'Muhammad Ali' }], nextCursor: null });
  });

  it('lists only their own sections to a teacher', async () => {
    await putStudent();

    const { body } = await school.classTeacher.get(`${school.path}/students`);

    expect(body.items).toMatchObject([{ name: 'Aisha Mansour' }]);
  });

  it('ends the role of a parent whose only child is deleted', async () => {
    await school.admin.delete(`${school.path}/students/${school.studentId}`);

    expect((await school.parent.get('/me')).body.memberships).toEqual([]);
  });
});

describe('migration', () => {
  it('reports a shortfall of 1 for 2 students into 19 of 20, and moves nobody', async () => {
    await createStudents(server, school, 19, { sectionId: targetSectionId });

    const { body } = await migrateStudents([school.studentId, await createStudent(server, school)]);

    expect(body.error).toMatchObject({ code: 'SECTION_OVER_CAPACITY', details: { shortfall: 1 } });
    expect(await listRosterNames(school.sectionId)).toEqual(['Aisha Mansour', 'Bilal Osman']);
  });

  it('gives the last seat to one of fifty concurrent requests', async () => {
    await createStudents(server, school, 19, { sectionId: targetSectionId });
    const studentIds = await createStudents(server, school, 50);

    const responses = await Promise.all(studentIds.map(id => migrateStudents([id])));

    expect(responses.map(response => response.status).sort()).toEqual([
      204,
      ...Array(49).fill(409),
    ]);
  });

  it('keeps a student who moved in February on the old roster for January', async () => {
    server.clock.setTime('2027-02-10T12:00Z');
    await migrateStudents([school.studentId]);

    expect(await listRosterNames(school.sectionId, '2027-01-15')).toEqual(['Aisha Mansour']);
    expect(await listRosterNames(school.sectionId, '2027-02-10')).toEqual([]);
  });

  it.each(['2027-01-25', '2027-02-08'])(
    'applies the new first day %s to the target of a move made before the old one',
    async joinedOn => {
      const studentId = await createStudent(server, school, { joinedOn: '2027-02-01' });
      await migrateStudents([studentId]);

      await putStudent({ joinedOn }, studentId).expect(204);

      expect(await listRosterNames(targetSectionId, joinedOn)).toEqual(['Sara Ali']);
    },
  );

  it('records one move when the request is replayed', async () => {
    await migrateStudents([school.studentId]);
    await migrateStudents([school.studentId]).expect(204);

    expect((await getProfile()).enrolments).toMatchObject([
      { sectionName: 'Section A', leftOn: '2027-01-07', leaveReason: 'moved' },
      { sectionName: 'Section B', joinedOn: '2027-01-07', leftOn: null },
    ]);
  });

  it('keeps the start date of a student who has not started yet', async () => {
    const studentId = await createStudent(server, school, { joinedOn: '2027-09-01' });

    await migrateStudents([studentId]);

    expect((await getProfile(studentId)).enrolments[1].joinedOn).toBe('2027-09-01');
  });

  it('refuses a student who has since been withdrawn', async () => {
    await recordDeparture('withdrawn');

    expect((await migrateStudents([school.studentId])).body.error.code).toBe(
      'STUDENT_LEFT_SECTION',
    );
  });

  it('answers 404 for a student of another school', async () => {
    const { studentId } = await createSchool(server);

    expect((await migrateStudents([studentId])).status).toBe(404);
  });
});

describe('departure', () => {
  it('ends the enrolment of a graduate', async () => {
    await recordDeparture('alumni');

    expect(await getProfile()).toMatchObject({
      status: 'alumni',
      enrolments: [{ leftOn: '2027-01-07', leaveReason: 'graduated' }],
    });
  });

  it('enrols a withdrawn student again', async () => {
    await recordDeparture('withdrawn');

    await school.admin.put(`${school.path}/students/${school.studentId}/reenrolment`, {
      sectionId: targetSectionId,
    });

    expect(await listRosterNames(targetSectionId)).toEqual(['Aisha Mansour']);
  });
});
