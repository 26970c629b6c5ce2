import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const PORTAL_PATH = `/portal/${SEED_SCHOOL_ID}`;
const CLASH_MESSAGE = 'That time clashes with another of this teacher’s interviews.';

async function startProposal(page) {
  await signIn(page, 'teacher', `${PORTAL_PATH}/interviews`);
  await page.getByRole('button', { name: 'Propose a time' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Student' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Hifz 1 · Section B' })
    .first()
    .click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-16');
}

async function sendProposal(page, startTime) {
  await page.getByLabel('Time', { exact: true }).fill(startTime);
  await page.getByRole('button', { name: 'Send proposal' }).click();
}

test('booking a slot that has just been taken shows a clash', async ({
  page,
  secondPage: teacherPage,
}) => {
  await signIn(page, 'parent', `${PORTAL_PATH}/family-interviews`);
  await page
    .getByRole('group', { name: 'Idris Bello' })
    .getByRole('button', { name: '10:20' })
    .click();
  await startProposal(teacherPage);
  await sendProposal(teacherPage, '10:20');
  await expect(getVisibleText(teacherPage, 'Time proposed')).toBeVisible();

  await page.getByRole('button', { name: 'Book this time' }).click();

  await expect(getVisibleText(page, CLASH_MESSAGE)).toBeVisible();
});

test('with 10:40 to 10:50 booked, 10:45 is a clash and 10:50 is free', async ({ page }) => {
  await startProposal(page);

  await sendProposal(page, '10:45');
  await expect(getVisibleText(page, CLASH_MESSAGE)).toBeVisible();

  await sendProposal(page, '10:50');
  await expect(getVisibleText(page, 'Time proposed')).toBeVisible();
});
