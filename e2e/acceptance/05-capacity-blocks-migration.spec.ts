import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  await signIn(page, 'schoolAdmin', `/portal/${SEED_SCHOOL_ID}/classes`);
  await page.getByRole('link', { name: 'Move students' }).click();
  await page.getByRole('radio', { name: 'Qaida 1 · Section A' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox').first().click();
});

test('moving 2 students into a section with 19 of 20 is blocked with the shortfall', async ({
  page,
}) => {
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  const target = page.getByRole('radio', { name: 'Hifz 1 · Section A' });

  await target.click();

  await expect(target).toContainText('19 of 20 seats taken');
  await expect(target).toContainText('1 seat short');
  await expect(page.getByRole('button', { name: 'Review move' })).toBeDisabled();
});

test('moving 1 student takes the last seat', async ({ page }) => {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Hifz 1 · Section A' }).click();
  await page.getByRole('button', { name: 'Review move' }).click();

  await page.getByRole('button', { name: 'Move 1 student' }).click();

  await expect(getVisibleText(page, 'Salman Qureshi · 20 of 20 seats taken')).toBeVisible();
});
