import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const VERDICT_TEXT = 'Noor Academy was my second home.';

async function openPublicPage(page) {
  await page.goto(`/mosques/${SEED_SCHOOL_ID}`);
  await expect(page.getByRole('heading', { name: 'What our alumni say' })).toBeVisible();
}

test('a verdict is not public while pending, and becomes public once approved', async ({
  page,
  secondPage: adminPage,
}) => {
  await signIn(page, 'alumnus', `/portal/${SEED_SCHOOL_ID}/my-verdict`);
  await page.getByRole('button', { name: 'Write your verdict' }).click();
  await page.getByRole('textbox').fill(VERDICT_TEXT);
  await page.getByRole('button', { name: 'Send for approval' }).click();
  await expect(getVisibleText(page, 'The school is reviewing your verdict')).toBeVisible();
  await openPublicPage(page);
  await expect(getVisibleText(page, VERDICT_TEXT)).toHaveCount(0);

  await signIn(adminPage, 'schoolAdmin', `/portal/${SEED_SCHOOL_ID}/verdicts`);
  await adminPage
    .getByRole('group', { name: 'Tariq Aziz' })
    .getByRole('button', { name: 'Approve' })
    .click();
  await expect(getVisibleText(adminPage, 'Published on the school’s page')).toBeVisible();

  await openPublicPage(page);
  await expect(getVisibleText(page, VERDICT_TEXT)).toBeVisible();
});
