import { AUTH_PATHS } from '@riwaq/core';
import {
  expectNoOverflow,
  expectNoSeriousViolation,
  expectNoUntranslatedText,
} from '../support/auditPage';
import { expect, test } from '../support/fixtures';
import { LOGINS } from '../support/routeSamples';
import {
  createScreenWaiter,
  listPrimaryVisits,
  listRouteVisits,
  openPath,
  startSession,
  switchToArabic,
} from '../support/routeSteps';

/** The narrowest width of the phone layout and of the wide layout. */
const VIEWPORT_WIDTHS = [320, 900];

/** Offered by an error state, by a refused or unknown route, and by a blocked navigation. */
const FAILURE_ACTION_PATTERN = /^(Try again|Go to Home|Keep editing)$/;

/** Starting at the current width saves a resize, and makes axe alternate between the layouts. */
function listWidthsFromCurrent(page) {
  const isNarrow = page.viewportSize().width === VIEWPORT_WIDTHS[0];
  return isNarrow ? VIEWPORT_WIDTHS : VIEWPORT_WIDTHS.toReversed();
}

function recordConsoleErrors(page) {
  const consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(`${page.url()}: ${error.message}`));
  page.on('console', message => {
    // The sample has no emailed token, and Chromium logs the server's refusal.
    const isExpected = message.location().url.endsWith(AUTH_PATHS.verifyEmail);
    if (message.type() === 'error' && !isExpected) {
      consoleErrors.push(`${page.url()}: ${message.text()} ${message.location().url}`);
    }
  });
  return consoleErrors;
}

test.describe.configure({ timeout: 360_000 });

for (const login of LOGINS) {
  test(`every route of the ${login} login passes the audit`, async ({ page }) => {
    const consoleErrors = recordConsoleErrors(page);
    await startSession(page, login);
    const waitForScreen = createScreenWaiter(page);

    for (const { name, path, isPrimary } of listRouteVisits(login)) {
      await openPath(page, path);
      await waitForScreen();

      const failureActionCount = await page.getByText(FAILURE_ACTION_PATTERN).count();
      expect
        .soft(failureActionCount, `failure actions at ${path}`)
        .toBe(name === 'NotFound' ? 1 : 0);
      await expectNoUntranslatedText(page);
      if (isPrimary) {
        await expectNoSeriousViolation(page);
      }
      for (const width of listWidthsFromCurrent(page)) {
        await page.setViewportSize({ width, height: 850 });
        await waitForScreen();
        await expectNoOverflow(page);
      }
    }

    expect(consoleErrors).toEqual([]);
  });

  test(`every route of the ${login} login fits 320 wide in Arabic`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 850 });
    await startSession(page, login);
    await switchToArabic(page);
    const waitForScreen = createScreenWaiter(page);

    for (const { path } of listPrimaryVisits(login)) {
      await openPath(page, path);
      await waitForScreen();

      await expectNoUntranslatedText(page);
      await expectNoOverflow(page);
    }
  });
}
