import { expect, getVisibleText, signUp, test } from '../support/fixtures';

test('Home shows the next prayer of a home mosque set from the finder', async ({ page }) => {
  await signUp(page, 'nadia@example.org');

  await page.getByRole('link', { name: 'Mosques', exact: true }).click();
  await page.getByRole('link', { name: 'Masjid an-Noor' }).click();
  await page.getByRole('button', { name: 'Set as home' }).click();
  await page.getByRole('link', { name: 'Your home' }).click();

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('button', { name: 'Masjid an-Noor' })).toBeVisible();
  await expect(getVisibleText(page, 'Asr in')).toBeVisible();
});
