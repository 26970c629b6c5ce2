import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { SEED_STUDENT_IDS } from '../../dev/seed/studentList';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

test('fee lists', async ({ page, server }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/fees`);
  await expect(getVisibleText(page, 'Collected in January')).toBeVisible();
  await captureScreen(page, 'fees/charges');
  await page.getByRole('tab', { name: 'Payments' }).click();
  await captureScreen(page, 'fees/payments');
  await page.getByRole('tab', { name: 'Class fees' }).click();
  await captureScreen(page, 'fees/class-fees');
  await captureSheet(page, 'Tuition', 'fees/fee-sheet');
  await captureLoadingAndError(page, 'fees/class-fees', '**/api/organizations/*/fees');

  await page.goto(`${PORTAL_PATH}/students/${SEED_STUDENT_IDS.aisha}?tab=fees`);
  await getVisibleText(page, 'to pay now').evaluate(notice =>
    notice.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'fees/student-profile');

  await server.runSql('TRUNCATE fees CASCADE');
  await page.goto(`${PORTAL_PATH}/fees`);
  await expect(getVisibleText(page, 'No fees yet')).toBeVisible();
  await captureScreen(page, 'fees/empty');
});

test('a fee added in mid-term', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/fees/new`);
  await page.getByRole('button', { name: 'Class: Choose' }).click();
  await page.getByRole('radio', { name: 'Nazirah' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Minibus');
  await page.getByRole('textbox', { name: 'Amount' }).fill('7.50');
  await captureScreen(page, 'fees/new-fee');
  await getVisibleText(page, 'Charges for later terms').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fees/new-fee-preview', { viewportNames: ['phone'] });
});

test('paying an overdue charge', async ({ page, context }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/fees?status=overdue`);
  await page.getByRole('link', { name: /Aisha Mansour/ }).click();
  await captureSheet(page, 'Waive', 'fees/waiver-sheet');
  await page.getByRole('button', { name: 'Record a payment' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.50');
  await captureScreen(page, 'fees/payment-sheet');
  await page.getByRole('button', { name: 'Save payment' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Receipt/ }).click();
  await (await download).saveAs('build/screenshots/fees/receipt.pdf');
  await captureScreen(page, 'fees/charge');
  await captureSheet(page, 'Reverse payment', 'fees/reversal-sheet');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Record a payment' }).click();
  await page.getByRole('button', { name: 'Save payment' }).click();
  await expect(getVisibleText(page, 'Waiting to be sent')).toBeVisible();
  await captureScreen(page, 'fees/charge-offline');
});

test('a family’s fees', async ({ page }) => {
  await signIn(page, 'parent', `${PORTAL_PATH}/family-fees`);
  await expect(getVisibleText(page, 'Family balance')).toBeVisible();
  await captureScreen(page, 'fees/family');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('link', { name: /Overdue/ }).click();
  await expect(getVisibleText(page, 'Left to pay')).toBeVisible();
  await captureScreen(page, 'fees/family-charge-dark');
});
