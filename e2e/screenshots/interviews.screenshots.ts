import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;
const PHONE_ONLY = { viewportNames: ['phone'] };

test('interviews of a teacher', async ({ page, context }) => {
  await signIn(page, 'teacher', `${PORTAL_PATH}/interviews`);
  await expect(getVisibleText(page, '6 slots free')).toBeVisible();
  await captureScreen(page, 'interviews/agenda');
  await captureSheet(page, 'Publish slots', 'interviews/publish-sheet');
  await captureSheet(page, 'Propose a time', 'interviews/proposal-sheet');
  await captureSheet(page, '19:10', 'interviews/interview-sheet');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'offline')).toBeVisible();
  await captureScreen(page, 'interviews/history-offline');
  await context.setOffline(false);
  await captureLoadingAndError(page, 'interviews/agenda', '**/interview-agenda');
});

test('interviews as the admin, with none planned', async ({ page, server }) => {
  await server.runSql('TRUNCATE interviews, interview_slots');
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/interviews`);
  await expect(getVisibleText(page, 'No interviews planned')).toBeVisible();
  await captureScreen(page, 'interviews/agenda-empty', PHONE_ONLY);
});

test('interviews of a parent', async ({ page }) => {
  await signIn(page, 'parent', `${PORTAL_PATH}/family-interviews`);
  await expect(page.getByRole('heading', { name: 'Choose a time' })).toBeVisible();
  await captureScreen(page, 'interviews/family');
  await captureSheet(page, /^Book .*10:20/, 'interviews/booking-sheet');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('radio', { name: 'Yusuf' }).click();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await captureScreen(page, 'interviews/family-proposal-dark');
});
