import { expect, signIn, test } from '../support/fixtures';

/** The reload shows the server's count in place of the optimistic one. */
async function toggleVoteAndReload(page, voteButton) {
  await Promise.all([page.waitForResponse('**/vote'), voteButton.click()]);
  await page.reload();
}

test('voting on an idea twice returns its count to the original value', async ({ page }) => {
  await signIn(page, 'member', '/ideas');
  const voteButton = page.getByRole('checkbox', { name: /Janazah announcements/ });
  await expect(voteButton).toContainText('48');

  await toggleVoteAndReload(page, voteButton);
  await expect(voteButton).toContainText('49');

  await toggleVoteAndReload(page, voteButton);
  await expect(voteButton).toContainText('48');
});
