import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;
const MIDNIGHT_AFTER_DUE_DATE = '2027-01-09T00:00:00Z';

test('an unpaid charge becomes overdue, and the parent gets one push and one email', async ({
  page,
  secondPage,
  server,
}) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/fees/new`);
  await page.getByRole('button', { name: 'Class: Choose' }).click();
  await page.getByRole('radio', { name: 'Hifz 2' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Museum trip');
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.50');
  await page.getByRole('textbox', { name: 'Due day of the month' }).fill('8');
  await page.getByRole('radio', { name: 'Once' }).click();
  await expect(getVisibleText(page, '18 charges')).toBeVisible();
  await page.getByRole('button', { name: 'Start billing' }).click();
  await expect(page).not.toHaveURL(/fees\/new/);

  await server.setTime(MIDNIGHT_AFTER_DUE_DATE);
  await server.runJob('enqueue_daily_billing');
  await server.runJob('enqueue_daily_billing');

  await secondPage.clock.setSystemTime(MIDNIGHT_AFTER_DUE_DATE);
  await signIn(secondPage, 'parent', `${PORTAL_PATH}/family-fees`);
  await expect(secondPage.getByRole('link', { name: /Museum trip/ })).toContainText('Overdue');
  const { email } = TEST_LOGINS.parent;
  await expect
    .poll(() => server.listEmails(email))
    .toMatchObject([
      { subject: 'A fee for Aisha Mansour is overdue', text: expect.stringContaining('£12.50') },
    ]);
  await expect
    .poll(() => server.listPushes(email))
    .toMatchObject([{ title: 'Noor Academy', body: 'You have a new message about fees.' }]);
});
