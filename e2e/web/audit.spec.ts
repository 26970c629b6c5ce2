import { expectNoOverflow, expectNoSeriousViolation } from '../support/auditPage';
import { expect, test } from '../support/fixtures';

const OUTLET_SUFFIXES = ['', '?language=ar', '/embed', '/display'];
const VIEWPORT_WIDTHS = [1360, 820, 390];

test('the outlets pass axe and fit every width', async ({ page }) => {
  for (const suffix of OUTLET_SUFFIXES) {
    await page.goto(`/m/masjid-an-noor${suffix}`, { waitUntil: 'networkidle' });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page).not.toHaveTitle(/not found/);

    await expectNoSeriousViolation(page);
    for (const width of VIEWPORT_WIDTHS) {
      await page.setViewportSize({ width, height: 850 });
      await expectNoOverflow(page);
    }
  }
});
