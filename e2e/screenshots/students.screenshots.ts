import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { SEED_STUDENT_IDS } from '../../dev/seed/studentList';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const STUDENTS_PATH = `/portal/${SEED_SCHOOL_ID}/students`;
const PHONE_ONLY = { viewportNames: ['phone'] };
const ROSTER_TEXT = `Name,Class,Date of birth,Parent,Phone,Email,House
Aadil Rafiq,Hifz 1A,14/03/2016,Sana Rafiq,07700 900801,sana@example.org,Cedar
Aaliya Rafiq,Evening circle,02/11/2019,Sana Rafiq,+447700900801,,Cedar
Bushra Kone,Hifz 1A,21/07/2015,Moussa Kone,07700 900802,moussa@example.org,Olive
Aisha Mansour,Evening circle,09/01/2020,Lina Mansour,07700 900803,,Olive
Danyal Aslam,Evening circle,31/02/2018,Asif Aslam,07700 900804,,Palm`;

test('student list', async ({ page, context }) => {
  await signIn(page, 'schoolAdmin', STUDENTS_PATH);
  await expect(getVisibleText(page, 'haven’t been invited')).toBeVisible();
  await captureScreen(page, 'students/list');
  await captureSheet(page, 'Add a student', 'students/student-sheet');
  await context.setOffline(true);
  await expect(getVisibleText(page, 'offline')).toBeVisible();
  await captureScreen(page, 'students/list-offline', PHONE_ONLY);
  await context.setOffline(false);
  await captureLoadingAndError(page, 'students/list', '**/api/organizations/*/students?*');
});

test('student profile', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${STUDENTS_PATH}/${SEED_STUDENT_IDS.zaynab}`);
  await expect(page.getByRole('heading', { name: 'Zaynab Mansour' })).toBeVisible();
  await captureScreen(page, 'students/profile');
  await captureSheet(page, 'Karim Mansour', 'students/guardian-sheet');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await captureScreen(page, 'students/invitation-sheet');
  await page.getByRole('switch', { name: 'Share a code instead' }).click();
  await page.getByRole('button', { name: 'Create code' }).click();
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await page.reload();
  await getVisibleText(page, 'Parent · Invited').waitFor();
  await page.getByRole('button', { name: 'added by mistake' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'students/profile-end', PHONE_ONLY);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(`${STUDENTS_PATH}/${SEED_STUDENT_IDS.tariq}`);
  await expect(page.getByRole('heading', { name: 'Tariq Aziz' })).toBeVisible();
  await captureScreen(page, 'students/graduate-dark');
  await captureSheet(page, 'Enrol again', 'students/reenrolment-sheet');
});

test('moving students', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${STUDENTS_PATH}/move`);
  await page.getByRole('radio', { name: 'Qaida 1 · Section A' }).click();
  await captureScreen(page, 'students/move-source');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'students/move-students');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Hifz 1 · Section A' }).click();
  await captureScreen(page, 'students/move-blocked');
  await page.getByRole('radio', { name: 'Hifz 1 · Section B' }).click();
  await page.getByRole('button', { name: 'Review move' }).click();
  await captureScreen(page, 'students/move-review');
});

test('importing a roster', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${STUDENTS_PATH}/import`);
  await expect(page.getByRole('button', { name: 'Paste cells' })).toBeVisible();
  await captureScreen(page, 'students/import-file');
  await page.getByRole('button', { name: 'Paste cells' }).click();
  await page.getByRole('textbox', { name: 'Cells' }).fill(ROSTER_TEXT);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(getVisibleText(page, '5 rows')).toBeVisible();
  await captureScreen(page, 'students/import-columns');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'students/import-placement');
  await page.getByRole('button', { name: 'Preview import' }).click();
  await expect(getVisibleText(page, '1 seat short')).toBeVisible();
  await captureScreen(page, 'students/import-review');
  await page.getByRole('button', { name: 'Add seats' }).click();
  await page.getByRole('textbox', { name: 'Seats in each section' }).fill('22');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'First students' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'students/import-problems', PHONE_ONLY);
  await page.getByRole('button', { name: 'Import 4 students' }).click();
  await expect(getVisibleText(page, 'haven’t been invited')).toBeVisible();
  await captureScreen(page, 'students/import-done');
});
