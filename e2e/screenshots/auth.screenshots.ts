import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('auth', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill('name@example.org');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-error');

  for (const path of [
    'sign-up',
    'forgot-password',
    'reset-password',
    'verify-email',
    'prayer-times',
    'unknown-page',
  ]) {
    await page.goto(`/${path}?token=expired`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, `auth/${path}`);
  }
});
