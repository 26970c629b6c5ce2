import { createSeedId, SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureWithText';
import { signIn, signUp, test } from '../support/fixtures';
import { registerMosque } from '../support/onboardingSteps';

test('registration', async ({ page, server }) => {
  await signUp(page, 'nadia@example.org');
  await page.goto('/register');
  await captureWithText(page, 'onboarding/register-unverified', 'Confirm your email first');

  await server.runSql('UPDATE users SET is_email_verified = true');
  await registerMosque(page, 'Masjid as-Salam', stepName =>
    captureScreen(page, `onboarding/register-${stepName}`),
  );
  await captureScreen(page, 'onboarding/portal-pending');

  await server.runSql(`UPDATE listing_requests SET status = 'rejected', rejection_reason = $1`, [
    'Nobody answered that number. Is there another way to reach the trustees?',
  ]);
  await page.goto('/roles');
  await captureWithText(page, 'onboarding/roles-rejected', 'Nobody answered');
  await page.getByRole('button', { name: 'Edit and send again' }).click();
  await captureWithText(page, 'onboarding/roles-resubmit', 'Send for review');
});

test('claiming and joining', async ({ page }) => {
  await signIn(page, 'member', `/claim/${createSeedId('Canal Street Prayer Hall')}`);
  await page.getByRole('textbox', { name: 'Your role there' }).fill('Trustee');
  await page.getByRole('button', { name: 'Send claim' }).click();
  await captureWithText(page, 'onboarding/claim', 'This is required.');
  await page.getByRole('textbox', { name: 'How can we check?' }).fill('Ring 020 7946 0000.');
  await page.getByRole('button', { name: 'Send claim' }).click();
  await captureWithText(page, 'onboarding/claim-pending', 'In review');
  await page.goto(`/claim/${SEED_MOSQUE_ID}`);
  await captureWithText(page, 'onboarding/claim-unavailable', 'It already has admins');

  await page.goto('/join?code=W5GC2YJF8E');
  await captureWithText(page, 'onboarding/join-expired', 'has expired');
  await page.getByRole('button', { name: 'Enter another code' }).click();
  await page.getByRole('textbox', { name: 'Invitation code' }).fill('SABR7-QAMR5');
  await captureScreen(page, 'onboarding/join');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureWithText(page, 'onboarding/join-invitation', 'invites you');
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await captureWithText(page, 'onboarding/join-waiting', 'needs to confirm you');
});

test('operator', async ({ page }) => {
  await signIn(page, 'operator', '/operator');
  await captureWithText(page, 'onboarding/operator', 'Masjid al-Hidayah');
  await page.getByRole('button', { name: 'Masjid al-Hidayah' }).click();
  await captureWithText(page, 'onboarding/operator-review', 'Possible duplicates');
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Nobody answered that number.');
  await captureScreen(page, 'onboarding/operator-reject', { viewportNames: ['phone'] });

  await page.goto('/operator?view=claim');
  await page.getByRole('button', { name: 'Masjid Bilal' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('button', { name: 'Make admin' }).click();
  await captureWithText(page, 'onboarding/operator-empty', 'Nothing to review');

  await page.getByRole('tab', { name: 'Listings' }).click();
  await page.getByRole('button', { name: 'Unlist Baitul Aman Mosque' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The building has closed.');
  await captureScreen(page, 'onboarding/operator-unlist', { viewportNames: ['phone'] });
  await page.getByRole('button', { name: 'Unlist it' }).click();
  await captureWithText(page, 'onboarding/operator-listings', /^Relist$/);
  await captureLoadingAndError(page, 'onboarding/operator', '**/api/operator/**');
});
