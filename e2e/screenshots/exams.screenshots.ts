import { SEED_EXAM_IDS } from '../../dev/seed/seedExams';
import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;
const PHONE_ONLY = { viewportNames: ['phone'] };

test('exam list', async ({ page, server }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/exams`);
  await expect(getVisibleText(page, '90%+')).toBeVisible();
  await captureScreen(page, 'exams/list');
  await captureSheet(page, 'Add an exam', 'exams/exam-sheet');
  await captureSheet(page, 'Edit grade scale', 'exams/grade-scale-sheet');
  await captureLoadingAndError(page, 'exams/list', '**/api/organizations/*/exams');
  await server.runSql('DELETE FROM exams');
  await page.reload();
  await expect(getVisibleText(page, 'No exams yet')).toBeVisible();
  await captureScreen(page, 'exams/list-empty', PHONE_ONLY);
});

test('exam results and entry', async ({ page, context }) => {
  await signIn(page, 'teacher', `${PORTAL_PATH}/exams/${SEED_EXAM_IDS.recent}`);
  await expect(getVisibleText(page, '5 of 18 entered')).toBeVisible();
  await captureScreen(page, 'exams/by-subject');
  await page.getByRole('tab', { name: 'By student' }).click();
  await captureScreen(page, 'exams/by-student');
  await page.getByRole('tab', { name: 'By subject' }).click();
  await page.getByRole('link', { name: 'Arabic' }).last().click();
  await expect(getVisibleText(page, 'Highest')).toBeVisible();
  await captureScreen(page, 'exams/entry-read-only', PHONE_ONLY);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: '5 of 18 entered' }).click();
  await expect(page.getByRole('textbox').nth(5)).toBeFocused();
  await page.keyboard.type('55\n');
  await captureScreen(page, 'exams/entry');
  await context.setOffline(true);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('textbox').nth(5).fill('45');
  await page.getByRole('button', { name: 'Save marks' }).click();
  await captureScreen(page, 'exams/entry-offline-dark', PHONE_ONLY);
});

test('family marks', async ({ page, server }) => {
  await signIn(page, 'parent', `${PORTAL_PATH}/family-marks`);
  await expect(getVisibleText(page, 'Autumn exam')).toBeVisible();
  await captureScreen(page, 'exams/family');
  await page.getByRole('tab', { name: 'By subject' }).click();
  await captureScreen(page, 'exams/family-by-subject', PHONE_ONLY);
  await server.runSql('DELETE FROM exams');
  await page.reload();
  await expect(getVisibleText(page, 'No marks yet')).toBeVisible();
  await captureScreen(page, 'exams/family-empty', PHONE_ONLY);
});
