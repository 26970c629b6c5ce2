import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, signIn, test } from '../support/fixtures';

test('account settings', async ({ page }) => {
  await signIn(page, 'member', '/account');
  await expect(page.getByText('member@riwaq.test')).toBeVisible();
  await captureScreen(page, 'account/settings');
  await captureSheet(page, 'Edit your name', 'account/name');
  await captureSheet(page, 'Change email', 'account/email');
  await captureSheet(page, 'Change password', 'account/password');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/settings-end');

  await page.getByRole('button', { name: 'Language' }).click();
  await captureScreen(page, 'account/language');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'المظهر' })).toBeVisible();
  await page.getByText('member@riwaq.test').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/settings-arabic');
});

test('account pages for a guest', async ({ page }) => {
  for (const [path, visibleText] of [
    ['account', 'You’re here as a guest'],
    ['privacy', 'No ads. No tracking.'],
    ['credits', 'GeoNames'],
    ['diagnostics', 'Location access'],
    ['premium', 'Become a supporter'],
  ]) {
    await page.goto(`/${path}`);
    await expect(page.getByText(visibleText)).toBeVisible();
    await captureScreen(page, `account/guest-${path}`);
  }
});

test('account following', async ({ page, server }) => {
  await signIn(page, 'member', '/account/following');
  await expect(page.getByText('Home mosque')).toBeVisible();
  await captureScreen(page, 'account/following');
  await server.runSql('DELETE FROM follows');
  await page.reload();
  await expect(page.getByText('You aren’t following anyone yet')).toBeVisible();
  await captureScreen(page, 'account/following-empty');
});

test('account deletion', async ({ page, secondPage }) => {
  await signIn(page, 'member', '/account/delete');
  await page.getByRole('textbox', { name: 'Current password' }).fill('not my password');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  await captureScreen(page, 'account/deletion');

  await signIn(secondPage, 'schoolAdmin', '/account/delete');
  await expect(secondPage.getByText('Hand over first')).toBeVisible();
  await captureScreen(secondPage, 'account/deletion-sole-admin');
});

test('account premium in a browser', async ({ page }) => {
  await signIn(page, 'member', '/premium');
  await expect(page.getByText('Subscribe in the phone app')).toBeVisible();
  await captureScreen(page, 'premium/browser');
  await captureLoadingAndError(page, 'premium/status', '**/api/me/premium');

  await page.route('**/api/me/premium', route =>
    route.fulfill({ json: { availableStores: [], subscription: null } }),
  );
  await page.reload();
  await expect(page.getByText('Premium is unavailable')).toBeVisible();
  await captureScreen(page, 'premium/unavailable');
});
