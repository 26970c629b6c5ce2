import { createSeedId, SEED_MOSQUE_ID, SEED_SCHOOL_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { captureWithText } from '../support/captureWithText';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const MOSQUE_PATH = `/portal/${SEED_MOSQUE_ID}`;
const SCHOOL_PATH = `/portal/${SEED_SCHOOL_ID}`;

async function captureAfterPress(page, role, controlName, name) {
  await page.getByRole(role, { name: controlName }).first().click();
  await captureScreen(page, `portal/${name}`);
}

async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).first().click();
  await (await fileChooser).setFiles(files);
}

async function downloadSeedPhoto(page) {
  const response = await page.request.get(`/api/images/${createSeedId('Before Fajr')}/full`);
  return { name: 'courtyard.jpg', mimeType: 'image/jpeg', buffer: await response.body() };
}

test('mosque overview', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', '/portal');
  await captureWithText(page, 'portal/overview', 'Set up your mosque');
  await captureLoadingAndError(page, 'portal/overview', '**/api/organizations/*/overview');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await captureWithText(page, 'portal/overview-dark', 'Set up your mosque');
});

test('profile, facilities and media links', async ({ page, context }) => {
  await signIn(page, 'mosqueAdmin', `${MOSQUE_PATH}/profile`);
  await captureWithText(page, 'portal/profile', 'Website');
  await captureAfterPress(page, 'checkbox', 'Preview', 'profile-preview');
  await page.getByRole('button', { name: 'Change time zone' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'portal/profile-position');

  await page.goto(`${MOSQUE_PATH}/media-links`);
  await captureWithText(page, 'portal/media-links', 'Mixlr link');
  await page.getByRole('textbox', { name: 'YouTube' }).fill('youtube.com/@masjidannoor');
  await captureAfterPress(page, 'button', 'Save', 'media-links-invalid');

  await page.goto(`${MOSQUE_PATH}/facilities`);
  await captureWithText(page, 'portal/facilities', 'Parking');
  await captureAfterPress(page, 'button', 'Add your own', 'facilities-custom');
  await page.getByRole('textbox', { name: 'Name' }).fill('Bike racks');
  await page.keyboard.press('Enter');
  await context.setOffline(true);
  await captureAfterPress(page, 'button', 'Save', 'facilities-offline');
});

test('staff and gallery', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', `${MOSQUE_PATH}/staff`);
  const photo = await downloadSeedPhoto(page);
  await chooseFiles(page, 'Add photo', [photo]);
  await expect(getVisibleText(page, 'Change photo')).toBeVisible();
  await captureScreen(page, 'portal/staff');
  await captureAfterPress(page, 'button', 'Edit Shaykh', 'staff-edit');

  await page.goto(`${MOSQUE_PATH}/gallery`);
  await captureWithText(page, 'portal/gallery', 'Before Fajr');
  await chooseFiles(page, 'Choose photos', [
    { ...photo, name: 'minutes.jpg', buffer: Buffer.from('not an image') },
    photo,
  ]);
  await expect(getVisibleText(page, '6 of 60 photos')).toBeVisible();
  await page.route('**/gallery/*', () => undefined);
  await chooseFiles(page, 'Choose photos', [{ ...photo, name: 'entrance.jpg' }]);
  await captureScreen(page, 'portal/gallery-uploading');
  await captureAfterPress(page, 'button', 'Edit Before Fajr', 'gallery-caption');
});

test('team', async ({ page }) => {
  await signIn(page, 'mosqueAdmin', `${MOSQUE_PATH}/team`);
  await captureWithText(page, 'portal/team', 'waiting to join');
  await captureAfterPress(page, 'tab', 'Invitations', 'team-invitations');
  await captureAfterPress(page, 'button', 'Share SABR7', 'team-code');
  await captureLoadingAndError(page, 'portal/team', '**/api/organizations/*/team/**');
});

test('school team and empty pages', async ({ page, server }) => {
  await server.runSql('DELETE FROM staff_members; DELETE FROM invitations');
  await signIn(page, 'schoolAdmin', `${SCHOOL_PATH}/team`);
  await captureWithText(page, 'portal/school-team', 'Remove');
  await captureAfterPress(page, 'tab', 'Invitations', 'team-empty');
  await captureAfterPress(page, 'button', 'Invite someone', 'team-invite');
  await page.goto(`${SCHOOL_PATH}/staff`);
  await captureWithText(page, 'portal/staff-empty', 'Introduce your people');
  await page.goto(`${SCHOOL_PATH}/gallery`);
  await captureWithText(page, 'portal/gallery-empty', 'No photos yet');
});
