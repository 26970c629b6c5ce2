import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { buildEnteredDay } from '../../dev/standIn/prayerFixtures';
import { expect, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/waitForServiceWorker';

async function openDisplay(page) {
  await page.goto('/m/masjid-an-noor/display');
  await expect(page.getByText('Asr in')).toBeVisible();
}

function enterFajr(server, date, time) {
  return server.runSql(
    `INSERT INTO prayer_days (organization_id, date, entered_day) VALUES ($1, $2, $3)
     ON CONFLICT (organization_id, date) DO UPDATE SET entered_day = $3`,
    [SEED_MOSQUE_ID, date, buildEnteredDay(date, { fajr: [time] })],
  );
}

function getFajrTile(page) {
  return page.getByRole('listitem', { name: 'Fajr' });
}

test('picks up an edit within a minute', async ({ page, server }) => {
  await openDisplay(page);
  await enterFajr(server, '2027-01-07', '05:10');

  await page.clock.fastForward('01:00');

  await expect(getFajrTile(page)).toContainText('05:10');
});

test('rolls over at midnight', async ({ page, server }) => {
  await enterFajr(server, '2027-01-08', '05:11');
  await openDisplay(page);

  await page.clock.setSystemTime('2027-01-07T23:59:59Z');

  await expect(getFajrTile(page)).toContainText('05:11');
});

test('asks for silence at the iqamah and then dims', async ({ page }) => {
  await openDisplay(page);

  await page.clock.setSystemTime('2027-01-07T14:15Z');
  await expect(page.getByRole('heading')).toHaveText(['Please silence your phone']);
  await page.clock.setSystemTime('2027-01-07T14:17Z');

  await expect(page.getByRole('main')).toHaveCSS('opacity', '0.3');
});

test('announces a coming event', async ({ page, server }) => {
  await server.runSql(`UPDATE organizations SET iqamah_rules = '[]', special_prayers = '[]'`);
  await server.runSql(`UPDATE events SET title = 'Open day'`);

  await openDisplay(page);

  await expect(page.getByText('Open day')).toBeVisible();
});

test('keeps the screen awake', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async type => (window.wakeLockType = type);
  });

  await openDisplay(page);

  expect(await page.evaluate(() => window.wakeLockType)).toBe('screen');
});

test('keeps its times when a Wi-Fi sign-in page answers', async ({ page }) => {
  await openDisplay(page);
  await page.route('**/api/**', route => route.fulfill({ body: '<h1>Guest Wi-Fi</h1>' }));

  await page.clock.fastForward('01:00');

  await expect(page.getByRole('status')).toHaveText('Offline · showing saved times');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('reloads with entered times after 30 days offline', async ({ page, context, server }) => {
    await enterFajr(server, '2027-02-06', '05:12');
    await openDisplay(page);
    await waitForServiceWorker(page);
    await context.setOffline(true);

    await page.clock.setSystemTime('2027-02-06T10:00Z');
    await page.reload();

    await expect(getFajrTile(page)).toContainText('05:12');
  });
});
