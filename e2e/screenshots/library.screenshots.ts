import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const LIBRARY_PATH = `/portal/${SEED_SCHOOL_ID}/library`;

test('library lists', async ({ page }) => {
  await signIn(page, 'schoolAdmin', LIBRARY_PATH);
  await expect(getVisibleText(page, 'Forty Hadith')).toBeVisible();
  await captureScreen(page, 'library/catalogue');
  await page.getByRole('tab', { name: 'On loan' }).click();
  await captureScreen(page, 'library/loans');
  await page.getByRole('tab', { name: 'Overdue' }).click();
  await captureSheet(page, /days overdue/, 'library/loan-sheet');
  await captureScreen(page, 'library/overdue');
  await page.getByRole('tab', { name: 'Acquired' }).click();
  await captureScreen(page, 'library/acquisitions');
  await page.getByRole('link', { name: 'Categories and locations' }).click();
  await captureSheet(page, 'Reading corner', 'library/label-sheet');
  await captureScreen(page, 'library/labels');
});

test('a library’s first book', async ({ page, server }) => {
  await server.runSql('TRUNCATE library_categories, library_locations CASCADE');
  await signIn(page, 'schoolAdmin', LIBRARY_PATH);
  await expect(getVisibleText(page, 'The shelves are empty')).toBeVisible();
  await captureScreen(page, 'library/empty');
  await page.getByRole('button', { name: 'Add the first book' }).click();
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Forty Hadith');
  await page.getByRole('button', { name: 'Category: None' }).click();
  await page.getByRole('radio', { name: 'Add a category' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hadith');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Category: Hadith' })).toBeVisible();
  await captureScreen(page, 'library/book-sheet');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getVisibleText(page, '1 of 1 in')).toBeVisible();
  await captureLoadingAndError(page, 'library/catalogue', '**/api/organizations/*/library/items?*');
});

test('lending a book', async ({ page, context }) => {
  await signIn(page, 'schoolAdmin', LIBRARY_PATH);
  await page.getByPlaceholder('Search titles and authors').fill('nectar');
  await page.getByRole('link', { name: /The Sealed Nectar/ }).click();
  await expect(getVisibleText(page, 'Borrowers')).toBeVisible();
  await captureScreen(page, 'library/book');
  await captureSheet(page, 'Add copies', 'library/acquisition-sheet');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Lend a copy' }).click();
  await page.getByRole('button', { name: 'Student: Choose' }).click();
  await page.getByPlaceholder('Search', { exact: true }).fill('Zaynab');
  await page.getByRole('radio', { name: /Zaynab Mansour/ }).click();
  await captureScreen(page, 'library/lend-sheet');
  await page.getByRole('button', { name: 'Lend', exact: true }).click();
  await expect(getVisibleText(page, '1 loan is waiting')).toBeVisible();
  await captureScreen(page, 'library/book-offline');
});

test('a family’s loans', async ({ page }) => {
  await signIn(page, 'parent', `/portal/${SEED_SCHOOL_ID}/loans`);
  await expect(getVisibleText(page, 'Borrowed before')).toBeVisible();
  await captureScreen(page, 'library/family');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('radio', { name: 'Yusuf' }).click();
  await captureScreen(page, 'library/family-dark');
});
