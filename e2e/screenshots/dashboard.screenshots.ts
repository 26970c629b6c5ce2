import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { SEED_STUDENT_IDS } from '../../dev/seed/studentList';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { captureWithText } from '../support/captureWithText';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

async function captureSection(page, title, name) {
  const heading = page.getByRole('heading', { name: title, exact: true });
  await heading.evaluate(element => element.scrollIntoView());
  await captureScreen(page, `dashboard/${name}`);
}

test('the admin’s dashboard', async ({ page }) => {
  await signIn(page, 'schoolAdmin', '/portal');
  for (const period of ['General', 'Today', 'Week', 'Year', 'Month']) {
    await page.getByRole('tab', { name: period }).click();
    await captureWithText(page, `dashboard/${period.toLowerCase()}`, 'Needs you');
  }
  await captureSheet(page, 'Find a student', 'dashboard/student-search');
  await captureSection(page, 'Manage', 'results');
  await captureSection(page, 'Lowest attendance', 'figures');
  await page.getByRole('link', { name: 'All pages' }).click();
  await captureWithText(page, 'dashboard/menu', 'Public page');
});

test('the dashboard’s states', async ({ page }) => {
  await signIn(page, 'schoolAdmin', '/portal');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureWithText(page, 'dashboard/month-dark', 'Needs you');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Year' }).click();
  await captureWithText(page, 'dashboard/offline', 'Try again');
  await page.context().setOffline(false);
  await captureLoadingAndError(page, 'dashboard/month', '**/api/organizations/*/dashboard?*');
});

test('the teacher’s dashboard', async ({ page }) => {
  await signIn(page, 'teacher', '/portal');
  await expect(getVisibleText(page, 'Assignment average')).toBeVisible();
  await captureSection(page, 'How your classes are doing', 'teacher');
});

test('the parent’s home and timeline', async ({ page }) => {
  await signIn(page, 'parent', '/portal');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureWithText(page, 'dashboard/parent-dark', 'Coming up');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByRole('radio', { name: 'Yusuf' }).click();
  await captureWithText(page, 'dashboard/parent', 'Coming up');
  await captureSection(page, 'Go to', 'parent-shortcuts');
  await page.getByRole('link', { name: 'Activity', exact: true }).click();
  await captureWithText(page, 'dashboard/activity', 'Kind of activity');
  await page.getByRole('button', { name: 'Kind of activity' }).click();
  await page.getByRole('radio', { name: 'Recognitions' }).click();
  await captureScreen(page, 'dashboard/activity-filtered');
  await captureLoadingAndError(page, 'dashboard/activity', '**/api/**/activity?*');
});

test('the student’s home', async ({ page }) => {
  await signIn(page, 'student', '/portal');
  await captureWithText(page, 'dashboard/student', 'Coming up');
});

test('the graduate’s home', async ({ page }) => {
  await signIn(page, 'alumnus', '/portal');
  await captureWithText(page, 'dashboard/graduate', 'verdict');
});

test('the activity on a student’s profile', async ({ page }) => {
  await signIn(page, 'teacher', `${PORTAL_PATH}/students/${SEED_STUDENT_IDS.aisha}?tab=progress`);
  await captureSection(page, 'Recent activity', 'profile-activity');
  await page.getByRole('link', { name: 'All activity' }).click();
  await captureWithText(page, 'dashboard/student-activity', 'Kind of activity');
});
