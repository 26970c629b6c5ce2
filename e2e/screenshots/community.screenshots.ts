import { createSeedListingId } from '../../dev/seed/seedCarpool';
import { createSeedEventId } from '../../dev/seed/seedEvents';
import { SEED_MOSQUE_ID } from '../../dev/seed/seedIds';
import { captureLoadingAndError } from '../support/captureScreen';
import { captureWithText } from '../support/captureWithText';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('events', async ({ page, context }) => {
  await page.goto(`/events/${createSeedEventId('Elders’ coffee morning')}`);
  await captureWithText(page, 'community/event-cancelled-guest', 'has been cancelled');

  await signIn(page, 'member', '/events');
  await captureWithText(page, 'community/events-today', 'Food bank');
  await page
    .getByRole('link', { name: /Tafsir circle/ })
    .first()
    .click();
  await captureWithText(page, 'community/event-detail', 'Organiser');
  await clickButton(page, 'Interested');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureWithText(page, 'community/event-detail-dark', '43 interested');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByRole('button', { name: 'Offer or ask for a lift' }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'community/event-carpools', 'Bow Road');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await captureWithText(page, 'community/events-nearby', 'Arabic for beginners');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await captureWithText(page, 'community/events-bookmarks-offline', 'You’re offline');
  await clickButton(page, 'Remove bookmark from Community dinner');
  await clickButton(page, 'Remove bookmark from Preparing for Ramadan');
  await captureWithText(page, 'community/events-bookmarks-empty', 'No bookmarks yet');
  await context.setOffline(false);
  await captureLoadingAndError(page, 'community/events', '**/api/me/events/today*');
});

test('managing events', async ({ page, server }) => {
  await signIn(page, 'mosqueAdmin', `/portal/${SEED_MOSQUE_ID}/events`);
  await captureWithText(page, 'community/manage-events', 'Community dinner');
  await page
    .getByRole('button', { name: /Youth five-a-side/ })
    .first()
    .click();
  await captureWithText(page, 'community/manage-event-menu', 'Cancel this date only');
  await clickButton(page, 'Cancel this and later dates');
  await captureWithText(page, 'community/manage-event-cancel', 'Keep it');
  await clickButton(page, 'Keep it');
  await clickButton(page, 'Edit event');
  await captureWithText(page, 'community/manage-event-edit', 'Apply changes to');
  await clickButton(page, 'Back');
  await page.getByRole('link', { name: 'New event' }).click();
  await clickButton(page, 'Publish event');
  await captureWithText(page, 'community/manage-event-new-invalid', 'This is required');

  await server.runSql('DELETE FROM events');
  await page.goto(`/portal/${SEED_MOSQUE_ID}/events`);
  await captureWithText(page, 'community/manage-events-empty', 'Nothing planned yet');
});

test('carpool', async ({ page, context, server }) => {
  await signIn(page, 'member', '/carpool');
  await captureWithText(page, 'community/carpool', 'Stratford station');
  await clickButton(page, 'Event');
  await page.getByRole('radio', { name: /Community dinner/ }).click();
  await captureWithText(page, 'community/carpool-filtered', 'Canary Wharf');
  await clickButton(page, 'Offer or ask for a lift');
  await captureWithText(page, 'community/carpool-new', 'Leaving from');

  await page.goto(`/carpool/${createSeedListingId('Leyton High Road')}`);
  await captureWithText(page, 'community/carpool-owner', 'Maryam Hassan');
  await clickButton(page, 'Accept Maryam Hassan');
  await captureWithText(page, 'community/carpool-owner-full', 'Declined');
  await page.goto(`/carpool/${createSeedListingId('Stratford station')}`);
  await captureWithText(page, 'community/carpool-accepted', 'Contact Omar');
  await page.goto(`/carpool/${createSeedListingId('Hackney Central')}`);
  await clickButton(page, 'Ask for a seat');
  await captureWithText(page, 'community/carpool-reply', 'Seats you need');
  await context.setOffline(true);
  await clickButton(page, 'Send reply');
  await captureWithText(page, 'community/carpool-reply-offline', 'Nothing is agreed');
  await context.setOffline(false);
  await expect(getVisibleText(page, 'Awaiting answer')).toBeVisible();

  await server.runSql('DELETE FROM carpool_listings');
  await page.goto('/carpool');
  await captureWithText(page, 'community/carpool-empty', 'No lifts here yet');
  await captureLoadingAndError(page, 'community/carpool', '**/api/carpool/listings*');
});

test('ideas and safety', async ({ page }) => {
  await signIn(page, 'member', '/ideas');
  await page.getByRole('checkbox', { name: /volunteer rota/ }).click();
  await captureWithText(page, 'community/ideas', '36');
  await clickButton(page, 'Share an idea');
  await captureWithText(page, 'community/ideas-new', 'Post idea');
  await page.getByRole('textbox', { name: /What would make/ }).fill('A Ramadan countdown on Home');
  await clickButton(page, 'Post idea');
  await captureWithText(page, 'community/ideas-own', 'You · Just now');
  await page.getByRole('tab', { name: 'Open' }).click();
  await page
    .getByRole('button', { name: /Report or block/ })
    .first()
    .click();
  await captureWithText(page, 'community/safety-menu', 'Report this post');
  await clickButton(page, /Report this post/);
  await captureWithText(page, 'community/safety-report', 'Send report');
  await clickButton(page, 'Close');
  await clickButton(page, /^Block /);
  await clickButton(page, 'Block');
  await expect(getVisibleText(page, 'is blocked')).toBeVisible();
  await captureLoadingAndError(page, 'community/ideas', '**/api/ideas*');

  await page.goto('/account/blocked');
  await captureWithText(page, 'community/safety-blocked', 'Unblock');
  await clickButton(page, /^Unblock/);
  await captureWithText(page, 'community/safety-blocked-empty', 'You haven’t blocked anyone');
});

test('moderation', async ({ page }) => {
  await signIn(page, 'operator', '/ideas');
  await page.getByRole('tab', { name: 'Planned' }).click();
  await captureWithText(page, 'community/ideas-planned-operator', 'home screen widget');

  await page.goto('/operator?view=report');
  await captureWithText(page, 'community/safety-queue', '2 reports');
  await clickButton(page, 'Remove post');
  await clickButton(page, 'Remove');
  await captureWithText(page, 'community/safety-queue-empty', 'Nothing to review');
});

test('in Arabic', async ({ page }) => {
  await signIn(page, 'member');
  await page.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'ar' }));

  for (const [name, path, expectedText] of [
    ['events', '/events', 'Food bank'],
    ['event-detail', `/events/${createSeedEventId('Youth five-a-side')}`, 'Meadow Park'],
    ['carpool-accepted', `/carpool/${createSeedListingId('Stratford station')}`, '900100'],
    ['ideas', '/ideas', 'Janazah'],
  ]) {
    await page.goto(path);
    await captureWithText(page, `community/arabic-${name}`, expectedText);
  }
});
