import { SEED_EXAM_IDS } from '../dev/seed/seedExams';
import { SEED_SCHOOL_ID } from '../dev/seed/seedIds';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

test('a teacher enters marks with the keyboard alone', async ({ page }) => {
  await signIn(page, 'teacher', `/portal/${SEED_SCHOOL_ID}/exams/${SEED_EXAM_IDS.recent}`);
  await page.getByRole('link', { name: '5 of 18 entered' }).click();
  const inputs = page.getByRole('textbox');
  await expect(inputs.nth(5)).toBeFocused();

  await page.keyboard.type('41\n\n37.5\n');
  await page.getByRole('button', { name: 'Save marks' }).click();

  await expect(getVisibleText(page, 'Marks saved')).toBeVisible();
  await page.reload();
  await expect(inputs.nth(5)).toHaveValue('41');
  await expect(inputs.nth(6)).toHaveValue('');
  await expect(inputs.nth(7)).toHaveValue('37.5');
});
