import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, signIn, signUp, test } from '../support/fixtures';

const PHONE_ONLY = { viewportNames: ['phone'] };

test('home', async ({ page, context }) => {
  await signIn(page, 'member');
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'home/home');

  await page
    .getByRole('button', { name: /Masjid an-Noor/ })
    .first()
    .click();
  await captureScreen(page, 'home/switcher', PHONE_ONLY);
  await page.keyboard.press('Escape');

  await context.setOffline(true);
  await captureScreen(page, 'home/offline', PHONE_ONLY);
  await context.setOffline(false);

  for (const [name, isoTime, colorScheme] of [
    ['night-dark', '2027-01-07T18:03Z', 'dark'],
    ['friday', '2027-01-08T10:30Z', 'light'],
    ['ramadan', '2027-02-10T17:20Z', 'light'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await context.clock.setSystemTime(isoTime);
    await page.reload();
    await expect(page.getByRole('timer')).toBeVisible();
    await captureScreen(page, `home/${name}`, PHONE_ONLY);
  }
});

test('home without a mosque', async ({ page }) => {
  await signUp(page, 'nadia@example.org');
  await expect(page.getByRole('link', { name: 'Find my mosque' })).toBeVisible();
  await captureScreen(page, 'home/welcome');
});

test('prayer times', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 53.4808, longitude: -2.2426 });
  await signIn(page, 'member', '/prayer-times');
  await expect(getVisibleText(page, /Manchester/)).toBeVisible();
  await captureScreen(page, 'home/prayer-times');

  for (const [name, buttonName] of [
    ['prayer-settings', 'Prayer settings'],
    ['reminder-in-browser', 'Asr reminder'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, `home/${name}`, PHONE_ONLY);
    await page.keyboard.press('Escape');
  }

  await page.goto(`/mosques/${SEED_MOSQUE_ID}/month`);
  await expect(getVisibleText(page, 'Today')).toBeVisible();
  await captureScreen(page, 'home/month');
  await captureLoadingAndError(page, 'home/month', '**/prayer-timetable?*');
});
