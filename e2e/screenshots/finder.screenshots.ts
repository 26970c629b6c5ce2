import { createSeedId, SEED_MOSQUE_ID, SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PHONE_ONLY = { viewportNames: ['phone'] };

test('finder', async ({ page, context }) => {
  await signIn(page, 'member', '/mosques');
  await expect(page.getByRole('link', { name: 'Masjid an-Noor' })).toBeVisible();
  await captureScreen(page, 'finder/results');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('button', { name: /^Baitul Aman Mosque ·/ }).click();
  await captureScreen(page, 'finder/selected-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.getByRole('radio', { name: '25 km' }).click();
  await page.getByRole('button', { name: 'Expand the list' }).click();
  await page.getByRole('button', { name: 'Sort by' }).click();
  await captureScreen(page, 'finder/sort', PHONE_ONLY);
  await page.getByRole('radio', { name: 'Next iqamah' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Parking' }).click();
  await captureScreen(page, 'finder/filters', PHONE_ONLY);
  await page.getByRole('button', { name: 'Show results' }).click();
  await captureScreen(page, 'finder/expanded');

  await page.getByRole('searchbox').fill('sydney');
  await expect(page.getByRole('button', { name: 'Search everywhere' })).toBeVisible();
  await captureScreen(page, 'finder/empty');
  await page.getByRole('button', { name: 'Search everywhere' }).click();
  await captureScreen(page, 'finder/everywhere');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByRole('heading', { name: 'Can’t load this right now' })).toBeVisible();
  await captureScreen(page, 'finder/offline', PHONE_ONLY);
  await context.setOffline(false);
  await captureLoadingAndError(page, 'finder/results', /\/api\/organizations\?/);
});

test('finder without a position', async ({ page, context }) => {
  await context.clearPermissions();
  await page.goto('/mosques');
  await expect(getVisibleText(page, 'Find mosques near you')).toBeVisible();
  await captureScreen(page, 'finder/location');

  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('searchbox').fill('sao paulo');
  await page.getByRole('button', { name: 'São Paulo' }).first().click();
  await expect(getVisibleText(page, 'Near São Paulo')).toBeVisible();
  await captureScreen(page, 'finder/city', PHONE_ONLY);
});

test('mosque detail', async ({ page, server }) => {
  await page.goto(`/mosques/${SEED_MOSQUE_ID}`);
  for (const tabName of ['About', 'Events', 'Staff', 'Media', 'Times']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `finder/detail-${tabName.toLowerCase()}`);
  }
  await page.locator('button:has(img)').first().click();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'finder/detail-gallery');

  const unclaimedId = createSeedId('Canal Street Prayer Hall');
  await server.runSql(`UPDATE organizations SET open_street_map_id = 'node/1' WHERE id = $1`, [
    unclaimedId,
  ]);
  for (const [name, organizationId] of Object.entries({
    school: SEED_SCHOOL_ID,
    unclaimed: unclaimedId,
  })) {
    await page.goto(`/mosques/${organizationId}`);
    await expect(page.getByRole('tab', { name: 'About' })).toBeVisible();
    await captureScreen(page, `finder/detail-${name}`);
  }
  await captureLoadingAndError(page, 'finder/detail', '**/api/organizations/*');
});
