import { randomUUID } from 'node:crypto';
import {
  createSchool,
  createSection,
  createStudent,
  createSubstitute,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { requireStudentAccess } from './schoolAuthorization';

const server = setUpTestServer();
let school;

beforeEach(async () => {
  school = await createSchool(server);
});

async function getStructure(user = school.admin) {
  return (await user.get(`${school.path}/school`)).body;
}

function putRecord(collection, body, id = randomUUID()) {
  return school.admin.put(`${school.path}/${collection}/${id}`, body);
}

describe('set-up', () => {
  it('saves the currency and the teaching weekdays in order', async () => {
    await school.admin.put(`${school.path}/school/settings`, {
      currency: 'USD',
      teachingWeekdays: [7, 6],
    });

    expect(await getStructure()).toMatchObject({
      currency: 'USD',
      teachingWeekdays: [6, 7],
      hasSavedSettings: true,
    });
  });

  it('refuses a term that shares a day with another', async () => {
    const { body } = await putRecord('terms', {
      name: 'Summer',
      startDate: '2027-04-30',
      endDate: '2027-07-01',
    });

    expect(body.error.code).toBe('TERMS_OVERLAP');
  });

  it('refuses a holiday that ends before it starts', async () => {
    const { body } = await putRecord('holidays', {
      name: 'Eid',
      startDate: '2027-03-10',
      endDate: '2027-03-09',
    });

    expect(body.error.details.issues).toEqual([{ path: 'endDate', messageKey: 'endBeforeStart' }]);
  });

  it('does not overwrite a term of another school', async () => {
    const { termId } = await createSchool(server);

    const { status } = await putRecord(
      'terms',
      { name: 'Summer', startDate: '2027-05-01', endDate: '2027-07-01' },
      termId,
    );

    expect(status).toBe(404);
  });

  it('lists a program with its subjects to a guest', async () => {
    const { body } = await server.guest.get(`${school.path}/programs`);

    expect(body).toMatchObject([{ name: 'Hifz', subjectNames: ['Tajwid'] }]);
  });

  it('keeps the classes of a removed program', async () => {
    await school.admin.delete(`${school.path}/programs/${school.programId}`);

    expect(await getStructure()).toMatchObject({
      programs: [],
      classes: [{ name: 'Hifz 1', programId: null }],
    });
  });
});

describe('classes', () => {
  it('creates the first section once when a new class is replayed', async () => {
    const classId = randomUUID();
    const input = { name: 'Qaida', programId: null, capacity: 12, firstSectionName: 'Girls' };
    await putRecord('classes', input, classId);
    await putRecord('classes', input, classId);

    const { sections } = await getStructure();

    expect(sections.filter(section => section.classId === classId)).toMatchObject([
      { sectionName: 'Girls', capacity: 12 },
    ]);
  });

  it('sorts the numbers in class names by value', async () => {
    for (const name of ['Hifz 10', 'Hifz 9']) {
      await putRecord('classes', { name, programId: null, capacity: 20 });
    }

    const { classes } = await getStructure();

    expect(classes.map(({ name }) => name)).toEqual(['Hifz 1', 'Hifz 9', 'Hifz 10']);
  });

  it('refuses a capacity below the fullest section', async () => {
    await createStudent(server, school);

    const { body } = await putRecord(
      'classes',
      { name: 'Hifz 1', programId: null, capacity: 1 },
      school.classId,
    );

    expect(body.error.details.issues).toEqual([
      { path: 'capacity', messageKey: 'capacityBelowEnrolment', limit: 2 },
    ]);
  });

  it('refuses to close a class that has students', async () => {
    const { body } = await school.admin.delete(`${school.path}/classes/${school.classId}`);

    expect(body.error.code).toBe('STUDENTS_STILL_ENROLLED');
  });

  it('archives a closed section that once had students', async () => {
    const sectionId = await createSection(server, school);
    await createStudent(server, school, { sectionId, status: 'alumni', leftOn: '2026-12-01' });

    await school.admin.delete(`${school.path}/sections/${sectionId}`);

    expect((await getStructure()).archivedSections).toMatchObject([{ id: sectionId }]);
  });

  it('refuses a parent as class teacher', async () => {
    const { status } = await putRecord('sections', {
      classId: school.classId,
      name: 'B',
      classTeacherId: school.parent.id,
    });

    expect(status).toBe(404);
  });

  it('unassigns a teacher who leaves the school', async () => {
    await school.admin.delete(`${school.path}/team/members/${school.classTeacher.id}/teacher`);

    expect((await getStructure()).sections).toMatchObject([{ classTeacherId: null }]);
  });
});

describe('rights', () => {
  it.each([
    ['2027-01-05T23:59Z', 404],
    ['2027-01-06T00:00Z', 200],
    ['2027-01-08T23:59Z', 200],
    ['2027-01-09T00:00Z', 404],
  ])(
    'answers a substitute for 6 to 8 January who reads a student at %s with %i',
    async (time, expectedStatus) => {
      const substitute = await createSubstitute(server, school, [school.classTeacher]);
      server.clock.setTime(time);

      const { status } = await substitute.get(`${school.path}/students/${school.studentId}`);

      expect(status).toBe(expectedStatus);
    },
  );

  it('does not pass a delegation on to the substitute of a substitute', async () => {
    const substitute = await createSubstitute(server, school, [school.classTeacher]);
    const secondSubstitute = await createSubstitute(server, school, [substitute]);

    expect((await getStructure(secondSubstitute)).sections[0].rights.canReadRoster).toBe(false);
  });

  it('answers 404 for a child of another family', async () => {
    const access = { ...school, userId: school.parent.id, roles: ['parent'], today: '2027-01-07' };
    const studentId = await createStudent(server, school);

    await expect(
      requireStudentAccess(server.pool, access, ['parent'], studentId),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('ignores the teacher role of a parent where teachers are not allowed', async () => {
    const access = {
      ...school,
      userId: school.classTeacher.id,
      roles: ['teacher', 'parent'],
      today: '2027-01-07',
    };

    await expect(
      requireStudentAccess(server.pool, access, ['parent'], school.studentId),
    ).rejects.toMatchObject({ status: 404 });
  });
});
