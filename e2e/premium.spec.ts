import { expect, signIn, test } from './support/fixtures';

test.use({ webBuild: 'development' });

test('subscribing unlocks the tasbih history', async ({ page }) => {
  await signIn(page, 'member', '/tasbih/history');
  await page.getByRole('link', { name: 'See Premium' }).click();

  await page.getByRole('button', { name: 'Subscribe for £24.99 a year' }).click();
  await expect(page.getByText('Renews automatically on 7 January 2028')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('button', { name: 'Start counting' })).toBeVisible();
});
