import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

test('4 mistakes at 0.5 in a Quran assignment of 10 marks score 8', async ({ page, server }) => {
  await signIn(page, 'teacher', `/portal/${SEED_SCHOOL_ID}/assignments`);
  await page.getByRole('button', { name: 'Set an assignment' }).click();
  await page.getByRole('button', { name: 'Section: Choose' }).click();
  await page.getByRole('radio', { name: 'Hifz 2 · Section A' }).click();
  await page.getByRole('button', { name: 'Surah: Choose' }).click();
  await page.getByRole('searchbox').fill('kahf');
  await page.getByRole('button', { name: 'Al-Kahf' }).click();
  await page.getByRole('textbox', { name: 'Full marks' }).fill('10');
  await page.getByRole('textbox', { name: 'Off per mistake' }).fill('0.5');
  await page.getByRole('button', { name: 'Set assignment' }).click();
  await page.getByRole('link', { name: 'Mark Al-Kahf 1–10' }).click();

  await page.getByRole('button', { name: 'Add a mistake' }).click({ clickCount: 4 });

  await expect(page.getByRole('status').filter({ hasText: 'out of 10' })).toHaveText('8out of 10');
  await page.getByRole('button', { name: 'Save and next' }).click();
  await expect(getVisibleText(page, 'Hifz 2 · 1 of 18 marked')).toBeVisible();
  await expect
    .poll(() =>
      server.runSql(
        `SELECT score FROM assignment_results
         JOIN assignments ON assignments.id = assignment_id WHERE assignments.surah = 18`,
      ),
    )
    .toEqual([{ score: 8 }]);
});
