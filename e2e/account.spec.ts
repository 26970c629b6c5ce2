import { json } from 'node:stream/consumers';
import { TEST_PASSWORD } from '../dev/seed/testLogins';
import { expect, signIn, test } from './support/fixtures';

test('a parent downloads their data with their children’s records', async ({ page }) => {
  await signIn(page, 'parent', '/account');
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const { account } = await json(await (await downloadPromise).createReadStream());
  expect(account.attendance).toContainEqual(expect.objectContaining({ student: 'Aisha Mansour' }));
});

test('a parent deletes their account', async ({ page, server }) => {
  await signIn(page, 'parent', '/account/delete');

  await page.getByRole('textbox', { name: 'Current password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page).toHaveURL('/sign-in');
  expect(await server.runSql("SELECT id FROM users WHERE email = 'parent@riwaq.test'")).toEqual([]);
});
