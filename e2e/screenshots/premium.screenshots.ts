import { captureScreen } from '../support/captureScreen';
import { expect, signIn, test } from '../support/fixtures';
import { runDeveloperCommand } from '../support/runDeveloperCommand';

test.use({ webBuild: 'development' });

test('premium purchase', async ({ page }) => {
  const subscribeButton = page.getByRole('button', { name: 'Subscribe for' });
  await signIn(page, 'member', '/premium');
  await expect(subscribeButton).toBeVisible();
  await captureScreen(page, 'premium/plans');

  await runDeveloperCommand(page, 'Stay pending');
  await subscribeButton.click();
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await captureScreen(page, 'premium/pending');

  await runDeveloperCommand(page, 'Active');
  await expect(page.getByText('Jazakum Allahu khayran')).toBeVisible();
  await captureScreen(page, 'premium/active');

  await runDeveloperCommand(page, 'Expired');
  await expect(subscribeButton).toBeVisible();
  await runDeveloperCommand(page, 'Go offline');
  await captureScreen(page, 'premium/ended-offline');
});

test('premium themes', async ({ page }) => {
  await signIn(page, 'member', '/account');
  await expect(page.getByText('member@riwaq.test')).toBeVisible();
  await runDeveloperCommand(page, 'Active');
  for (const themeName of ['Damask', 'Sandstone', 'Oasis']) {
    await page.getByRole('radio', { name: themeName }).click();
    for (const colorScheme of ['Dark', 'Light']) {
      await page.getByRole('tab', { name: colorScheme }).click();
      await captureScreen(page, `premium/theme-${themeName}-${colorScheme}`.toLowerCase(), {
        viewportNames: ['phone'],
      });
    }
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: 'Qibla' })).toBeVisible();
  await captureScreen(page, 'premium/theme-home');
});
