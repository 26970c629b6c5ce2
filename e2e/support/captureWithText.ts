import { expect } from '@playwright/test';
import { captureScreen } from './captureScreen';
import { getVisibleText } from './fixtures';

/** Captures the screen once `expectedText` is visible. */
export async function captureWithText(page, name, expectedText, options = {}) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name, options);
}
