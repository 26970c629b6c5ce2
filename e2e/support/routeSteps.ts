import { expect, signIn } from './fixtures';
import { ROUTE_SAMPLES, type Login } from './routeSamples';

/** Reads nothing from the server, so every route that follows loads its own data. */
const START_PATH = '/privacy';

/** `isPrimary` is false where another login already shows the same screen. */
export function listRouteVisits(login: Login) {
  return Object.entries(ROUTE_SAMPLES)
    .filter(([, { logins }]) => logins.includes(login))
    .map(([name, { path, logins, variesByLogin = false }]) => ({
      name,
      path,
      isPrimary: variesByLogin || logins[0] === login,
    }));
}

export function listPrimaryVisits(login: Login) {
  return listRouteVisits(login).filter(visit => visit.isPrimary);
}

export function waitForHeading(page) {
  return expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
}

export async function startSession(page, login: Login) {
  await (login === 'guest' ? page.goto(START_PATH) : signIn(page, login, START_PATH));
  await waitForHeading(page);
}

export async function switchToArabic(page) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'ar' }));
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await waitForHeading(page);
}

/** Navigates without a reload. An unknown history entry makes the app replace its whole stack. */
export function openPath(page, path: string) {
  return page.evaluate(url => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise(requestAnimationFrame);
  }, path);
}

/** Returns a function that waits until the screen is drawn and none of its requests is pending. */
export function createScreenWaiter(page) {
  const pendingRequests = new Set();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  async function isScreenIdle() {
    const wasNetworkIdle = pendingRequests.size === 0;
    const isDrawn = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      const main = document.querySelector('main');
      return main.innerText !== '' && !main.querySelector('[aria-busy=true]');
    });
    return wasNetworkIdle && isDrawn && pendingRequests.size === 0;
  }
  return () => expect.poll(isScreenIdle, { message: page.url(), intervals: [20] }).toBe(true);
}
