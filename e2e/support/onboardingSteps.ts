import { expect, getVisibleText, readEmailedLink, signIn, signUp } from './fixtures';

export async function signUpAndVerify(page, server, email) {
  await signUp(page, email);
  await page.goto(await readEmailedLink(server, email));
  await expect(page.getByText('Your email is confirmed.')).toBeVisible();
}

/** Registers a mosque at the device's position, and ends on its portal overview. */
export async function registerMosque(
  page,
  name,
  onStepFilled?: (stepName: string) => Promise<void>,
) {
  async function completeStep(stepName, buttonName) {
    await onStepFilled?.(stepName);
    await page.getByRole('button', { name: buttonName, exact: true }).click();
  }

  await page.goto('/register');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByLabel('Chosen position')).toBeVisible();
  await completeStep('position', 'Continue');

  await expect(getVisibleText(page, 'Masjid an-Noor')).toBeVisible();
  await completeStep('duplicates', 'Mine isn’t listed');

  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Address' }).fill('9 Hanbury Yard, London');
  await page.getByRole('checkbox', { name: 'Yes, that’s the local time' }).click();
  await completeStep('details', 'Continue');

  await page.getByRole('textbox', { name: 'Your role there' }).fill('Secretary');
  await page.getByRole('textbox', { name: 'How can we check?' }).fill('Ring 020 7946 0000.');
  await completeStep('applicant', 'Register');
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
}

/** Signs `operatorPage` in as the seeded operator. */
export async function approveRegistration(operatorPage, name) {
  await signIn(operatorPage, 'operator', '/operator');
  await operatorPage.getByRole('button', { name }).click();
  await operatorPage.getByRole('button', { name: 'Approve' }).click();
  await operatorPage.getByRole('button', { name: 'List it' }).click();
  await expect(getVisibleText(operatorPage, `Request for ${name} approved`)).toBeVisible();
}
