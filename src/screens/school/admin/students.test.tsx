import { SPREADSHEET_PATHS, STUDENT_PATHS } from '@riwaq/core';
import { act, screen } from '@testing-library/react-native';
import { createSeedId } from '../../../../dev/seed/seedIds';
import {
  buildSchool,
  buildSection,
  STUDENT_FIXTURES,
} from '../../../../dev/standIn/schoolFixtures';
import { buildStudentProfile } from '../../../../dev/standIn/studentFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import {
  fillField,
  pressControl,
  waitForRequestBody,
} from '../../../../dev/testing/app/formActions';

const { aisha, yusuf } = STUDENT_FIXTURES;
const TARGET_SECTION = buildSection({
  id: createSeedId('target'),
  sectionName: 'Section B',
  studentCount: 19,
});

async function openStudentsPage(pathSuffix, role = 'school_admin') {
  const app = createSchoolTestApp(role, {
    school: buildSchool({ sections: [buildSection(), TARGET_SECTION] }),
  });
  app.server.addRoute('GET', STUDENT_PATHS.student, () => buildStudentProfile());
  app.server.addRoute('GET', STUDENT_PATHS.accounts, () => ({ accounts: [], invitations: [] }));
  app.server.addRoute('GET', STUDENT_PATHS.seatedStudents, () => [aisha, yusuf]);
  await app.openPath(`${SCHOOL_PORTAL_PATH}/students${pathSuffix}`);
  return app;
}

describe('list', () => {
  it('says when a search matches nobody', async () => {
    await openStudentsPage('');
    await screen.findByText('Bilal Osman');

    await fillField('Search students', 'Zubair');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  it('shows a future date of birth beside its field', async () => {
    await openStudentsPage(`?sectionId=${aisha.sectionId}`);

    await pressControl('Add a student');
    await fillField('Date of birth', '2027-01-08');
    await pressControl('Save');

    expect(await screen.findByText('A date of birth can’t be in the future.')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('lists a move in the history', async () => {
    await openStudentsPage(`/${aisha.id}`);

    expect(await screen.findByText('Moved to Hifz 1 · Section A')).toBeOnTheScreen();
  });

  it('shows a teacher the medical note but no way to withdraw', async () => {
    await openStudentsPage(`/${aisha.id}`, 'teacher');

    await screen.findByText('Asthma');

    expect(screen.queryByText('Withdraw')).toBeNull();
  });

  it('withdraws the student after a confirmation', async () => {
    const { server } = await openStudentsPage(`/${aisha.id}`);
    server.addRoute('PUT', STUDENT_PATHS.departure, () => undefined);

    await pressControl('Withdraw');
    await pressControl('Yes, withdraw');

    expect(await waitForRequestBody(server, 'PUT', STUDENT_PATHS.departure)).toEqual({
      status: 'withdrawn',
      studentIds: [aisha.id],
    });
  });

  it('invites a parent for the chosen siblings', async () => {
    const { server } = await openStudentsPage(`/${aisha.id}`);
    server.addRoute('PUT', STUDENT_PATHS.invitation, ({ body }) => body);

    await pressControl('Invite');
    await pressControl('Yusuf Mansour', 'checkbox');
    await pressControl('Send invitation');

    expect(await waitForRequestBody(server, 'PUT', STUDENT_PATHS.invitation)).toEqual({
      role: 'parent',
      email: 'parent@riwaq.test',
      studentIds: [aisha.id, yusuf.id],
    });
  });
});

describe('migration', () => {
  it('shows the shortfall and disables the review', async () => {
    await openStudentsPage(`/move?sectionId=${aisha.sectionId}`);

    await pressControl('Select all');
    await pressControl('Continue');
    await pressControl('Hifz 1 · Section B', 'radio');

    expect(screen.getByText('1 seat short')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review move' })).toBeDisabled();
  });

  it('reports a move made offline as waiting', async () => {
    const { services } = await openStudentsPage(
      `/move?sectionId=${aisha.sectionId}&studentId=${aisha.id}`,
    );
    await screen.findByText('1 student');
    await pressControl('Hifz 1 · Section B', 'radio');
    await pressControl('Review move');

    act(() => services.connectivity.setConnected(false));
    await pressControl('Move 1 student');

    expect(await screen.findByText(/Kept on this device/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function pasteRows(...cellRows) {
    const { server } = await openStudentsPage('/import');
    const rows = cellRows.map((cells, index) => ({ rowNumber: index + 1, cells }));
    server.addRoute('POST', SPREADSHEET_PATHS.read, () => ({
      fileName: '',
      sheets: [{ name: '', rows }],
    }));
    await pressControl('Paste cells');
    await fillField('Cells', cellRows.join('\n'));
    await pressControl('Preview');
    await screen.findByText('Pasted cells');
    return server;
  }

  it('waits for the order of an ambiguous date', async () => {
    await pasteRows(['Name', 'DOB'], ['Sara Ali', '03/04/2016']);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

    await pressControl('4 March', 'radio');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('names the row and the value that it leaves out', async () => {
    const server = await pasteRows(
      ['Name', 'Class', 'DOB'],
      ['Sara Ali', 'Qaida'],
      ['Hana Ali', 'Qaida', '31/02/2016'],
    );
    server.addRoute('POST', STUDENT_PATHS.importPreview, () => ({
      studentCount: 1,
      guardianCount: 0,
      sections: [],
      existingRowNumbers: [],
      namesakeRowNumbers: [],
    }));

    await pressControl('Continue');
    await pressControl('Preview import');

    expect(await screen.findByText('Row 3 · Hana Ali')).toBeOnTheScreen();
    expect(screen.getByText('“31/02/2016”: This isn’t a real date of birth.')).toBeOnTheScreen();
  });
});
