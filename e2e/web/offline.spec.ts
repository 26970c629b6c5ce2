import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { createSeedId } from '../../dev/seed/seedIds';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/waitForServiceWorker';

const FIRST_MOSQUE_ID = createSeedId('Darul Ilm');
const SECOND_MOSQUE_ID = createSeedId('Masjid al-Wadud');

function getFollowButton(page) {
  return page.getByRole('button', { name: 'Follow', exact: true });
}

async function queueFollow(page) {
  await getFollowButton(page).click();
  await expect(page.getByText('Kept on this device.')).toBeVisible();
}

async function countNewFollows(server) {
  const rows = await server.runSql(
    'SELECT 1 FROM follows WHERE user_id = $1 AND organization_id = ANY($2)',
    [TEST_LOGINS.member.id, [FIRST_MOSQUE_ID, SECOND_MOSQUE_ID]],
  );
  return rows.length;
}

/** Another Maps key changes the entry chunk, and with it the name of every chunk that imports it. */
async function deployNextRelease(server) {
  const directory = test.info().outputPath('release');
  await promisify(exec)(`npx vite build --outDir "${directory}"`, {
    env: { ...process.env, GOOGLE_MAPS_WEB_KEY: 'next-release' },
  });
  await server.callControl('release', { directory });
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Chromium finds the app installable', async ({ page, context }) => {
    await page.goto('/sign-in');
    const session = await context.newCDPSession(page);

    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

    // Playwright's contexts are private windows, in which nothing can be installed.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });

  test('a screen that was never opened loads offline with cached times', async ({
    page,
    context,
  }) => {
    await signIn(page, 'member');
    await expect(getVisibleText(page, '13:52').first()).toBeVisible();
    await waitForServiceWorker(page);
    await context.setOffline(true);

    await page.goto('/prayer-times');

    await expect(getVisibleText(page, '13:52').first()).toBeVisible();
  });

  test('an open tab moves to a new release and keeps its queued write', async ({
    page,
    server,
  }) => {
    test.slow();
    await signIn(page, 'member', `/mosques/${FIRST_MOSQUE_ID}`);
    await waitForServiceWorker(page);
    await page.context().route('**/api/me/follows/*', route => route.fulfill({ status: 503 }));
    await queueFollow(page);
    await deployNextRelease(server);
    await page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
    await expect(page.getByText('A new version of Riwaq is ready.')).toBeVisible({
      timeout: 60_000,
    });
    // The HTTP cache would otherwise still hold the previous release's chunks.
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

    const reloadPromise = page.waitForEvent('load');
    await page.getByRole('link', { name: 'Whole month' }).click();
    await reloadPromise;
    await page.context().unrouteAll();

    await expect(getVisibleText(page, 'January 2027').first()).toBeVisible();
    await expect.poll(() => countNewFollows(server)).toBe(1);
  });
});

test('two tabs send each queued write once', async ({ page, context, server }) => {
  await signIn(page, 'member', `/mosques/${FIRST_MOSQUE_ID}`);
  const secondTab = await context.newPage();
  await secondTab.goto(`/mosques/${SECOND_MOSQUE_ID}`);
  await Promise.all([getFollowButton(page).waitFor(), getFollowButton(secondTab).waitFor()]);
  await context.setOffline(true);
  await queueFollow(page);
  await queueFollow(secondTab);
  const writtenIds = [];
  context.on('response', response => {
    if (response.request().method() === 'PUT' && response.url().includes('/follows/')) {
      writtenIds.push(response.url().split('/').at(-1));
    }
  });

  await context.setOffline(false);

  await expect.poll(() => countNewFollows(server)).toBe(2);
  await secondTab.goto('/unsent-changes');
  await expect(secondTab.getByText('Everything is saved')).toBeVisible();
  expect(writtenIds).toEqual([FIRST_MOSQUE_ID, SECOND_MOSQUE_ID]);
});

test('two tabs that refresh their session together stay signed in', async ({ page, context }) => {
  await signIn(page, 'member');
  const tabs = [page, await context.newPage()];

  for (const path of ['/unsent-changes', '/account']) {
    await Promise.all(tabs.map(tab => tab.goto(path, { waitUntil: 'networkidle' })));
  }

  for (const tab of tabs) {
    await expect(getVisibleText(tab, 'member@riwaq.test')).toBeVisible();
  }
});
