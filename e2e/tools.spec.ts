import { COMPASS_PERMISSIONS, emitCompassHeading } from './support/emitCompassHeading';
import { expect, test } from './support/fixtures';

test.use({ permissions: COMPASS_PERMISSIONS });

test('opens the reader at 2:255 from search', async ({ page }) => {
  await page.goto('/quran');

  await page.getByRole('searchbox').fill('2:255');
  await page.getByRole('button', { name: 'Al-Baqarah 2:255' }).click();

  await expect(page.getByRole('button', { name: 'Bookmark 2:255' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Bookmark 2:254' })).not.toBeInViewport();
});

test('mounts only the ayahs near the screen', async ({ page }) => {
  await page.goto('/quran/2?ayah=255');

  await expect(page.getByRole('button', { name: 'Bookmark 2:255' })).toBeInViewport();

  expect(await page.getByRole('group', { name: /^Ayah/ }).count()).toBeLessThan(20);
});

test('mounts only the pages near the screen in the continuous view', async ({ page }) => {
  await page.goto('/quran/2');

  await page.getByRole('tab', { name: 'Continuous' }).click();
  await expect(page.getByRole('group', { name: 'Page 2', exact: true })).toBeInViewport();

  expect(await page.getByRole('group', { name: /^Page/ }).count()).toBeLessThan(8);
});

test('keeps the position when the view changes', async ({ page }) => {
  await page.goto('/quran/2?ayah=255');
  await page.getByRole('button', { name: 'Text size and view' }).click();

  await page.getByRole('dialog').getByRole('tab', { name: 'Continuous' }).click();

  await expect(page.getByText('\u06DD٢٥٥')).toBeInViewport();
  await expect(page.getByText('\u06DD٢٥٤')).not.toBeInViewport();
});

test('turns the dial the short way through north', async ({ page }) => {
  await page.goto('/qibla');

  await emitCompassHeading(page, 5);
  await emitCompassHeading(page, 350);

  // London's declination is 1.2°, so the true heading is -8.8° rather than 351.2°.
  await expect(page.getByTestId('qibla-dial')).toHaveAttribute('style', /rotate\(8\.\d+deg\)/);
});
