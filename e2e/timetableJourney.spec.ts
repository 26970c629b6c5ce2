import { buildYearCsv } from '../dev/standIn/timetableFixtures';
import { expect, getVisibleText, test } from './support/fixtures';
import { approveRegistration, registerMosque, signUpAndVerify } from './support/onboardingSteps';
import { chooseTimetableFile } from './support/timetableSteps';

const MOSQUE_NAME = 'Hanbury Yard Masjid';

test('a follower of a new mosque sees its imported times and iqamah rules offline', async ({
  page,
  secondPage,
  server,
}) => {
  await signUpAndVerify(page, server, 'nadia@example.org');
  await registerMosque(page, MOSQUE_NAME);
  await approveRegistration(secondPage, MOSQUE_NAME);

  await test.step('import a year', async () => {
    await page.getByRole('link', { name: 'Import your timetable' }).click();
    await chooseTimetableFile(page, buildYearCsv());
    await page.getByRole('button', { name: 'Publish 365 days' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
  });

  await test.step('add iqamah rules', async () => {
    await page.getByRole('link', { name: 'Set iqamah times' }).click();
    await page.getByRole('button', { name: 'Add a rule for Asr' }).click();
    await page.getByRole('textbox', { name: 'Minutes after the adhan' }).fill('20');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Add a rule for Isha' }).click();
    await page.getByRole('radio', { name: 'At a fixed time' }).click();
    await page.getByLabel('Iqamah time', { exact: true }).fill('19:30');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  const timesCard = secondPage.getByRole('group', { name: MOSQUE_NAME });
  await test.step('follow the mosque as a second user', async () => {
    await secondPage.goto('/mosques');
    await secondPage.getByRole('link', { name: MOSQUE_NAME }).click();
    const response = secondPage.waitForResponse('**/me/home-mosque');
    await secondPage.getByRole('button', { name: 'Set as home' }).click();
    await response;
    await secondPage.goto('/prayer-times');
    await expect(timesCard).toBeVisible();
    // The app stores the followed mosques under this lock.
    await secondPage.evaluate(() =>
      navigator.locks.request('query.getFollowedOrganizations', () => undefined),
    );
  });

  // The reload reaches no API route, so the times must come from the device's storage.
  await secondPage.route('**/api/**', route => route.abort('internetdisconnected'));
  await secondPage.reload();
  await expect(timesCard).toBeVisible();
  await secondPage.context().setOffline(true);
  await expect(getVisibleText(secondPage, /You’re offline/)).toBeVisible();
  await secondPage.getByRole('radio', { name: 'Saturday 9 January' }).click();

  await expect(timesCard).toContainText(/Asr\s*14:25\s*14:45.*Isha\s*17:54\s*19:30/);
});
