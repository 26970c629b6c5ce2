import { ASSIGNMENT_PATHS, RECOGNITION_PATHS, summarizeMarkingSheet } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { addLessonRoutes, ASSIGNMENT_FIXTURE } from '../../../../dev/standIn/lessonFixtures';
import { SCHOOL_FIXTURE_IDS, STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';

const { aisha, bilal, yusuf } = STUDENT_FIXTURES;

async function openPortalPage(role, path) {
  const { server, openPath } = createSchoolTestApp(role);
  addLessonRoutes(server);
  await openPath(`${SCHOOL_PORTAL_PATH}/${path}`);
  return server;
}

describe('the list of assignments', () => {
  /** `dueDates` is latest first, as the server sends them. */
  async function openList(dueDates) {
    const { server, openPath } = createSchoolTestApp('teacher');
    const items = dueDates.map(dueDate =>
      summarizeMarkingSheet({
        assignment: { ...ASSIGNMENT_FIXTURE, id: dueDate, dueDate },
        students: [aisha],
        results: [],
        previousResults: [],
      }),
    );
    server.addRoute('GET', ASSIGNMENT_PATHS.assignments, () => ({ items, nextCursor: null }));
    await openPath(`${SCHOOL_PORTAL_PATH}/assignments`);
  }

  it('has today, then later dates, then earlier ones', async () => {
    await openList(['2027-01-09', '2027-01-08', '2027-01-07', '2027-01-06', '2027-01-05']);

    const headings = await screen.findAllByRole('heading', { name: /day|Tomorrow/ });
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Today',
      'Tomorrow',
      'Saturday 9 January',
      'Yesterday',
      'Tuesday 5 January',
    ]);
  });

  it('gives the year of last year’s work', async () => {
    await openList(['2026-01-09']);

    expect(await screen.findByText('9 January 2026')).toBeOnTheScreen();
  });
});

describe('setting an assignment', () => {
  async function openForm() {
    const server = await openPortalPage('teacher', 'assignments');
    fireEvent.press(await screen.findByLabelText('Set an assignment'));
    return server;
  }

  it('refuses an ayah beyond the end of the surah', async () => {
    await openForm();
    fireEvent.press(await screen.findByLabelText('Surah: Choose'));
    fireEvent.changeText(await screen.findByLabelText('Name or number'), 'ikhlas');
    fireEvent.press(await screen.findByText('Al-Ikhlas'));
    fireEvent.changeText(await screen.findByLabelText('To ayah'), '5');

    fireEvent.press(screen.getByText('Set assignment'));

    expect(await screen.findByText('Enter 4 or less.')).toBeOnTheScreen();
  });

  it('requires a surah', async () => {
    await openForm();

    fireEvent.press(await screen.findByText('Set assignment'));

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('saves subject work with its description', async () => {
    const server = await openForm();
    fireEvent.press(await screen.findByText('Subject work'));
    fireEvent.press(await screen.findByLabelText('Subject: Choose'));
    fireEvent.press(await screen.findByText('Tajwid'));
    fireEvent.changeText(screen.getByLabelText('What to do'), 'Page 4');

    fireEvent.press(screen.getByText('Set assignment'));

    await screen.findByText('Tajwid saved');
    expect(server.listRequests('PUT', ASSIGNMENT_PATHS.assignment)[0].body).toMatchObject({
      kind: 'standard',
      subjectId: SCHOOL_FIXTURE_IDS.subjectId,
      description: 'Page 4',
    });
  });

  it('clears the subject when a section is chosen', async () => {
    await openForm();
    fireEvent.press(await screen.findByText('Subject work'));
    fireEvent.press(await screen.findByLabelText('Subject: Choose'));
    fireEvent.press(await screen.findByText('Tajwid'));

    fireEvent.press(screen.getByLabelText(/^Section:/));
    fireEvent.press(await screen.findByRole('radio', { name: 'Hifz 1 · Section A' }));

    expect(await screen.findByLabelText('Subject: Choose')).toBeOnTheScreen();
  });

  it('continues the passage on the section’s next meeting date', async () => {
    const server = await openPortalPage('teacher', `assignments/${ASSIGNMENT_FIXTURE.id}`);
    fireEvent.press(await screen.findByText('Set the next one'));

    fireEvent.press(await screen.findByText('Set assignment'));

    await screen.findByText('Al-Mulk 13–24 saved');
    const [{ params, body }] = server.listRequests('PUT', ASSIGNMENT_PATHS.assignment);
    expect(params.assignmentId).not.toBe(ASSIGNMENT_FIXTURE.id);
    expect(body).toMatchObject({ dueDate: '2027-01-14' });
  });

  it('warns that removing a marked assignment deletes its results', async () => {
    await openPortalPage('teacher', `assignments/${ASSIGNMENT_FIXTURE.id}`);
    fireEvent.press(await screen.findByLabelText('Edit assignment'));

    fireEvent.press(await screen.findByText('Remove'));

    expect(await screen.findByText(/Its results are deleted too/)).toBeOnTheScreen();
  });
});

describe('a student’s assignments', () => {
  it('shows a parent the progress in each juz', async () => {
    await openPortalPage('parent', 'family-assignments');

    expect(await screen.findByLabelText('Juz 29: 12 of 431 ayahs')).toBeOnTheScreen();
  });

  it('shows a student what is due', async () => {
    await openPortalPage('student', 'family-assignments');

    expect(await screen.findByText('Weekly lesson · due Saturday')).toBeOnTheScreen();
  });

  it('shows a teacher the results with their notes', async () => {
    await openPortalPage('teacher', `students/${aisha.id}/assignments`);

    expect(await screen.findByText('Well prepared.')).toBeOnTheScreen();
  });
});

describe('recognitions', () => {
  it('awards a suggested title to the chosen student', async () => {
    const server = await openPortalPage('teacher', 'recognitions');
    fireEvent.press(await screen.findByLabelText('Recognise a student'));
    fireEvent.press(await screen.findByLabelText('Student: Choose'));
    fireEvent.press(await screen.findByText('Bilal Osman'));
    fireEvent.press(screen.getByText('Most improved'));

    fireEvent.press(screen.getByText('Award and tell the family'));

    await screen.findByText('Most improved saved');
    expect(server.listRequests('PUT', RECOGNITION_PATHS.recognition)).toMatchObject([
      { params: { studentId: bilal.id }, body: { title: 'Most improved', period: 'January' } },
    ]);
  });

  it('selects the child that a message links to', async () => {
    await openPortalPage('parent', `family-recognitions?studentId=${yusuf.id}`);

    expect(await screen.findByText('Student of the month')).toBeOnTheScreen();
  });
});
