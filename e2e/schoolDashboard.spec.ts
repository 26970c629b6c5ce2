import { SEED_SCHOOL_ID } from '../dev/seed/seedIds';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

test('the dashboard’s overdue amount is that of the list that it opens', async ({ page }) => {
  await signIn(page, 'schoolAdmin', '/portal');
  const link = page.getByRole('link', { name: /^£\S+ overdue/ });
  const [amount] = (await link.innerText()).match(/£\S+/);

  await link.click();

  await expect(page).toHaveURL(/\/fees\?.*status=overdue/);
  await expect(getVisibleText(page, amount).first()).toBeVisible();
});

test('scrolling a timeline loads its pages back to the first enrolment', async ({ page }) => {
  await signIn(page, 'student', `/portal/${SEED_SCHOOL_ID}/family-activity`);
  await page.getByRole('heading', { level: 2 }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getVisibleText(page, /^Joined /)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
