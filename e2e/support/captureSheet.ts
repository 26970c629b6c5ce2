import { expect } from '@playwright/test';
import { captureScreen } from './captureScreen';

/** Opens the sheet behind the button named `buttonName`, captures it and closes it. */
export async function captureSheet(page, buttonName, screenshotName) {
  const closeButton = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close', exact: true })
    .last();
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(closeButton).toBeVisible();
  await captureScreen(page, screenshotName);
  await closeButton.click();
}
