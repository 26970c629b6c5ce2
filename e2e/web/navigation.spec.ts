import { expect, test } from '../support/fixtures';

async function openTasbih(page) {
  await page.goto('/tools');
  await page.getByRole('link', { name: 'Tasbih' }).first().click();
  await expect(page).toHaveURL('/tasbih');
}

test('a screen keeps its URL and title through a reload', async ({ page }) => {
  await openTasbih(page);

  await page.reload();

  await expect(page).toHaveTitle('Tasbih · Riwaq');
});

test('Back returns to the previous screen', async ({ page }) => {
  await openTasbih(page);

  await page.goBack();

  await expect(page).toHaveTitle('Tools · Riwaq');
});

test('a link opens in a new tab', async ({ page, context }) => {
  await page.goto('/tools');
  const tabPromise = context.waitForEvent('page');

  await page
    .getByRole('link', { name: 'Tasbih' })
    .first()
    .click({ modifiers: ['ControlOrMeta'] });

  await expect(await tabPromise).toHaveTitle('Tasbih · Riwaq');
  await expect(page).toHaveURL('/tools');
});

test('an unknown URL gets a designed page', async ({ page }) => {
  await page.goto('/no/such/page');

  await expect(page.getByRole('heading', { name: 'There’s nothing here' })).toBeVisible();
});

test('a hidden list does not mount every row', async ({ page }) => {
  await page.goto('/quran');

  await page.getByText('Al-Fatihah').first().click();

  await expect(page.getByRole('group', { name: 'Ayah 1' })).toBeVisible();
  await expect(page.getByText('Al-Baqarah').first()).toBeAttached();
  await expect(page.getByText('Al-Falaq')).toHaveCount(0);
});
