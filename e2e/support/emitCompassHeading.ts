import { expect } from '@playwright/test';

/** Playwright denies every permission that a test does not list. */
export const COMPASS_PERMISSIONS = ['geolocation', 'accelerometer', 'gyroscope', 'magnetometer'];

/** Sends the event of a phone's browser, and repeats it until the qibla screen has subscribed. */
export async function emitCompassHeading(page, magneticHeading, webkitCompassAccuracy = 0) {
  await expect(async () => {
    await page.evaluate(
      ({ alpha, ...safariFields }) => {
        const event = new DeviceOrientationEvent('deviceorientationabsolute', {
          alpha,
          absolute: true,
        });
        window.dispatchEvent(Object.assign(event, safariFields));
      },
      { alpha: 360 - magneticHeading, webkitCompassAccuracy },
    );
    await expect(page.getByText(/Turn (left|right)|facing the qibla/)).toBeVisible({
      timeout: 500,
    });
  }).toPass({ timeout: 20_000 });
}
