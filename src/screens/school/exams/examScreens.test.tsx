import { EXAM_PATHS } from '@riwaq/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addExamRoutes,
  EXAM_FIXTURE,
  SECTION_MARKS_FIXTURE,
} from '../../../../dev/standIn/lessonFixtures';
import { SCHOOL_FIXTURE_IDS, STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import { pressText } from '../../../../dev/testing/app/formActions';

const { aisha, bilal, yusuf } = STUDENT_FIXTURES;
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

  describe('when a colleague enters marks', () => {
    /** The teacher types 3 for Yusuf. The refetch then has 7 for every student. */
    async function refetchDuringEdit() {
      const { server, services, openPath } = createSchoolTestApp('teacher');
      addExamRoutes(server);
      await openPath(`${SCHOOL_PORTAL_PATH}/${ENTRY_PATH}`);
      await enterMark(yusuf, '3');
      server.addRoute('GET', EXAM_PATHS.sectionMarks, () => ({
        ...SECTION_MARKS_FIXTURE,
        students: [aisha, bilal, yusuf].map(student => ({
          ...student,
          scoresBySubjectId: { [subjectId]: 7 },
        })),
      }));
      act(() => services.connectivity.setConnected(false));
      act(() => services.connectivity.setConnected(true));
      await screen.findAllByDisplayValue('7');
      return server;
    }

    it('shows them in the unedited rows', async () => {
      await refetchDuringEdit();

      expect(screen.getAllByLabelText(/^Mark for/).map(input => input.props.value)).toEqual([
        '7',
        '7',
        '3',
      ]);
    });

    it('does not send them back', async () => {
      const server = await refetchDuringEdit();

      expect(await submitMarks(server)).toEqual([{ studentId: yusuf.id, score: 3 }]);
    });
  });

  it('keeps a typed mark after a refused save', async () => {
    const server = await openPortalPage('teacher', ENTRY_PATH);
    server.addRoute('PUT', EXAM_PATHS.subjectMarks, () => {
      throw new StandInError(403, 'FORBIDDEN');
    });
    await enterMark(bilal, '5');

    await pressText('Save marks');

    await screen.findByText('This is not allowed for your role.');
    expect(screen.getByLabelText('Mark for Bilal Osman')).toHaveDisplayValue('5');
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
