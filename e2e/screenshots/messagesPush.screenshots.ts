import { captureScreen } from '../support/captureScreen';
import { expect, signIn, test } from '../support/fixtures';

test.use({ webBuild: 'development' });

test('messages push banner', async ({ page }) => {
  await signIn(page, 'member', '/messages');
  await expect(page.getByRole('button', { name: 'Mark all as read' })).toBeEnabled();
  await page.getByRole('button', { name: 'Developer menu' }).click();
  await page.getByRole('button', { name: 'Fire a push' }).click();
  await expect(page.getByRole('group', { name: 'New message' })).toBeVisible();
  await captureScreen(page, 'messages/push-banner');
});
