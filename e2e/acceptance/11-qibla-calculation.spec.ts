import { expect, test } from '../support/fixtures';

test.use({ geolocation: { latitude: 51.5074, longitude: -0.1278 } });

test('shows a qibla bearing of 119° with the device in London', async ({ page }) => {
  await page.goto('/tools');

  await page.getByRole('link', { name: 'Qibla' }).click();

  await expect(page.getByText('119°', { exact: true })).toBeVisible();
});
