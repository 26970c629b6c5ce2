import { ACTIVITY_PATHS } from '@riwaq/core';
import { screen } from '@testing-library/react-native';
import { addDashboardRoutes } from '../../../../dev/standIn/dashboardFixtures';
import { STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import { pressControl } from '../../../../dev/testing/app/formActions';

const FAMILY_PATH = `${SCHOOL_PORTAL_PATH}/family-activity`;

function createActivityApp(role: 'teacher' | 'parent' | 'student') {
  const app = createSchoolTestApp(role);
  addDashboardRoutes(app.server);
  return app;
}

it('shows a teacher every kind of entry below one date heading', async () => {
  await createActivityApp('teacher').openPath(
    `${SCHOOL_PORTAL_PATH}/students/${STUDENT_FIXTURES.aisha.id}/activity`,
  );

  await screen.findByRole('heading', { name: 'Yesterday' });

  for (const text of [
    'Most improved',
    '45 / 50',
    'Al-Mulk 1–12',
    'Late',
    'Moved to Hifz 1 · Section A',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('filters a child’s timeline by kind', async () => {
  await createActivityApp('parent').openPath(FAMILY_PATH);

  await pressControl('Kind of activity');
  await pressControl('Exam marks', 'radio');

  expect(await screen.findByText('45 / 50')).toBeOnTheScreen();
  expect(screen.queryByText('Most improved')).toBeNull();
});

it('offers a student no attendance filter', async () => {
  await createActivityApp('student').openPath(FAMILY_PATH);

  await pressControl('Kind of activity');
  await screen.findByRole('radio', { name: 'Exam marks' });

  expect(screen.queryByRole('radio', { name: 'Attendance' })).toBeNull();
});

it('explains an empty timeline', async () => {
  const app = createActivityApp('parent');
  app.server.addRoute('GET', ACTIVITY_PATHS.studentActivity, () => ({
    items: [],
    nextCursor: null,
  }));
  await app.openPath(FAMILY_PATH);

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});
