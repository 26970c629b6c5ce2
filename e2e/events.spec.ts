import { SEED_MOSQUE_ID } from '../dev/seed/seedIds';
import { TEST_LOGINS } from '../dev/seed/testLogins';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

test('a follower’s email opens the weekly event that an admin published', async ({
  page,
  secondPage,
  server,
}) => {
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/events`);
  await page.getByRole('link', { name: 'New event' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Seerah class');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-08');
  await page.getByLabel('Starts at').fill('19:00');
  await page.getByLabel('Ends at').fill('20:00');
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await page.getByLabel('Repeat until').fill('2027-01-15');
  await page.getByRole('button', { name: 'Publish event' }).click();
  await expect(page.getByRole('button', { name: /Seerah class/ })).toHaveCount(2);

  await expect.poll(() => server.listEmails(TEST_LOGINS.member.email)).toHaveLength(1);
  const [email] = await server.listEmails(TEST_LOGINS.member.email);
  await secondPage.goto(email.text.match(/http\S+\/events\/\S+/)[0]);

  await expect(getVisibleText(secondPage, /19:00 – 20:00.*Weekly/)).toBeVisible();
});
