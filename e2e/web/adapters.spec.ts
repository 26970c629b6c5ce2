import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { expect, signIn, test } from '../support/fixtures';

test('sign-in is a form that a password manager recognises', async ({ page }) => {
  await page.goto('/sign-in');

  await expect(page.locator('form input[autocomplete=username]')).toBeVisible();
  await expect(
    page.locator('form input[type=password][autocomplete=current-password]'),
  ).toBeVisible();
});

test('closing a tab with unsaved changes asks first', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/profile`);
  await page.getByRole('textbox', { name: 'Phone' }).pressSequentially('12');
  const dialogPromise = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialogPromise).type()).toBe('beforeunload');
});

test('Share copies the public page’s link where there is no share sheet', async ({
  page,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.goto(`/mosques/${SEED_MOSQUE_ID}`);

  await page.getByRole('button', { name: 'Share' }).click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${baseURL}/m/masjid-an-noor`,
  );
});

test('a dropped photo is uploaded', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/gallery`);
  const dataTransfer = await page.evaluateHandle(async () => {
    const blob = await (await fetch('/icons/icon-192.png')).blob();
    const transfer = new DataTransfer();
    transfer.items.add(new File([blob], 'dome.png', { type: 'image/png' }));
    return transfer;
  });

  await page.getByRole('button', { name: 'Choose photos' }).dispatchEvent('drop', { dataTransfer });

  await expect(page.getByText(/^6 of \d+ photos/)).toBeVisible();
});

test('an export is downloaded under a readable name', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/screen-and-website`);
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'QR poster' }).click();

  expect((await downloadPromise).suggestedFilename()).toBe('Masjid an-Noor QR poster.pdf');
});

test('a refused location leads to the city picker', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto('/mosques');

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('Location is turned off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose a city' })).toBeVisible();
});

test('Premium explains that subscribing needs the phone app', async ({ page }) => {
  await signIn(page, 'member', '/premium');

  await expect(page.getByText('Subscribe in the phone app')).toBeVisible();
});

test('a reminder explains that it needs the phone app', async ({ page }) => {
  await signIn(page, 'member', '/prayer-times');

  await page.getByRole('button', { name: 'Asr reminder' }).click();

  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
});
