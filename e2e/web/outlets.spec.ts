import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { expect, signIn, test } from '../support/fixtures';

const PUBLIC_PATH = '/m/masjid-an-noor';

/** The same server under another host name is another origin. */
async function openOtherWebsite(page, baseURL, markup) {
  const websiteUrl = `${baseURL.replace('localhost', '127.0.0.1')}/website`;
  await page.context().grantPermissions(['local-network-access']);
  await page.route(websiteUrl, route => route.fulfill({ contentType: 'text/html', body: markup }));
  await page.goto(websiteUrl);
}

test('a mosque named <script> stays text in every page', async ({ page, server }) => {
  const name = '<script>alert("a")</script></title>';
  await server.runSql('UPDATE organizations SET name = $1, about = $1 WHERE id = $2', [
    name,
    SEED_MOSQUE_ID,
  ]);

  for (const suffix of ['', '/embed', '/display']) {
    await page.goto(PUBLIC_PATH + suffix);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    await expect(page.locator('script:not([src])')).toHaveCount(0);
  }
});

test('an open public page moves on to the iqamah at the adhan', async ({ page, server }) => {
  await page.goto(PUBLIC_PATH);

  await server.setTime('2027-01-07T13:52Z');
  await page.clock.setSystemTime('2027-01-07T13:52Z');

  await expect(page.getByText('Asr iqamah in')).toBeVisible();
});

test('the copied embed code shows the times on another website', async ({
  page,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/screen-and-website`);
  await page.getByRole('button', { name: 'Copy code' }).click();
  await expect(page.getByText('Copied')).toBeVisible();

  await openOtherWebsite(page, baseURL, await page.evaluate(() => navigator.clipboard.readText()));

  await expect(page.frameLocator('iframe').getByRole('row', { name: 'Asr' })).toContainText(
    '13:52',
  );
});

test('no other page may be framed', async ({ request }) => {
  for (const path of ['/', '/sign-in', PUBLIC_PATH, `${PUBLIC_PATH}/display`]) {
    const headers = (await request.get(path)).headers();

    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  }
});
