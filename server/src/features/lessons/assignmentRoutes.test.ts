import { ASSIGNMENT_PATHS, type MarkingSheet, type StudentLessonSummary } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAssignment,
  QURAN_ASSIGNMENT_INPUT,
  RESULT_INPUT,
} from '../../../../dev/testing/server/lessonBuilders';
import {
  createSchool,
  createSection,
  createStudent,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const OWN_PASSAGE = { surah: 78, ayahFrom: 1, ayahTo: 10 };
let school: TestSchool;
let assignmentId: string;

beforeEach(async () => {
  school = await createSchool(server);
  assignmentId = await createAssignment(server, school);
});

function putAssignment(overrides: object, id = assignmentId) {
  return school.admin.put(`${school.path}/assignments/${id}`, {
    ...QURAN_ASSIGNMENT_INPUT,
    sectionId: school.sectionId,
    ...overrides,
  });
}

function putResult(overrides: object = {}, studentId = school.studentId) {
  return school.classTeacher.put(
    `${school.path}/assignments/${assignmentId}/results/${studentId}`,
    { ...RESULT_INPUT, ...overrides },
  );
}

async function getSheet(id = assignmentId): Promise<MarkingSheet> {
  return (await school.classTeacher.get(`${school.path}/assignments/${id}`)).body;
}

async function getSummary(): Promise<StudentLessonSummary> {
  return (await school.parent.get(`${school.path}/students/${school.studentId}/lesson-summary`))
    .body;
}

it('lists assignments from the latest due date', async () => {
  await createAssignment(server, school, { due_date: '2027-01-09' });
  await createAssignment(server, school, { due_date: '2027-01-05' });

  const { body } = await school.classTeacher.get(`${school.path}/assignments`);

  expect(body.items.map(item => item.dueDate)).toEqual(['2027-01-09', '2027-01-07', '2027-01-05']);
});

describe('saving an assignment', () => {
  it.each([
    { ayahFrom: 1, ayahTo: 31, issue: { messageKey: 'tooLarge', limit: 30 } },
    { ayahFrom: 5, ayahTo: 4, issue: { messageKey: 'endBeforeStart' } },
  ])('refuses Al-Mulk $ayahFrom to $ayahTo', async ({ issue, ...ayahRange }) => {
    const response = await putAssignment({ passage: { surah: 67, ...ayahRange } });

    expect(response.body.error.details.issues).toEqual([{ path: 'passage.ayahTo', ...issue }]);
  });

  it('stores a standard assignment without a passage', async () => {
    const id = randomUUID();

    await putAssignment(
      { kind: 'standard', subjectId: school.subjectId, description: 'Page 4' },
      id,
    );

    expect((await getSheet(id)).assignment).toMatchObject({ subjectName: 'Tajwid', passage: null });
  });

  it('refuses a subject that the section is not taught', async () => {
    const response = await putAssignment({
      kind: 'standard',
      subjectId: randomUUID(),
      description: 'Page 4',
    });

    expect(response.body.error.details.issues).toEqual([
      { path: 'subjectId', messageKey: 'subjectOfOtherClass' },
    ]);
  });

  it('recalculates the stored scores', async () => {
    await putResult({ mistakeCount: 23 });

    await putAssignment({ deductPerMistake: 0.1 });

    expect((await getSheet()).results).toMatchObject([{ score: 7.7 }]);
  });

  it('keeps a marked assignment in its section', async () => {
    await putResult();

    const response = await putAssignment({ sectionId: await createSection(server, school) });

    expect(response.body.error.code).toBe('ASSIGNMENT_HAS_RESULTS');
  });

  it('does not overwrite the assignment of another school', async () => {
    const foreignId = await createAssignment(server, await createSchool(server));

    expect((await putAssignment({}, foreignId)).status).toBe(404);
  });
});

describe('marking', () => {
  it('gives a student who has not been heard no result', async () => {
    expect(await getSheet()).toMatchObject({ students: [{ name: 'Aisha Mansour' }], results: [] });
  });

  it('replaces an earlier result of the student', async () => {
    await putResult({ mistakeCount: 1 });

    await putResult({ mistakeCount: 4 });

    expect((await getSheet()).results).toMatchObject([{ mistakeCount: 4, score: 8 }]);
  });

  it('refuses a student of another section', async () => {
    const sectionId = await createSection(server, school);

    const response = await putResult({}, await createStudent(server, school, { sectionId }));

    expect(response.status).toBe(404);
  });

  it('lists a student who left after the due date', async () => {
    await createStudent(server, school, { status: 'withdrawn', leftOn: '2027-01-05' });

    const sheet = await getSheet(
      await createAssignment(server, school, { due_date: '2027-01-04' }),
    );

    expect(sheet.students.map(student => student.name)).toEqual(['Aisha Mansour', 'Bilal Osman']);
  });

  it('finds the previous result beyond a missed lesson', async () => {
    await putResult({ mistakeCount: 2 });
    await createAssignment(server, school, { due_date: '2027-01-08' });

    const sheet = await getSheet(
      await createAssignment(server, school, { due_date: '2027-01-09' }),
    );

    expect(sheet.previousResults).toMatchObject([{ score: 9, maxMarks: 10 }]);
  });

  it('counts the marked students in the list', async () => {
    await createStudent(server, school);
    await putResult();

    const response = await school.classTeacher.get(`${school.path}/assignments`);

    expect(response.body.items).toMatchObject([{ studentCount: 2, markedCount: 1, totalScore: 8 }]);
  });
});

describe('a teacher’s assignments', () => {
  beforeEach(async () => {
    await createAssignment(server, school, { section_id: await createSection(server, school) });
  });

  it('lists only those of their own sections', async () => {
    const response = await school.classTeacher.get(`${school.path}/assignments`);

    expect(response.body.items).toMatchObject([{ id: assignmentId }]);
  });

  it('downloads only the recent ones of their own sections', async () => {
    await createAssignment(server, school, { due_date: '2026-12-01' });

    const response = await school.classTeacher.get(ASSIGNMENT_PATHS.currentAssignments);

    expect(response.body).toMatchObject([{ assignment: { id: assignmentId } }]);
  });
});

describe('a student’s lessons', () => {
  it('has no total before the first result', async () => {
    expect(await getSummary()).toMatchObject({
      total: null,
      upcomingAssignments: [{ id: assignmentId }],
    });
  });

  it('fills the juz of the marked passage', async () => {
    await putResult();

    expect((await getSummary()).juzProgress[28]?.markedAyahCount).toBe(12);
  });

  it('counts an own passage in place of the assignment’s', async () => {
    await putResult({ ownPassage: OWN_PASSAGE });

    const { juzProgress } = await getSummary();

    expect(juzProgress.slice(28).map(juz => juz.markedAyahCount)).toEqual([0, 10]);
  });

  it('continues an own passage in the upcoming lesson', async () => {
    await putResult({ ownPassage: OWN_PASSAGE });
    await createAssignment(server, school, { due_date: '2027-01-08' });

    expect((await getSummary()).upcomingAssignments).toMatchObject([
      { passage: { surah: 78, ayahFrom: 11, ayahTo: 20 } },
    ]);
  });

  it('lists a missed lesson without a result', async () => {
    await putResult();
    await createAssignment(server, school, { due_date: '2027-01-05' });

    const response = await school.student.get(
      `${school.path}/students/${school.studentId}/assignments`,
    );

    expect(response.body.items).toMatchObject([{ result: { score: 8 } }, { result: null }]);
  });
});
