import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureWithText';
import { COMPASS_PERMISSIONS, emitCompassHeading } from '../support/emitCompassHeading';
import { signIn, test } from '../support/fixtures';

const PHONE_ONLY = { viewportNames: ['phone'] };

function tapPad(page, clickCount) {
  return page.getByRole('button', { name: /^Count / }).click({ clickCount });
}

test.use({ permissions: COMPASS_PERMISSIONS });

test('quran lists and search', async ({ page }) => {
  await page.goto('/tools');
  await captureWithText(page, 'tools/hub-first-visit', 'Start reading', PHONE_ONLY);
  await page.getByRole('link', { name: 'Quran' }).click();
  await captureWithText(page, 'tools/quran-surahs', 'Al-Baqarah');
  await page.getByRole('tab', { name: 'Juz' }).click();
  await captureWithText(page, 'tools/quran-juz', 'Juz 2', PHONE_ONLY);
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await captureWithText(page, 'tools/quran-bookmarks-empty', 'No bookmarks yet', PHONE_ONLY);

  for (const [name, query, expectedText] of [
    ['words', 'النور', 'results'],
    ['reference', '2:255', 'Al-Baqarah 2:255'],
    ['out-of-range', '2:300', 'no such ayah'],
    ['empty', 'xyz', 'Nothing matches'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await captureWithText(page, `tools/quran-search-${name}`, expectedText, PHONE_ONLY);
  }
});

test('quran reader', async ({ page, context }) => {
  await page.goto('/quran/93');
  await page.getByRole('button', { name: 'Bookmark 93:3' }).click();
  await captureScreen(page, 'tools/reader');
  await page.getByRole('group', { name: 'Ayah 3' }).click();
  await captureWithText(page, 'tools/reader-ayah-sheet', 'Share ayah', PHONE_ONLY);

  for (const ayah of [2, 7, 286, 255]) {
    await page.goto(`/quran/2?ayah=${ayah}`);
    await captureWithText(page, `tools/reader-2-${ayah}`, `2:${ayah}`);
  }
  await page.getByRole('button', { name: 'Text size and view' }).click();
  await page.getByRole('dialog').getByRole('tab', { name: 'Continuous' }).click();
  await captureScreen(page, 'tools/reader-settings');
  await page.keyboard.press('Escape');
  await page.emulateMedia({ colorScheme: 'dark' });
  await context.setOffline(true);
  await captureScreen(page, 'tools/reader-continuous-dark-offline');
  await context.setOffline(false);
  await page.emulateMedia({ colorScheme: 'light' });
  await captureLoadingAndError(page, 'tools/reader', '**/quranText-*');

  await page.goto('/tools');
  await captureWithText(page, 'tools/hub', 'Continue reading');
  await page.getByRole('link', { name: 'Quran' }).click();
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await captureWithText(page, 'tools/quran-bookmarks', '93:3', PHONE_ONLY);
});

test('qibla', async ({ page }) => {
  await page.goto('/qibla');
  await captureWithText(page, 'tools/qibla-no-compass', 'No compass found');
  await emitCompassHeading(page, 118);
  await captureWithText(page, 'tools/qibla-aligned', 'facing the qibla', PHONE_ONLY);
  await page.emulateMedia({ colorScheme: 'dark' });
  await emitCompassHeading(page, 94, -1);
  await captureWithText(page, 'tools/qibla-uncalibrated-dark', 'needs calibrating');
});

test('qibla without a location', async ({ page, context }) => {
  await context.clearPermissions();
  await page.goto('/qibla');
  await captureWithText(page, 'tools/qibla-no-location', 'Where are you praying?');
});

test('qibla in a browser that asks for motion access', async ({ page }) => {
  await page.addInitScript(() => {
    const answers = ['prompt', 'denied'];
    DeviceOrientationEvent.requestPermission = async () => answers.shift();
  });
  await page.goto('/qibla');
  await captureWithText(page, 'tools/qibla-access-request', 'Turn on the compass', PHONE_ONLY);
  await page.getByRole('button', { name: 'Turn on the compass' }).click();
  await captureWithText(page, 'tools/qibla-access-denied', 'The compass is turned off', PHONE_ONLY);
});

test('tasbih', async ({ page }) => {
  await page.goto('/tasbih');
  await tapPad(page, 21);
  await captureScreen(page, 'tools/tasbih');
  await tapPad(page, 12);
  await captureWithText(page, 'tools/tasbih-target-reached', 'Target reached', PHONE_ONLY);
  await page.getByRole('button', { name: 'Reset' }).click();
  await captureWithText(page, 'tools/tasbih-reset', 'Reset count', PHONE_ONLY);
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Add your own dhikr' }).click();
  await page.getByRole('textbox', { name: 'Dhikr' }).fill('Hasbunallahu wa ni’mal wakil');
  await page.getByRole('textbox', { name: 'Target' }).fill('7');
  await captureScreen(page, 'tools/tasbih-add');
  await page.getByRole('button', { name: 'Save' }).click();
  await tapPad(page, 10);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'tools/tasbih-custom-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByRole('link', { name: 'History' }).click();
  await captureWithText(page, 'tools/tasbih-history-locked', 'History is for supporters');
});

test('tasbih history', async ({ page, context, server }) => {
  await server.runSql("UPDATE users SET premium_until = '2028-01-01'");
  await signIn(page, 'member', '/tasbih/history');
  await captureWithText(page, 'tools/tasbih-history-empty', 'No dhikr counted yet', PHONE_ONLY);

  for (const [index, tapCount] of [33, 66, 34, 50, 20, 70, 45].entries()) {
    await context.clock.setSystemTime(`2027-01-0${index + 1}T13:00:00Z`);
    await page.goto('/tasbih');
    await page
      .getByRole('radio')
      .nth(index % 4)
      .click();
    await tapPad(page, tapCount);
  }
  await page.getByRole('link', { name: 'History' }).click();
  await captureWithText(page, 'tools/tasbih-history-week', 'By dhikr');
  await page.getByRole('tab', { name: 'Month' }).click();
  await captureWithText(page, 'tools/tasbih-history-month', 'January 2027');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('tools', async ({ page }) => {
    for (const [name, path, expectedText] of [
      ['hub', '/tools', 'ابدأ القراءة'],
      ['reader', '/quran/93', '93:1'],
      ['surahs', '/quran', 'البقرة'],
      ['qibla', '/qibla', 'لم نعثر على بوصلة'],
      ['tasbih', '/tasbih', 'التسبيح'],
    ]) {
      await page.goto(path);
      await captureWithText(page, `tools/arabic-${name}`, expectedText, PHONE_ONLY);
    }
  });
});
