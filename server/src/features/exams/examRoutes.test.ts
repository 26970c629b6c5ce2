import type { SectionMarks } from '@riwaq/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { createExam } from '../../../../dev/testing/server/lessonBuilders';
import {
  createSchool,
  createSchoolRow,
  createSection,
  createStudent,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer, type TestClient } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school: TestSchool;
let examPath: string;

beforeEach(async () => {
  school = await createSchool(server);
  examPath = `${school.path}/exams/${await createExam(server, school)}`;
});

function putMark(score: number | null, overrides: Partial<TestSchool> = {}) {
  const { sectionId, subjectId, studentId } = { ...school, ...overrides };
  return school.admin.put(`${examPath}/sections/${sectionId}/marks/${subjectId}`, {
    marks: [{ studentId, score }],
  });
}

function putExam(overrides: object) {
  return school.admin.put(examPath, {
    termId: school.termId,
    name: 'Mid-term test',
    date: '2027-01-06',
    maxMarks: 50,
    ...overrides,
  });
}

async function getSectionMarks(client: TestClient = school.admin): Promise<SectionMarks> {
  return (await client.get(`${examPath}/sections/${school.sectionId}/marks`)).body;
}

describe('entering marks', () => {
  it.each([0, 8.1, 50])('stores a score of %d', async score => {
    await putMark(score);

    expect((await getSectionMarks()).students[0]?.scoresBySubjectId).toEqual({
      [school.subjectId]: score,
    });
  });

  it('deletes the mark for a blank', async () => {
    await putMark(40);

    await putMark(null);

    expect((await getSectionMarks()).students[0]?.scoresBySubjectId).toEqual({});
  });

  it('refuses a score above maxMarks as a field error', async () => {
    const response = await putMark(50.5);

    expect(response.body.error.details.issues).toEqual([
      { path: 'marks.0.score', messageKey: 'tooLarge', limit: 50 },
    ]);
  });

  it('refuses a student of another section', async () => {
    const sectionId = await createSection(server, school);

    const response = await putMark(40, {
      studentId: await createStudent(server, school, { sectionId }),
    });

    expect(response.status).toBe(404);
  });

  it('totals the entered marks of each paper', async () => {
    await createStudent(server, school);
    await putMark(40);
    await putMark(30.5, { studentId: await createStudent(server, school) });

    const response = await school.classTeacher.get(examPath);

    expect(response.body.papers).toMatchObject([
      { studentCount: 3, markCount: 2, totalScore: 70.5, canRecord: false },
    ]);
  });

  it('lists a student who moved after the exam in the earlier section', async () => {
    await createStudent(server, school, {
      sectionId: await createSection(server, school),
      joinedOn: '2027-01-07',
      previousEnrolment: { sectionId: school.sectionId, joinedOn: '2026-09-01' },
    });

    const { students } = await getSectionMarks();

    expect(students.map(student => student.name)).toEqual(['Aisha Mansour', 'Bilal Osman']);
  });
});

describe('reading marks in two subjects', () => {
  beforeEach(async () => {
    const subjectId = await createSchoolRow(server, school, 'subjects', {
      class_id: school.classId,
      name: 'Arabic',
    });
    await putMark(40);
    await putMark(20, { subjectId });
  });

  it('limits a subject teacher to their subject in the section', async () => {
    const { students } = await getSectionMarks(school.subjectTeacher);

    expect(students[0]?.scoresBySubjectId).toEqual({ [school.subjectId]: 40 });
  });

  it.each([
    { role: 'subjectTeacher', expected: [{ score: 40 }] },
    { role: 'classTeacher', expected: [{ score: 20 }, { score: 40 }] },
    { role: 'parent', expected: [{ score: 20 }, { score: 40 }] },
  ] as const)(
    'gives the $role the student’s marks that they may read',
    async ({ role, expected }) => {
      const response = await school[role].get(`${school.path}/students/${school.studentId}/marks`);

      expect(response.body.exams[0].marks).toMatchObject(expected);
    },
  );
});

describe('saving an exam', () => {
  it('refuses maxMarks below a stored score', async () => {
    await putMark(42);

    const response = await putExam({ maxMarks: 40 });

    expect(response.body.error.details.issues).toEqual([
      { path: 'maxMarks', messageKey: 'belowHighestMark', limit: 42 },
    ]);
  });

  it('refuses a date outside the term', async () => {
    const response = await putExam({ date: '2027-05-01' });

    expect(response.body.error.details.issues).toEqual([
      { path: 'date', messageKey: 'examOutsideTerm' },
    ]);
  });
});

describe('the grade scale', () => {
  it('has a default', async () => {
    const { grades } = await getSectionMarks();

    expect(grades.map(grade => grade.letter)).toEqual(['A', 'B', 'C', 'D', 'F']);
  });

  it('returns the saved scale, highest first', async () => {
    await school.admin.put(`${school.path}/grade-scale`, {
      grades: [
        { letter: 'Jayyid', minPct: 60 },
        { letter: 'Mumtaz', minPct: 85.5 },
      ],
    });

    expect((await getSectionMarks()).grades).toEqual([
      { letter: 'Mumtaz', minPct: 85.5 },
      { letter: 'Jayyid', minPct: 60 },
    ]);
  });

  it('refuses two grades with the same minPct', async () => {
    const response = await school.admin.put(`${school.path}/grade-scale`, {
      grades: [
        { letter: 'A', minPct: 90 },
        { letter: 'B', minPct: 90 },
      ],
    });

    expect(response.body.error.details.issues).toEqual([
      { path: 'grades.1.minPct', messageKey: 'duplicateGrade' },
    ]);
  });
});
