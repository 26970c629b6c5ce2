import { expect, test } from '../support/fixtures';

test('Space presses a tab that an arrow key reached', async ({ page }) => {
  await page.goto('/quran');
  await page.getByRole('tab').first().focus();

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Space');

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Juz');
});

for (const key of ['Space', 'Enter']) {
  test(`${key} checks a checkbox`, async ({ page }) => {
    await page.goto('/mosques');
    await page.getByRole('button', { name: 'Filters' }).press('Enter');
    const checkbox = page.getByRole('checkbox', { name: 'Parking' });

    await checkbox.press(key);

    await expect(checkbox).toBeChecked();
  });
}

test('Escape closes a sheet and returns focus to its button', async ({ page }) => {
  await page.goto('/mosques');
  const filtersButton = page.getByRole('button', { name: 'Filters' });
  await filtersButton.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(filtersButton).toBeFocused();
});

test('Tab continues in the screen that the sidebar opened', async ({ page }) => {
  await page.setViewportSize({ width: 1360, height: 850 });
  await page.goto('/mosques');
  await expect(page.getByRole('button', { name: 'Filters' })).toBeVisible();
  await page.getByRole('link', { name: 'Tools' }).press('Enter');
  const firstLink = page.getByRole('link', { name: 'Quran' }).first();
  await expect(firstLink).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('main').getByRole('link').first()).toBeFocused();
});
