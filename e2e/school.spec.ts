import { SEED_SCHOOL_ID } from '../dev/seed/seedIds';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

test('an imported CSV file adds its students and their class', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/students/import`);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name;Class\r\nAadil Rafiq;Evening circle\r\nAaliya Rafiq;Evening circle'),
  });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Preview import' }).click();

  await page.getByRole('button', { name: 'Import 2 students' }).click();
  await page.getByRole('button', { name: 'See students' }).click();

  await expect(page.getByRole('link', { name: 'Aadil Rafiq' })).toContainText('Evening circle');
});

test('an accepted application shows its status to the applicant', async ({ page, secondPage }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/applications`);
  await page.getByRole('button', { name: 'Accept Ilyas Rahman' }).click();
  await page.getByRole('button', { name: 'Section' }).click();
  await page.getByRole('radio', { name: 'Qaida 1 · Section B' }).click();
  await page.getByRole('button', { name: 'Accept and enrol' }).click();
  await expect(getVisibleText(page, 'Ilyas Rahman is enrolled')).toBeVisible();

  await signIn(secondPage, 'member', '/applications');

  await expect(secondPage.getByRole('group', { name: 'Ilyas Rahman' })).toContainText('Accepted');
});
