import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { expectNoOverflow, expectNoSeriousViolation } from '../support/auditPage';
import { expect, signIn, test } from '../support/fixtures';

async function auditPaths(page, paths) {
  for (const path of paths) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
    await expect(page).not.toHaveTitle(/not found/);
    await expectNoSeriousViolation(page);
    await expectNoOverflow(page);
  }
}

test.describe.configure({ timeout: 240_000 });

test('the outlets pass axe and fit every width', async ({ page }) => {
  const suffixes = ['', '?language=ar', '/embed', '/display'];

  await auditPaths(
    page,
    suffixes.map(suffix => `/m/masjid-an-noor${suffix}`),
  );
});

test('a guest’s screens pass axe and fit every width', async ({ page }) => {
  await auditPaths(page, ['/sign-in', '/mosques', `/mosques/${SEED_MOSQUE_ID}`, '/tools']);
});

test('a member’s screens pass axe and fit every width', async ({ page }) => {
  await signIn(page, 'member');

  await auditPaths(page, ['/', '/prayer-times', '/events', '/messages', '/account']);
});

test('the portal passes axe at a desk and fits every width', async ({ page }) => {
  await page.setViewportSize({ width: 1360, height: 850 });
  await signIn(page, 'mosqueAdmin');
  const pageNames = ['profile', 'prayer-times', 'team', 'screen-and-website'];

  await auditPaths(page, [
    '/portal',
    ...pageNames.map(name => `/portal/${SEED_MOSQUE_ID}/${name}`),
  ]);
});
