import { SEED_MOSQUE_ID, SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { expect, signIn, test } from '../support/fixtures';

const PUBLIC_PATH = '/m/masjid-an-noor';
const LANDSCAPE = { width: 1280, height: 720 };
const PORTRAIT = { width: 720, height: 1280 };
const EMBED_FRAME = { width: 400, height: 620 };

async function captureAtSize(page, name, size) {
  await page.setViewportSize(size);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `build/screenshots/outlets/${name}.png`, animations: 'disabled' });
}

test('public pages', async ({ page }) => {
  for (const [name, path] of Object.entries({
    public: PUBLIC_PATH,
    'public-month': `${PUBLIC_PATH}#month`,
    'public-arabic': `${PUBLIC_PATH}?language=ar&timeFormat=12h`,
    'public-school': '/m/noor-academy',
    'public-not-found': '/m/unknown',
  })) {
    await page.goto(path);
    await captureScreen(page, `outlets/${name}`);
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/m/riverside-islamic-centre');
  await captureScreen(page, 'outlets/public-calculated-dark');
  await page.goto(`${PUBLIC_PATH}/embed`);
  await captureAtSize(page, 'embed', EMBED_FRAME);
});

test('hall display', async ({ page }) => {
  await page.goto(`${PUBLIC_PATH}/display`);
  await captureAtSize(page, 'display-landscape', LANDSCAPE);
  await captureAtSize(page, 'display-portrait', PORTRAIT);
  for (const [name, time, query] of [
    ['display-silence', '2027-01-08T13:15Z', ''],
    ['display-dimmed', '2027-01-08T13:20Z', ''],
    ['display-arabic-night', '2027-01-07T21:00Z', '?language=ar&timeFormat=12h'],
  ]) {
    await page.clock.setSystemTime(time);
    await page.goto(`${PUBLIC_PATH}/display${query}`);
    await captureAtSize(page, name, LANDSCAPE);
  }
});

test('screen and website', async ({ page, secondPage, server }) => {
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/screen-and-website`);
  await expect(page.getByText('Hall display')).toBeVisible();
  await captureScreen(page, 'outlets/portal');
  for (const [name, label] of Object.entries({
    poster: 'QR poster',
    month: 'This month’s times',
  })) {
    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: label }).click();
    await (await downloadPromise).saveAs(`build/screenshots/outlets/${name}.pdf`);
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByText('Calendar feed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'outlets/portal-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await captureLoadingAndError(page, 'outlets/portal', `**/api/organizations/${SEED_MOSQUE_ID}`);

  await server.runSql(`UPDATE organizations SET listing_status = 'pending' WHERE id = $1`, [
    SEED_MOSQUE_ID,
  ]);
  await page.reload();
  await expect(page.getByText('Ready once you’re approved')).toBeVisible();
  await captureScreen(page, 'outlets/portal-pending');

  await signIn(secondPage, 'schoolAdmin', `/portal/${SEED_SCHOOL_ID}/screen-and-website`);
  await expect(secondPage.getByText('For the noticeboard')).toBeVisible();
  await captureScreen(secondPage, 'outlets/portal-school');
});
