import { expect, getVisibleText, signIn, test } from '../support/fixtures';
import { EDITOR_PATH } from '../support/timetableSteps';

test('a member sees the Fajr that an admin entered for tomorrow', async ({
  page,
  secondPage,
  server,
}) => {
  await server.runSql('DELETE FROM prayer_days');
  await signIn(page, 'mosqueAdmin', EDITOR_PATH);
  await page.getByRole('button', { name: 'Edit Friday 8 January, Calculated' }).click();
  await page.getByRole('textbox', { name: 'Fajr adhan' }).fill('05:10');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Publish 1 change' }).click();
  await expect(getVisibleText(page, /^Published/)).toBeVisible();

  await signIn(secondPage, 'member', '/prayer-times');
  await secondPage.getByRole('radio', { name: 'Friday 8 January' }).click();

  await expect(secondPage.getByRole('group', { name: 'Masjid an-Noor' })).toContainText(
    /Fajr\s*05:10/,
  );
});
