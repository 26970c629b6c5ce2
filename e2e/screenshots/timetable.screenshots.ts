import { buildYearCsv } from '../../dev/standIn/timetableFixtures';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';
import { chooseTimetableFile, EDITOR_PATH, getGridCell } from '../support/timetableSteps';

const PHONE_ONLY = { viewportNames: ['phone'] };

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test('timetable editor', async ({ page, context }) => {
  await signIn(page, 'mosqueAdmin', EDITOR_PATH);
  await pressButton(page, /^Isha iqamah/);
  await page.getByRole('radio', { name: 'At a fixed time' }).click();
  await page.getByLabel('Iqamah time').fill('19:30');
  await captureScreen(page, 'timetable/iqamah-rule');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(getVisibleText(page, 'January 2027')).toBeVisible();
  await captureScreen(page, 'timetable/editor');

  await pressButton(page, 'Edit Saturday 9 January');
  await page.getByRole('textbox', { name: 'Isha iqamah' }).fill('445');
  await pressButton(page, 'Done');
  await captureScreen(page, 'timetable/day');
  await page.getByRole('textbox', { name: 'Isha iqamah' }).fill('745');
  await page.getByRole('radio', { name: '7 days' }).click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'timetable/changes');

  await page.setViewportSize({ width: 1360, height: 850 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await getGridCell(page, 'Asr iqamah', 'Monday 11 January').fill('100');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Shift+ArrowDown');
  await page.keyboard.press('Shift+ArrowRight');
  await captureScreen(page, 'timetable/problem-dark', { viewportNames: ['desktop', 'phone'] });

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 920, height: 700 });
  await context.setOffline(true);
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await page.screenshot({ path: 'build/screenshots/timetable/offline.tablet.png' });
  await context.setOffline(false);
  await captureLoadingAndError(page, 'timetable/editor', '**/prayer-timetable?*');
});

test('timetable rules', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', `${EDITOR_PATH}/rules`);
  await pressButton(page, 'Add a special prayer');
  await page.getByRole('radio', { name: 'Taraweeh' }).click();
  await page.getByLabel('Session 1').fill('20:15');
  await captureScreen(page, 'timetable/special-prayer', PHONE_ONLY);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(getVisibleText(page, 'Taraweeh')).toBeVisible();
  await captureScreen(page, 'timetable/rules');

  for (const [name, buttonName] of [
    ['jumuah', /^13:15/],
    ['calculation', /^Calculated times/],
    ['hijri', /^Hijri date/],
    ['offset-rule', /^Fajr/],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, `timetable/${name}`, PHONE_ONLY);
    await pressButton(page, 'Close');
  }
});

test('timetable import', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', `${EDITOR_PATH}/import`);
  await chooseTimetableFile(page, Buffer.from('d0cf11e0', 'hex'), 'times.xls');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'timetable/import-refused', PHONE_ONLY);

  await chooseTimetableFile(page, 'Name,Class\nAisha,Hifz');
  await expect(getVisibleText(page, 'No prayer times found')).toBeVisible();
  await captureScreen(page, 'timetable/import-no-times', PHONE_ONLY);
  await pressButton(page, 'Choose another file');

  await pressButton(page, 'Paste cells');
  await page
    .getByRole('textbox', { name: 'Cells' })
    .fill('1\t5:58\t7:38\t12:19\t2:27\t4:52\t6:24\n2\t5:57\t7:37\t12:19\t2:28\t4:54\t6:26');
  await captureScreen(page, 'timetable/import-paste', PHONE_ONLY);
  await pressButton(page, 'Preview');
  await expect(getVisibleText(page, /Which month/)).toBeVisible();
  await captureScreen(page, 'timetable/import-question');
  await pressButton(page, /^Column 2/);
  await captureScreen(page, 'timetable/import-column', PHONE_ONLY);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await chooseTimetableFile(
    page,
    buildYearCsv()
      .replace('28/02/2027', '29/02/2027')
      .replace(/(12\/03\/2027),../, '$1,02'),
  );
  await expect(getVisibleText(page, '2 things to check')).toBeVisible();
  await captureScreen(page, 'timetable/import-preview');
  await pressButton(page, 'Publish 364 days');
  await expect(getVisibleText(page, '364 days published')).toBeVisible();
  await captureScreen(page, 'timetable/import-published', PHONE_ONLY);
  await page.reload();
  await expect(getVisibleText(page, /Last import/)).toBeVisible();
  await captureScreen(page, 'timetable/import');
});
