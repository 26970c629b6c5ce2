import { createSeedId, SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

test('school set-up and classes', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/school-setup`);
  await expect(getVisibleText(page, 'Mid-term break')).toBeVisible();
  await captureScreen(page, 'school/setup');
  await captureSheet(page, 'Teaching days', 'school/settings-sheet');
  await captureSheet(page, 'Mid-term break', 'school/holiday-sheet');
  await captureSheet(page, 'Quran reading', 'school/program-sheet');

  await page.goto(`${PORTAL_PATH}/classes`);
  await expect(page.getByRole('link', { name: 'Hifz 1' }).first()).toBeVisible();
  await captureScreen(page, 'school/classes');
  await captureSheet(page, 'Add a class', 'school/class-sheet');
  await page.getByRole('link', { name: 'Hifz 1' }).first().click();
  await expect(page.getByRole('heading', { name: 'Subjects' })).toBeVisible();
  await captureScreen(page, 'school/class');
  await captureSheet(page, 'Edit Section A', 'school/section-sheet');
  await captureSheet(page, 'Tajwid', 'school/subject-sheet');
  await captureLoadingAndError(page, 'school/class', '**/api/organizations/*/school');
});

test('a school with nothing set up', async ({ page, server }) => {
  const organizationId = createSeedId('Qalam Weekend School');
  await server.runSql(`INSERT INTO memberships VALUES ($1, $2, 'school_admin')`, [
    organizationId,
    TEST_LOGINS.member.id,
  ]);
  await signIn(page, 'member', '/portal');
  await expect(getVisibleText(page, 'Get your school ready')).toBeVisible();
  await captureScreen(page, 'school/checklist');

  for (const [pageName, text] of [
    ['classes', 'No classes yet'],
    ['students', 'No students yet'],
    ['applications', 'Nothing to review'],
  ]) {
    await page.goto(`/portal/${organizationId}/${pageName}`);
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureScreen(page, `school/${pageName}-empty`);
  }
});

test('applying to a school', async ({ page }) => {
  await signIn(page, 'member', `/mosques/${SEED_SCHOOL_ID}`);
  await page.getByRole('link', { name: 'Apply to Hifz' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'school/public-page');
  await page.getByRole('link', { name: 'Apply to Hifz' }).click();
  await page.getByRole('textbox', { name: 'Child’s full name' }).fill('Maryam Rahman');
  await page.getByRole('radio', { name: 'Mother' }).click();
  await page.getByLabel('Date of birth').fill('2030-04-02');
  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(getVisibleText(page, 'can’t be in the future')).toBeVisible();
  await captureScreen(page, 'school/apply');
  await page.getByLabel('Date of birth').fill('2016-04-02');
  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(page.getByRole('group', { name: 'Maryam Rahman' })).toBeVisible();
  await captureScreen(page, 'school/own-applications');
});

test('reviewing applications', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/applications`);
  await expect(getVisibleText(page, '4 to review')).toBeVisible();
  await captureScreen(page, 'school/applications');
  await captureSheet(page, 'Accept Ilyas Rahman', 'school/accept-sheet');
  await captureSheet(page, 'Decline Ilyas Rahman', 'school/decline-sheet');
});
