import { TEST_LOGINS, TEST_PASSWORD } from '../dev/seed/testLogins';
import { expect, test } from './support/fixtures';

test('a guest who presses Follow follows the mosque on signing in', async ({ page }) => {
  await page.goto('/mosques');
  await page.getByRole('searchbox').fill('darul');
  await page.getByRole('link', { name: 'Darul Ilm' }).click();

  await page.getByRole('button', { name: 'Follow' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(TEST_LOGINS.member.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Darul Ilm' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible();
});

test('dragging the results sheet up expands it', async ({ page }) => {
  await page.goto('/mosques');

  await page.getByRole('heading', { name: /\d+ within 5 km/ }).hover();
  await page.mouse.down();
  await page.mouse.move(80, 160, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show the map' })).toBeVisible();
});
