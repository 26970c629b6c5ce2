import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { EDITOR_PATH, getGridCell } from './support/timetableSteps';

test.use({
  viewport: { width: 1360, height: 850 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

test.beforeEach(({ page }) => signIn(page, 'mosqueAdmin', EDITOR_PATH));

test('a time typed after an arrow key and filled down is published', async ({ page }) => {
  await getGridCell(page, 'Fajr adhan', 'Friday 8 January').click();

  await page.keyboard.press('ArrowDown');
  await page.keyboard.type('545');
  await page.keyboard.press('Shift+ArrowDown');
  await page.keyboard.press('Shift+ArrowDown');
  await page.keyboard.press('ControlOrMeta+d');
  await page.getByRole('button', { name: 'Publish 3 changes' }).click();
  await expect(getVisibleText(page, /^Published/)).toBeVisible();
  await page.reload();

  await expect(getGridCell(page, 'Fajr adhan', 'Monday 11 January')).toHaveValue('05:45');
});

test('pasted cells are marked as changed until they are undone', async ({ page }) => {
  const lastCell = getGridCell(page, 'Isha iqamah', 'Saturday 9 January, changed');
  await getGridCell(page, 'Isha adhan', 'Friday 8 January').click();
  await page.evaluate(() => navigator.clipboard.writeText('6:00\t7:30\r\n6:01\t7:45\r\n'));

  await page.keyboard.press('ControlOrMeta+v');
  await expect(lastCell).toHaveValue('19:45');
  await page.keyboard.press('ControlOrMeta+z');

  await expect(lastCell).toHaveCount(0);
});

test('an iqamah before its adhan stops the publish', async ({ page }) => {
  await getGridCell(page, 'Fajr adhan', 'Friday 8 January').click();

  await page.keyboard.press('Tab');
  await page.keyboard.type('500');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Publish 1 change' }).click();

  await expect(getVisibleText(page, 'Correct the times of 8 January')).toBeVisible();
});
