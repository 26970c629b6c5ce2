import { getSeedLessonId } from '../../dev/seed/assignmentList';
import { getSeedSectionId } from '../../dev/seed/schoolList';
import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { SEED_STUDENT_IDS } from '../../dev/seed/studentList';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;
const PHONE_ONLY = { viewportNames: ['phone'] };

test('assignments', async ({ page, server }) => {
  await signIn(page, 'teacher', `${PORTAL_PATH}/assignments`);
  await expect(getVisibleText(page, 'Al-Mulk 1–12')).toBeVisible();
  await captureScreen(page, 'lessons/list');
  await page.getByRole('link', { name: /^Al-Mulk 1–12/ }).click();
  await expect(getVisibleText(page, 'Aisha Mansour')).toBeVisible();
  await captureScreen(page, 'lessons/assignment');
  await captureSheet(page, 'Set the next one', 'lessons/next-sheet');
  await captureSheet(page, 'Edit assignment', 'lessons/edit-sheet');
  await page.goto(`${PORTAL_PATH}/assignments`);
  await captureLoadingAndError(page, 'lessons/list', '**/api/organizations/*/assignments?*');

  await server.runSql('DELETE FROM assignments');
  await page.reload();
  await expect(getVisibleText(page, 'No assignments yet')).toBeVisible();
  await captureScreen(page, 'lessons/list-empty', PHONE_ONLY);
  await page.getByRole('button', { name: 'Set an assignment' }).first().click();
  await page.getByRole('button', { name: 'Set assignment' }).click();
  await captureScreen(page, 'lessons/form-errors', PHONE_ONLY);
  await captureSheet(page, 'Surah: Choose', 'lessons/surah-sheet');
  await page.getByRole('tab', { name: 'Subject work' }).click();
  await captureScreen(page, 'lessons/form-standard', PHONE_ONLY);
});

test('marking', async ({ page, context }) => {
  await signIn(page, 'teacher', `${PORTAL_PATH}/assignments`);
  await page.getByRole('link', { name: 'Mark Al-Mulk 1–12' }).click();
  await expect(page.getByRole('button', { name: 'No mistakes' })).toBeVisible();
  await captureScreen(page, 'lessons/marking-unheard', PHONE_ONLY);
  await page.getByRole('button', { name: 'Add a mistake' }).click({ clickCount: 4 });
  await page.getByRole('radio', { name: 'Excellent' }).click();
  await captureScreen(page, 'lessons/marking');
  await captureSheet(page, 'Read', 'lessons/marking-text');
  await captureSheet(page, 'Change this student’s passage', 'lessons/marking-own-passage');
  await captureSheet(page, 'Last lesson', 'lessons/marking-roster');

  await context.setOffline(true);
  await page.emulateMedia({ colorScheme: 'dark' });
  for (let markedCount = 6; markedCount < 18; markedCount += 1) {
    await page.getByRole('button', { name: 'Add a mistake' }).click();
    if (await getVisibleText(page, 'Own passage').isVisible()) {
      await captureScreen(page, 'lessons/marking-offline-dark', PHONE_ONLY);
    }
    await page.getByRole('button', { name: 'Save and next' }).click();
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(getVisibleText(page, 'Everyone is marked')).toBeVisible();
  await captureScreen(page, 'lessons/marking-complete');
});

test('family assignments', async ({ page }) => {
  await signIn(page, 'parent', `${PORTAL_PATH}/family-assignments`);
  await expect(getVisibleText(page, '3 of 30 juz')).toBeVisible();
  await captureScreen(page, 'lessons/family');
  await captureLoadingAndError(page, 'lessons/family', '**/lesson-summary');
  await page.goto(`${PORTAL_PATH}/family-recognitions`);
  await expect(getVisibleText(page, 'Student of the month')).toBeVisible();
  await captureScreen(page, 'lessons/family-recognitions');
  await page.getByRole('radio', { name: 'Zaynab' }).click();
  await expect(getVisibleText(page, 'No recognitions yet')).toBeVisible();
  await captureScreen(page, 'lessons/family-recognitions-empty', PHONE_ONLY);
});

test('recognitions and profile', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/recognitions`);
  await expect(getVisibleText(page, 'Aisha Mansour').first()).toBeVisible();
  await captureScreen(page, 'lessons/recognitions');
  await captureSheet(page, 'Recognise a student', 'lessons/recognition-sheet');
  await page.goto(`${PORTAL_PATH}/students/${SEED_STUDENT_IDS.aisha}?tab=progress`);
  await getVisibleText(page, '3 of 30 juz').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lessons/profile');
  await page.getByRole('link', { name: 'All results' }).click();
  await expect(getVisibleText(page, 'Coming up')).toBeVisible();
  await captureScreen(page, 'lessons/student', PHONE_ONLY);
});

test('marking in Arabic', async ({ page }) => {
  const assignmentId = getSeedLessonId(getSeedSectionId('Hifz 2'), '2027-01-07');
  await signIn(page, 'teacher', `${PORTAL_PATH}/assignments/${assignmentId}/marking`);
  await page.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'ar' }));
  await page.reload();
  await page.getByRole('button', { name: 'إضافة خطأ' }).click({ clickCount: 3 });
  await captureScreen(page, 'lessons/marking-arabic', PHONE_ONLY);
});
