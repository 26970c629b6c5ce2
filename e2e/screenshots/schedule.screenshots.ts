import { getSeedSectionId, getSeedTerms } from '../../dev/seed/schoolList';
import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

test('editing the class timetable', async ({ page }) => {
  await signIn(
    page,
    'schoolAdmin',
    `${PORTAL_PATH}/schedule?sectionId=${getSeedSectionId('Hifz 2')}`,
  );
  await expect(getVisibleText(page, 'Substitute: Idris Bello').first()).toBeVisible();
  await captureScreen(page, 'schedule/section');

  await page.getByRole('button', { name: 'Tajwid' }).first().click();
  await page.getByLabel('Starts').fill('16:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getVisibleText(page, 'This section already has')).toBeVisible();
  await captureScreen(page, 'schedule/slot-overlap');
});

test('copying the class timetable', async ({ page }) => {
  await signIn(
    page,
    'schoolAdmin',
    `${PORTAL_PATH}/schedule?termId=${getSeedTerms('2027-01-07').next.id}`,
  );
  await expect(getVisibleText(page, 'No timetable yet')).toBeVisible();
  await captureScreen(page, 'schedule/empty');
  await page.getByRole('button', { name: 'Copy from last term' }).last().click();
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  await expect(getVisibleText(page, 'lessons copied')).toBeVisible();
  await expect(getVisibleText(page, 'Tajwid').first()).toBeVisible();
  await captureScreen(page, 'schedule/copied');
  await captureLoadingAndError(page, 'schedule/section', '**/api/**/schedule');
});

for (const [login, pageName] of [
  ['teacher', 'schedule'],
  ['parent', 'student-schedule'],
]) {
  test(`a ${login}’s class timetable`, async ({ page }) => {
    await signIn(page, login, `${PORTAL_PATH}/${pageName}`);
    await expect(getVisibleText(page, 'Tajwid').first()).toBeVisible();
    await captureScreen(page, `schedule/${login}`);
  });
}

test('arranging cover', async ({ page, server }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/cover`);
  await expect(getVisibleText(page, 'Away for Umrah')).toBeVisible();
  await captureScreen(page, 'schedule/cover');
  await captureSheet(page, 'Arrange cover', 'schedule/cover-sheet');
  await server.runSql('DELETE FROM delegations');
  await page.reload();
  await expect(getVisibleText(page, 'No cover arranged')).toBeVisible();
  await captureScreen(page, 'schedule/cover-empty');
});
