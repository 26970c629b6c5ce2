import { expect } from '@playwright/test';

/** The service worker takes control once it has cached the whole build. */
export function waitForServiceWorker(page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
}
