import { SEED_MOSQUE_ID, SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, signIn, signUp, test } from '../support/fixtures';

const PHONE_ONLY = { viewportNames: ['phone'] };
const DESKTOP_ONLY = { viewportNames: ['desktop'] };
const INBOX_API_PATTERN = /\/api\/me\/(inbox|messages)/;

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function writeNotice(page) {
  await page.getByRole('textbox', { name: 'Subject' }).fill('Closed tomorrow for snow');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill(
      'Assalamu alaikum,\n\nHeavy snow is forecast, so there are no classes tomorrow. We hope to open as usual on Monday.',
    );
}

test('messages inbox', async ({ page, context }) => {
  await signIn(page, 'member', '/messages');
  await expect(page.getByRole('link', { name: /Car park closed/ })).toBeVisible();
  await captureScreen(page, 'messages/inbox');
  await clickButton(page, 'Type');
  await captureScreen(page, 'messages/type-filter', PHONE_ONLY);
  await page.getByRole('radio', { name: 'Notice' }).click();
  await clickButton(page, 'Date');
  await captureScreen(page, 'messages/date-filter', PHONE_ONLY);
  await clickButton(page, 'Show messages');
  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill('camping');
  await expect(page.getByText('No messages match')).toBeVisible();
  await captureScreen(page, 'messages/no-matches');
  await clickButton(page, 'Show all messages');

  await page.getByRole('link', { name: /New event/ }).click();
  await expect(page.getByRole('button', { name: 'View event' })).toBeVisible();
  await captureScreen(page, 'messages/detail');
  await clickButton(page, 'Back');
  await context.setOffline(true);
  await captureScreen(page, 'messages/offline', PHONE_ONLY);
  await context.setOffline(false);

  await page.setViewportSize({ width: 1360, height: 850 });
  await expect(page.getByText('Choose a message')).toBeVisible();
  await page.getByRole('link', { name: /Car park closed/ }).click();
  await captureScreen(page, 'messages/reading', DESKTOP_ONLY);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'messages/dark');
});

test('messages states', async ({ page }) => {
  await page.route(INBOX_API_PATTERN, () => undefined);
  await signUp(page, 'nadia@example.org');
  await page.goto('/messages');
  await captureLoadingAndError(page, 'messages/inbox', INBOX_API_PATTERN);
  await page.reload();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'messages/empty');
  await page.getByRole('link', { name: 'Notifications' }).click();
  await expect(page.getByText('Nothing to set yet')).toBeVisible();
  await captureScreen(page, 'messages/settings-empty', PHONE_ONLY);
});

test('messages notices', async ({ page, context, server }) => {
  await signIn(page, 'schoolAdmin', `/portal/${SEED_SCHOOL_ID}/notices`);
  await clickButton(page, 'Preview');
  await captureScreen(page, 'messages/compose-errors', PHONE_ONLY);
  await writeNotice(page);
  await captureScreen(page, 'messages/compose');
  await clickButton(page, /^Send to/);
  await captureScreen(page, 'messages/compose-audience', PHONE_ONLY);
  await page.getByRole('radio', { name: 'Parents' }).click();
  await clickButton(page, 'Preview');
  await captureScreen(page, 'messages/compose-preview');

  await context.setOffline(true);
  await clickButton(page, /^Send to \d/);
  await expect(page.getByText('Ready to send?')).toBeHidden();
  await captureScreen(page, 'messages/compose-queued', PHONE_ONLY);
  await context.setOffline(false);

  const findEmail = async () =>
    (await server.listEmails(TEST_LOGINS.parent.email)).find(
      email => email.subject === 'Closed tomorrow for snow',
    );
  await expect.poll(findEmail).toBeDefined();
  await page.goto((await findEmail()).text.match(/Unsubscribe: (\S+)/)[1]);
  await captureScreen(page, 'messages/unsubscribe');
  await clickButton(page, 'Unsubscribe');
  await expect(page.getByRole('heading', { name: /unsubscribed/ })).toBeVisible();
  await captureScreen(page, 'messages/unsubscribed', PHONE_ONLY);
});

test('messages sent list', async ({ page, server }) => {
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/notices`);
  await page.getByRole('tab', { name: 'Sent' }).click();
  await captureScreen(page, 'messages/sent');
  await clickButton(page, /Car park closed/);
  await captureScreen(page, 'messages/sent-report', PHONE_ONLY);

  await server.runSql('DELETE FROM messages');
  await server.runSql(`UPDATE organizations SET listing_status = 'pending' WHERE id = $1`, [
    SEED_MOSQUE_ID,
  ]);
  await page.reload();
  await expect(getVisibleText(page, /once your listing is approved/)).toBeVisible();
  await captureScreen(page, 'messages/compose-pending');
});

test('messages settings', async ({ page }) => {
  await signIn(page, 'member', '/notification-settings');
  await page.getByRole('switch', { name: 'Email' }).first().click();
  await captureScreen(page, 'messages/settings');
});
