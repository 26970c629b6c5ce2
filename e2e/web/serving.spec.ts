import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { expect, signIn, test } from '../support/fixtures';

test('a script is precompressed and cached for good', async ({ request }) => {
  const [scriptPath] = (await (await request.get('/')).text()).match(/\/assets\/[^"]+\.js/);

  const response = await request.get(scriptPath);

  expect(response.headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'br',
    'content-length': expect.any(String),
  });
});

test('the page and the service worker are revalidated', async ({ request }) => {
  for (const path of ['/', '/serviceWorker.js']) {
    expect((await request.get(path)).headers()['cache-control']).toBe('no-cache');
  }
});

test('the logo is drawn before any script arrives', async ({ page }) => {
  await page.route('**/*.js', route => route.abort());

  await page.goto('/');

  await expect(page.locator('#splash')).toBeInViewport();
});

test('the content security policy refuses an inline script', async ({ page }) => {
  await page.goto('/sign-in');

  await expect(page.addScriptTag({ content: 'window.hasRun = true' })).rejects.toThrow(
    'Content Security Policy',
  );
});

test('neither the app nor the public page violates its own policy', async ({ page }) => {
  const messages = [];
  page.on('console', message => messages.push(message.text()));

  await signIn(page, 'member');
  await page.goto('/m/masjid-an-noor', { waitUntil: 'networkidle' });

  expect(messages.filter(message => message.includes('Content Security Policy'))).toEqual([]);
});

test('the content security policy admits the Maps script', async ({ page }) => {
  await page.route('https://maps.googleapis.com/**', route =>
    route.fulfill({ contentType: 'text/javascript', body: 'window.hasRun = true' }),
  );
  await page.goto('/sign-in');

  await page.addScriptTag({ url: 'https://maps.googleapis.com/maps/api/js' });

  expect(await page.evaluate(() => window.hasRun)).toBe(true);
});

for (const [buttonName, urlPattern] of [
  ['Play the latest videos', 'https://www.youtube-nocookie.com/**'],
  ['Play live audio', 'https://*.mixlr.com/**'],
]) {
  test(`the content security policy admits the player at ${urlPattern}`, async ({ page }) => {
    await page.route(urlPattern, route =>
      route.fulfill({ contentType: 'text/html', body: 'Player' }),
    );
    await page.goto(`/mosques/${SEED_MOSQUE_ID}?tab=media`);

    await page.getByRole('button', { name: buttonName }).click();

    await expect(page.frameLocator('iframe').getByText('Player')).toBeVisible();
  });
}
