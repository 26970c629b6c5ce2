import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { SEED_STUDENT_IDS } from '../../dev/seed/studentList';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

async function saveDownload(page, buttonName, fileName) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).first().click();
  await (await download).saveAs(`build/screenshots/reports/${fileName}`);
}

test('reports of the admin, with their PDFs', async ({ page }) => {
  await signIn(page, 'schoolAdmin', `${PORTAL_PATH}/reports`);
  for (const tabName of ['Report cards', 'Attendance', 'Exams', 'Arrears']) {
    const name = tabName.toLowerCase().replace(' ', '-');
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
    await captureScreen(page, `reports/${name}`);
    await saveDownload(page, 'Export PDF', `${name}.pdf`);
  }
});

test('states of the reports', async ({ page, server }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, 'teacher', `${PORTAL_PATH}/reports`);
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await captureScreen(page, 'reports/teacher-dark');
  await captureLoadingAndError(page, 'reports/preview', '**/api/organizations/*/reports/**');
  await server.runSql('UPDATE sections SET class_teacher_id = NULL');
  await page.reload();
  await expect(getVisibleText(page, 'Nothing to report')).toBeVisible();
  await captureScreen(page, 'reports/empty', { viewportNames: ['phone'] });
});

test('report card from a profile', async ({ page }) => {
  await signIn(
    page,
    'schoolAdmin',
    `${PORTAL_PATH}/students/${SEED_STUDENT_IDS.aisha}?tab=progress`,
  );
  await page.getByRole('button', { name: 'Report card' }).click();
  await expect(page.getByRole('button', { name: 'PDF for' }).first()).toBeVisible();
  await captureScreen(page, 'reports/card-sheet');
  await saveDownload(page, 'PDF for', 'student-card.pdf');
});
