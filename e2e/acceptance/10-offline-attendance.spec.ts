import {
  getDailyRegisterLink,
  getStatusButton,
  saveSheet,
  TEACHER_SECTION_ID,
  TEACHER_SHEET_PATH,
} from '../support/attendanceSteps';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

test.use({ serviceWorkers: 'allow' });

/** Signs the teacher in, and restarts the app offline before any register has been opened. */
async function startOffline(page) {
  await signIn(page, 'teacher');
  await expect(getDailyRegisterLink(page)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
}

async function countStoredStatuses(server) {
  const rows = await server.runSql(
    `SELECT status, count(*) FROM attendance WHERE section_id = $1 AND date = '2027-01-07' GROUP BY status`,
    [TEACHER_SECTION_ID],
  );
  return Object.fromEntries(rows.map(row => [row.status, row.count]));
}

test('a register taken offline in five taps syncs after a restart and reconnection', async ({
  page,
  server,
}) => {
  await startOffline(page);

  await getDailyRegisterLink(page).click();
  await getStatusButton(page, 1, 'Absent').click();
  await getStatusButton(page, 2, 'Late').click();
  await getStatusButton(page, 3, 'Excused').click();
  await saveSheet(page);
  await expect(getVisibleText(page, '1 change will sync later')).toBeVisible();
  await page.reload();
  await expect(getStatusButton(page, 1, 'Absent')).toBeChecked();
  expect(await countStoredStatuses(server)).toEqual({});
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
  expect(await countStoredStatuses(server)).toEqual({
    present: 15,
    absent: 1,
    late: 1,
    excused: 1,
  });
});

test('the server wins a conflicting row, saves the others, and the teacher is told', async ({
  page,
  secondPage: adminPage,
  server,
}) => {
  await signIn(page, 'teacher', TEACHER_SHEET_PATH);
  await saveSheet(page);
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await getStatusButton(page, 'Aisha Mansour', 'Absent').click();
  await getStatusButton(page, 4, 'Late').click();
  await saveSheet(page);
  await signIn(adminPage, 'schoolAdmin', TEACHER_SHEET_PATH);
  await expect(adminPage.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
  await getStatusButton(adminPage, 'Aisha Mansour', 'Excused').click();
  await saveSheet(adminPage);
  await expect(getVisibleText(adminPage, 'Attendance saved')).toBeVisible();
  await page.context().setOffline(false);

  await expect(
    getVisibleText(page, 'Aisha Mansour stays Excused. You had marked Absent.'),
  ).toBeVisible();
  await expect(getStatusButton(page, 'Aisha Mansour', 'Excused')).toBeChecked();
  expect(await countStoredStatuses(server)).toEqual({ present: 16, late: 1, excused: 1 });
});
