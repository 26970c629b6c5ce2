import { createSeedId, SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, signIn, signUp, test } from '../support/fixtures';
import { registerMosque } from '../support/onboardingSteps';

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `onboarding/${name}`);
}

test('registration', async ({ page, server }) => {
  await signUp(page, 'nadia@example.org');
  await page.goto('/register');
  await captureWithText(page, 'Confirm your email first', 'register-unverified');

  await server.runSql('UPDATE users SET is_email_verified = true');
  await registerMosque(page, 'Masjid as-Salam', stepName =>
    captureScreen(page, `onboarding/register-${stepName}`),
  );
  await captureScreen(page, 'onboarding/portal-pending');

  await server.runSql(`UPDATE listing_requests SET status = 'rejected', rejection_reason = $1`, [
    'Nobody answered that number. Is there another way to reach the trustees?',
  ]);
  await page.goto('/roles');
  await captureWithText(page, 'Nobody answered', 'roles-rejected');
  await page.getByRole('button', { name: 'Edit and send again' }).click();
  await captureWithText(page, 'Send for review', 'roles-resubmit');
});

test('claiming and joining', async ({ page }) => {
  await signIn(page, 'member', `/claim/${createSeedId('Canal Street Prayer Hall')}`);
  await page.getByRole('textbox', { name: 'Your role there' }).fill('Trustee');
  await page.getByRole('button', { name: 'Send claim' }).click();
  await captureWithText(page, 'This is required.', 'claim');
  await page.getByRole('textbox', { name: 'How can we check?' }).fill('Ring 020 7946 0000.');
  await page.getByRole('button', { name: 'Send claim' }).click();
  await captureWithText(page, 'In review', 'claim-pending');
  await page.goto(`/claim/${SEED_MOSQUE_ID}`);
  await captureWithText(page, 'It already has admins', 'claim-unavailable');

  await page.goto('/join?code=W5GC2YJF8E');
  await captureWithText(page, 'has expired', 'join-expired');
  await page.getByRole('button', { name: 'Enter another code' }).click();
  await page.getByRole('textbox', { name: 'Invitation code' }).fill('SABR7-QAMR5');
  await captureScreen(page, 'onboarding/join');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureWithText(page, 'invites you', 'join-invitation');
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await captureWithText(page, 'needs to confirm you', 'join-waiting');
});

test('operator', async ({ page }) => {
  await signIn(page, 'operator', '/operator');
  await captureWithText(page, 'Masjid al-Hidayah', 'operator');
  await page.getByRole('button', { name: 'Masjid al-Hidayah' }).click();
  await captureWithText(page, 'Possible duplicates', 'operator-review');
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Nobody answered that number.');
  await captureScreen(page, 'onboarding/operator-reject', { viewportNames: ['phone'] });

  await page.goto('/operator?view=claim');
  await page.getByRole('button', { name: 'Masjid Bilal' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('button', { name: 'Make admin' }).click();
  await captureWithText(page, 'Nothing to review', 'operator-empty');

  await page.getByRole('tab', { name: 'Listings' }).click();
  await page.getByRole('button', { name: 'Unlist Baitul Aman Mosque' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The building has closed.');
  await captureScreen(page, 'onboarding/operator-unlist', { viewportNames: ['phone'] });
  await page.getByRole('button', { name: 'Unlist it' }).click();
  await captureWithText(page, /^Relist$/, 'operator-listings');
  await captureLoadingAndError(page, 'onboarding/operator', '**/api/operator/**');
});
