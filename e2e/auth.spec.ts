import { expect, readEmailedLink, signIn, signUp, test } from './support/fixtures';

test('a new user confirms their email through the emailed link', async ({ page, server }) => {
  await signUp(page, 'nadia@example.org');

  await page.goto(await readEmailedLink(server, 'nadia@example.org'));

  await expect(page.getByText('Your email is confirmed.')).toBeVisible();
});

test('a password reset by email signs the user in', async ({ page, server }) => {
  await page.goto('/forgot-password');
  await page.getByRole('textbox', { name: 'Email' }).fill('member@riwaq.test');
  await page.keyboard.press('Enter');

  await page.goto(await readEmailedLink(server, 'member@riwaq.test'));
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await page.keyboard.press('Enter');

  await expect(page).toHaveTitle('Home · Riwaq');
});

test('a guest returns to the screen that invited them to sign in', async ({ page }) => {
  await page.goto('/prayer-times');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('member@riwaq.test');
  await page.getByRole('textbox', { name: 'Password' }).fill('bismillah-dev');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/prayer-times');
});

test('the session survives a reload', async ({ page }) => {
  await signIn(page, 'member', '/account');

  await page.reload();

  await expect(page.getByText('member@riwaq.test')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ page, server }) => {
  await signIn(page, 'member', '/account');
  await server.runSql('DELETE FROM sessions');

  await page.reload();

  await expect(page.getByText('Please sign in again.')).toBeVisible();
});
