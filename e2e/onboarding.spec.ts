import { expect, getVisibleText, test } from './support/fixtures';
import { approveRegistration, registerMosque, signUpAndVerify } from './support/onboardingSteps';

test('a mosque that a new user registers enters the finder on approval', async ({
  page,
  secondPage,
  server,
}) => {
  await signUpAndVerify(page, server, 'nadia@example.org');
  await registerMosque(page, 'Masjid as-Salam');

  await approveRegistration(secondPage, 'Masjid as-Salam');

  await secondPage.goto('/mosques');
  await expect(getVisibleText(secondPage, 'Masjid as-Salam')).toBeVisible();
});
