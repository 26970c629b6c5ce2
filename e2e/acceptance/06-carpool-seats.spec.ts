import { expect, getVisibleText, signIn, test } from '../support/fixtures';

test('accepting an offer for the only seat fills the listing and rejects the other offer', async ({
  page,
}) => {
  await signIn(page, 'member', '/carpool');
  await page.getByRole('link', { name: /1 seat free.*Leyton High Road/ }).click();

  await page.getByRole('button', { name: 'Accept Maryam Hassan' }).click();

  await expect(getVisibleText(page, /^Full$/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Maryam Hassan' })).toContainText('Accepted');
  await expect(page.getByRole('group', { name: 'Zainab Begum' })).toContainText('Declined');
});
