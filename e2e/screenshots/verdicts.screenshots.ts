import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;
const PHONE_ONLY = { viewportNames: ['phone'] };

test('verdict queue', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/verdicts`);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await captureScreen(page, 'verdicts/queue');
  await captureSheet(page, 'Decline', 'verdicts/rejection-sheet');
  await page.getByRole('tab', { name: 'Declined' }).click();
  await expect(getVisibleText(page, 'Nothing declined')).toBeVisible();
  await captureScreen(page, 'verdicts/queue-empty', PHONE_ONLY);
  await captureLoadingAndError(page, 'verdicts/queue', '**/api/organizations/*/verdicts?*');
});

test('verdict of a former student', async ({ page }) => {
  await signIn(page, 'alumnus', `${PORTAL_PATH}/my-verdict`);
  await expect(page.getByRole('button', { name: 'Write your verdict' })).toBeVisible();
  await captureScreen(page, 'verdicts/own-empty', PHONE_ONLY);
  await page.getByRole('button', { name: 'Write your verdict' }).click();
  await page.getByRole('textbox').fill('Noor Academy was my second home for nine years.');
  await captureScreen(page, 'verdicts/own-sheet', PHONE_ONLY);
  await page.getByRole('button', { name: 'Send for approval' }).click();
  await expect(getVisibleText(page, 'The school is reviewing')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'verdicts/own-pending-dark');
});

test('public verdicts', async ({ page }) => {
  await page.goto(`/mosques/${SEED_SCHOOL_ID}`);
  await getVisibleText(page, 'Graduated in').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'verdicts/school-page', PHONE_ONLY);
  await page.goto(`/schools/${SEED_SCHOOL_ID}/verdicts`);
  await expect(getVisibleText(page, 'Graduated in')).toHaveCount(2);
  await captureScreen(page, 'verdicts/public-list');
});
