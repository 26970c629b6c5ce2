import { expect } from '@playwright/test';

export const VIEWPORTS = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  desktop: { width: 1360, height: 850 },
};

/** Saves build/screenshots/<name>.<phone|desktop>.png, and returns to the original viewport. */
export async function captureScreen(
  page,
  name,
  { isLoading = false, viewportNames = ['phone', 'desktop'] } = {},
) {
  const originalViewport = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await waitForPaint(page);
    if (!isLoading) {
      await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
    }
    await waitForPaint(page);
    await page.screenshot({ path: `build/screenshots/${name}.${viewportName}.png` });
  }
  await page.setViewportSize(originalViewport);
}

/** Layout that depends on a measurement settles over several frames. */
function waitForPaint(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Reloads the page with `apiPattern` stalled and then failing, and captures both states. */
export async function captureLoadingAndError(page, name, apiPattern) {
  const viewportNames = ['phone'];
  await page.route(apiPattern, () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`, { viewportNames, isLoading: true });

  await page.route(apiPattern, route => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
  await captureScreen(page, `${name}-error`, { viewportNames });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
