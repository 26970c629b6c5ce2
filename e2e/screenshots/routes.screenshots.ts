// Every route in every variant. Select some with `-g "routes: arabic"` or `-g "dark, teacher"`.
import { captureScreen, VIEWPORTS } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { LOGINS } from '../support/routeSamples';
import {
  createScreenWaiter,
  listPrimaryVisits,
  openPath,
  startSession,
  switchToArabic,
  waitForHeading,
} from '../support/routeSteps';

const API_PATTERN = '**/api/**';
const LARGE_TEXT_SCALE = 1.6;

const LONG_NAMES_SQL = `
  UPDATE organizations SET name = name || ' and Islamic Cultural Centre of East London';
  UPDATE users SET name = name || ' Abdurrahman al-Muhammadi';
  UPDATE students SET name = name || ' Abdurrahman al-Muhammadi'`;

/** Keeps the people and the organizations. A route to a deleted record shows that it is gone. */
const DELETE_RECORDS_SQL = `
  TRUNCATE applications, assignments, attendance, carpool_listings, delegations, events, exams, fees,
    gallery_items, ideas, interview_slots, interviews, library_items, listing_requests, messages,
    post_reports, prayer_days, recognitions, register_counts, schedule_slots, staff_members, verdicts
  CASCADE`;

async function captureRoutes(page, login, variantName, viewportNames) {
  const waitForScreen = createScreenWaiter(page);
  for (const { name, path } of listPrimaryVisits(login)) {
    await openPath(page, path);
    await waitForScreen();
    await captureScreen(page, `routes/${variantName}/${login}-${name}`, { viewportNames });
  }
}

/** Imitates a phone's text size setting, but without `fontScale` and `maxFontSizeMultiplier`. */
function enlargeText(page) {
  // react-native-web gives every text dir="auto", and icons are the hidden ones.
  return page.addStyleTag({
    content: `[dir=auto]:not([aria-hidden]) { zoom: ${LARGE_TEXT_SCALE} }`,
  });
}

/** Unlike `context.setOffline`, this leaves the app's own files reachable, as a phone has them. */
async function disconnectApi(page) {
  await page.route(API_PATTERN, route => route.abort('internetdisconnected'));
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    dispatchEvent(new Event('offline'));
  });
}

for (const login of LOGINS) {
  test(`routes: light, ${login}`, async ({ page }) => {
    await startSession(page, login);
    await captureRoutes(page, login, 'light');
  });

  test(`routes: dark, ${login}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await startSession(page, login);
    await captureRoutes(page, login, 'dark');
  });

  test(`routes: arabic, ${login}`, async ({ page }) => {
    await startSession(page, login);
    await switchToArabic(page);
    await captureRoutes(page, login, 'arabic');
  });

  test.describe(() => {
    // The locale selects 12-hour times.
    test.use({ locale: 'en-US', viewport: VIEWPORTS.narrow });

    test(`routes: long names, ${login}`, async ({ page, server }) => {
      await server.runSql(LONG_NAMES_SQL);
      await startSession(page, login);
      await captureRoutes(page, login, 'long-names', ['narrow']);
    });
  });

  test(`routes: large text, ${login}`, async ({ page }) => {
    await startSession(page, login);
    await enlargeText(page);
    await captureRoutes(page, login, 'large-text', ['phone']);
  });

  test(`routes: loading, ${login}`, async ({ page }) => {
    await startSession(page, login);
    await page.route(API_PATTERN, () => undefined);
    for (const { name, path } of listPrimaryVisits(login)) {
      await openPath(page, path);
      await waitForHeading(page);
      await captureScreen(page, `routes/loading/${login}-${name}`, { isLoading: true });
    }
  });

  test(`routes: empty, ${login}`, async ({ page, server }) => {
    await server.runSql(DELETE_RECORDS_SQL);
    await startSession(page, login);
    await captureRoutes(page, login, 'empty');
  });

  test(`routes: error, ${login}`, async ({ page }) => {
    await startSession(page, login);
    await page.route(API_PATTERN, route => route.fulfill({ status: 500 }));
    await captureRoutes(page, login, 'error');
  });

  test(`routes: offline, ${login}`, async ({ page }) => {
    await startSession(page, login);
    await disconnectApi(page);
    await captureRoutes(page, login, 'offline');
  });
}
