import { getSeedSubjectId } from '../../dev/seed/schoolList';
import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { SEED_STUDENT_IDS } from '../../dev/seed/studentList';
import {
  getDailyRegisterLink,
  getStatusButton,
  saveSheet,
  TEACHER_SECTION_ID,
  TEACHER_SHEET_PATH,
} from '../support/attendanceSteps';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureSheet } from '../support/captureSheet';
import { captureWithText } from '../support/captureWithText';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;

async function capturePage(page, path, expectedText, name) {
  await page.goto(path);
  await captureWithText(page, `attendance/${name}`, expectedText);
}

test('taking a register', async ({ page, server }) => {
  await signIn(page, 'teacher');
  await getDailyRegisterLink(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'attendance/home');
  await getDailyRegisterLink(page).click();
  await getStatusButton(page, 'Aisha Mansour', 'Absent').click();
  await getStatusButton(page, 4, 'Late').click();
  await getStatusButton(page, 6, 'Excused').click();
  await captureScreen(page, 'attendance/sheet');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureSheet(page, 'Change date or subject', 'attendance/register-picker');

  await page.context().setOffline(true);
  await saveSheet(page);
  await expect(getVisibleText(page, '1 change will sync later')).toBeVisible();
  await captureScreen(page, 'attendance/sheet-offline');
  await server.runSql(
    `INSERT INTO attendance (organization_id, section_id, student_id, date, status)
     VALUES ($1, $2, $3, '2027-01-07', 'excused')`,
    [SEED_SCHOOL_ID, TEACHER_SECTION_ID, SEED_STUDENT_IDS.aisha],
  );
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'stays Excused')).toBeVisible();
  await captureScreen(page, 'attendance/sheet-conflict');
});

test('registers that cannot be taken', async ({ page }) => {
  await signIn(page, 'teacher');
  await capturePage(
    page,
    `${TEACHER_SHEET_PATH}?date=2026-12-22`,
    'Mid-term break',
    'sheet-holiday',
  );
  await capturePage(page, `${TEACHER_SHEET_PATH}?date=2027-01-09`, 'still to come', 'sheet-future');
  await capturePage(
    page,
    `${TEACHER_SHEET_PATH}?subjectId=${getSeedSubjectId('Hifz 2', 'Arabic')}`,
    'Not taken yet',
    'sheet-read-only',
  );
  await captureLoadingAndError(page, 'attendance/sheet', '**/api/**/attendance/*');
});

test('the teacher’s home and history', async ({ page }) => {
  await signIn(page, 'teacher');
  await capturePage(page, '/portal', 'Take the register', 'teacher-home');
  await capturePage(
    page,
    `${PORTAL_PATH}/attendance?view=month&date=2026-05-01`,
    'No registers this month',
    'month-empty',
  );
  await capturePage(
    page,
    `${PORTAL_PATH}/attendance?view=month&date=2026-12-01`,
    'registers taken',
    'month',
  );
  await page.getByRole('link', { name: 'Aisha Mansour' }).click();
  await expect(getVisibleText(page, 'Absences and late arrivals')).toBeVisible();
  await captureScreen(page, 'attendance/student');
});

test('the admin’s registers', async ({ page }) => {
  await signIn(page, 'schoolAdmin');
  await capturePage(page, `${PORTAL_PATH}/attendance`, 'present', 'day');
  await capturePage(
    page,
    `${PORTAL_PATH}/students/${SEED_STUDENT_IDS.aisha}?tab=progress`,
    'Late counts',
    'profile',
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  await capturePage(page, `${TEACHER_SHEET_PATH}?date=2027-01-05`, 'Aisha Mansour', 'sheet-dark');
});

test('a parent’s calendar', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, 'parent');
  await capturePage(
    page,
    `${PORTAL_PATH}/child-attendance`,
    'Absences and late arrivals',
    'child-dark',
  );
});
