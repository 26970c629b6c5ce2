import { EXAM_PATHS } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  addExamRoutes,
  EXAM_FIXTURE,
  SECTION_MARKS_FIXTURE,
} from '../../../../dev/standIn/lessonFixtures';
import { SCHOOL_FIXTURE_IDS, STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';

const { aisha, bilal } = STUDENT_FIXTURES;
const { sectionId, subjectId } = SCHOOL_FIXTURE_IDS;
const EXAM_PATH = `exams/${EXAM_FIXTURE.id}`;
const ENTRY_PATH = `${EXAM_PATH}/sections/${sectionId}/subjects/${subjectId}`;

async function openPortalPage(role, path, sectionMarks = SECTION_MARKS_FIXTURE) {
  const { server, openPath } = createSchoolTestApp(role);
  addExamRoutes(server);
  server.addRoute('GET', EXAM_PATHS.sectionMarks, () => sectionMarks);
  await openPath(`${SCHOOL_PORTAL_PATH}/${path}`);
  return server;
}

describe('marks entry', () => {
  async function enterMark({ name }, text) {
    fireEvent.changeText(await screen.findByLabelText(`Mark for ${name}`), text);
  }

  async function submitMarks(server) {
    fireEvent.press(screen.getByText('Save marks'));
    await screen.findByText('Marks saved');
    return server.listRequests('PUT', EXAM_PATHS.subjectMarks)[0].body.marks;
  }

  it('leaves blanks out of the running average', async () => {
    await openPortalPage('teacher', ENTRY_PATH);

    await enterMark(bilal, '5.9');

    expect(await screen.findByText('7 / 9')).toBeOnTheScreen();
  });

  it('shows a field error for a score above the maximum', async () => {
    await openPortalPage('teacher', ENTRY_PATH);

    await enterMark(bilal, '9.5');

    expect(await screen.findByText('Enter 9 or less.')).toBeOnTheScreen();
  });

  it('sends only the edited marks', async () => {
    const server = await openPortalPage('teacher', ENTRY_PATH);

    await enterMark(bilal, '0');

    expect(await submitMarks(server)).toEqual([{ studentId: bilal.id, score: 0 }]);
  });

  it('sends a cleared mark as null', async () => {
    const server = await openPortalPage('teacher', ENTRY_PATH);

    await enterMark(aisha, '');

    expect(await submitMarks(server)).toEqual([{ studentId: aisha.id, score: null }]);
  });

  it('has no inputs for a class teacher who may only read', async () => {
    const subjects = [{ subjectId, subjectName: 'Tajwid', canRecord: false }];

    await openPortalPage('teacher', ENTRY_PATH, { ...SECTION_MARKS_FIXTURE, subjects });

    await screen.findByText('The subject’s teacher enters these marks.');
    expect(screen.queryByLabelText('Mark for Bilal Osman')).toBeNull();
  });
});

describe('exams', () => {
  it('adds an exam to the current term', async () => {
    const server = await openPortalPage('school_admin', 'exams');
    fireEvent.press(await screen.findByLabelText('Add an exam'));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Final');

    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Final saved');
    expect(server.listRequests('PUT', EXAM_PATHS.exam)[0].body).toEqual({
      termId: SCHOOL_FIXTURE_IDS.termId,
      name: 'Final',
      date: '2027-01-07',
      maxMarks: 100,
    });
  });

  it('refuses two grades with the same boundary', async () => {
    await openPortalPage('school_admin', 'exams');
    fireEvent.press(await screen.findByLabelText('Edit grade scale'));
    fireEvent.changeText(await screen.findByDisplayValue('75'), '90');

    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('Another grade has this already.')).toBeOnTheScreen();
  });

  it('leads from the latest exam to a paper that has blanks', async () => {
    await openPortalPage('teacher', 'exams');

    fireEvent.press(await screen.findByText('Tajwid · Hifz 1 · Section A'));

    expect(await screen.findByLabelText('Mark for Bilal Osman')).toBeOnTheScreen();
  });

  it('shows how much of each subject is entered', async () => {
    await openPortalPage('teacher', EXAM_PATH);

    expect(await screen.findByText('1 of 3 entered')).toBeOnTheScreen();
  });

  it('gives students without marks no grade in the view by student', async () => {
    await openPortalPage('teacher', EXAM_PATH);

    fireEvent.press(await screen.findByText('By student'));

    expect(await screen.findAllByText('No mark')).toHaveLength(2);
  });
});

describe('a student’s marks', () => {
  it.each([
    ['student', 'family-marks'],
    ['teacher', `students/${aisha.id}/marks`],
  ])('shows a %s 8.1 of 9 as an A', async (role, path) => {
    await openPortalPage(role, path);

    expect(await screen.findByText('A · 90%')).toBeOnTheScreen();
  });

  it('hides one child’s marks while the other’s are loading', async () => {
    const server = await openPortalPage('parent', 'family-marks');
    await screen.findByText('A · 90%');
    server.addRoute('GET', EXAM_PATHS.studentMarks, () => new Promise(() => undefined));

    fireEvent.press(screen.getByText('Yusuf'));

    await screen.findByLabelText('Loading');
    expect(screen.queryByText('A · 90%')).toBeNull();
  });
});
