import { EXAM_PATHS, SCHOOL_REPORT_PATHS, STUDENT_PATHS, type ReportTable } from '@riwaq/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildSchool,
  buildSection,
  SCHOOL_FIXTURE_IDS,
  STUDENT_FIXTURES,
} from '../../../../dev/standIn/schoolFixtures';
import { buildStudentProfile } from '../../../../dev/standIn/studentFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import { pressControl } from '../../../../dev/testing/app/formActions';

const { sectionId, subjectId, termId } = SCHOOL_FIXTURE_IDS;
const TABLE: ReportTable = {
  title: 'Report cards',
  sectionTitle: 'Hifz 1 · Section A',
  period: 'Spring term',
  figures: [{ label: 'Exams', text: '84%' }],
  columns: [
    { title: 'Student', kind: 'text', flex: 2 },
    { title: 'Exams', kind: 'figure', flex: 1 },
    { title: 'Grade', kind: 'figure', flex: 1 },
  ],
  rows: [
    {
      studentId: STUDENT_FIXTURES.aisha.id,
      cells: ['Aisha Mansour', '90%', 'A'].map(text => ({ text, value: text })),
    },
  ],
};
const SUBJECT_TEACHER_SCHOOL = buildSchool({
  sections: [buildSection({ rights: { ...buildSection().rights, canTakeDailyAttendance: false } })],
});

async function openReports(role = 'school_admin', school = buildSchool()) {
  const app = createSchoolTestApp(role, { school });
  app.server.addRoute('GET', SCHOOL_REPORT_PATHS.reportCards, () => TABLE);
  app.server.addRoute('GET', SCHOOL_REPORT_PATHS.attendance, () => TABLE);
  await app.openPath(`${SCHOOL_PORTAL_PATH}/reports`);
  return app.server;
}

function waitForQuery(server, path, expectedQuery) {
  return waitFor(() =>
    expect(server.listRequests('GET', path).at(-1)?.query).toMatchObject(expectedQuery),
  );
}

it('previews the figures of each student', async () => {
  await openReports();

  expect(await screen.findByText('Exams 90%')).toBeOnTheScreen();
});

it.each([
  ['Export PDF', 'pdf'],
  ['CSV', 'csv'],
])('exports the previewed section and term with %s', async (buttonName, format) => {
  const server = await openReports();

  await pressControl(buttonName);

  await waitForQuery(server, SCHOOL_REPORT_PATHS.reportCards, {
    sectionId,
    termId,
    format,
    language: 'en',
  });
});

it('exports the card of one student', async () => {
  const server = await openReports();

  await pressControl(/Aisha Mansour/);

  await waitForQuery(server, SCHOOL_REPORT_PATHS.reportCards, {
    studentId: STUDENT_FIXTURES.aisha.id,
    format: 'pdf',
  });
});

it('offers a teacher no arrears', async () => {
  await openReports('teacher');

  await screen.findByText('Aisha Mansour');

  expect(screen.queryByRole('tab', { name: 'Arrears' })).toBeNull();
});

it('opens the attendance of a subject teacher at their subject', async () => {
  const server = await openReports('teacher', SUBJECT_TEACHER_SCHOOL);

  await pressControl('Attendance', 'tab');

  await waitForQuery(server, SCHOOL_REPORT_PATHS.attendance, {
    sectionId,
    subjectId,
    startDate: '2027-01-04',
    endDate: '2027-04-30',
  });
});

it('says that exam results need an exam', async () => {
  const server = await openReports();
  server.addRoute('GET', EXAM_PATHS.exams, () => []);

  await pressControl('Exams', 'tab');

  expect(await screen.findByText(/once the school has added an exam/)).toBeOnTheScreen();
});

it('says when no fees are overdue', async () => {
  const server = await openReports();
  server.addRoute('GET', SCHOOL_REPORT_PATHS.feeArrears, () => ({ ...TABLE, rows: [] }));

  await pressControl('Arrears', 'tab');

  expect(await screen.findByText('No fees are overdue.')).toBeOnTheScreen();
});

it('exports a report card from the profile of a student', async () => {
  const app = createSchoolTestApp('teacher');
  app.server.addRoute('GET', STUDENT_PATHS.student, () => buildStudentProfile());
  app.server.addRoute('GET', SCHOOL_REPORT_PATHS.studentReportCard, () => undefined);
  await app.openPath(`${SCHOOL_PORTAL_PATH}/students/${STUDENT_FIXTURES.aisha.id}?tab=progress`);

  await pressControl(/Report card/);
  await pressControl('PDF for Spring term 2027');

  await waitForQuery(app.server, SCHOOL_REPORT_PATHS.studentReportCard, { termId });
});
