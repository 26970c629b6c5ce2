import { SEED_MOSQUE_ID } from '../dev/seed/seedIds';
import { TEST_LOGINS } from '../dev/seed/testLogins';
import { expect, signIn, test } from './support/fixtures';

test("an admin's notice reaches a follower's open app, email and push", async ({
  page,
  secondPage,
  server,
}) => {
  await signIn(secondPage, 'member', '/messages');
  await expect(secondPage.getByRole('link', { name: /Car park closed/ })).toBeVisible();
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/notices`);

  await page.getByRole('textbox', { name: 'Subject' }).fill('Eid prayer');
  await page.getByRole('textbox', { name: 'Message' }).fill('At 8 and 9 in the park.');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: /Send to \d+ people/ }).click();

  const { email } = TEST_LOGINS.member;
  await expect.poll(() => server.listEmails(email)).toMatchObject([{ subject: 'Eid prayer' }]);
  await expect.poll(() => server.listPushes(email)).toMatchObject([{ title: 'Eid prayer' }]);
  await secondPage.clock.fastForward(20_000);
  await expect(secondPage.getByRole('link', { name: /Unread, Eid prayer/ })).toBeVisible();
});
