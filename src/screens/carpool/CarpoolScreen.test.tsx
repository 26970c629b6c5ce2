import { CARPOOL_PATHS, carpoolListingSchema, EVENT_PATHS } from '@riwaq/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildUser } from '../../../dev/standIn/accountFixtures';
import {
  buildCarpoolListing,
  buildCarpoolOffer,
  buildEvent,
  buildLastPage,
} from '../../../dev/standIn/communityFixtures';
import { addInboxRoutes, buildInboxMessage } from '../../../dev/standIn/messageFixtures';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';
import { pressText } from '../../../dev/testing/app/formActions';

const USER_ID = buildUser().id;

async function openListing(overrides = {}) {
  const app = createTestApp();
  const listing = buildCarpoolListing(overrides);
  app.server.addRoute('GET', CARPOOL_PATHS.listing, () => listing);
  app.server.addRoute('PUT', CARPOOL_PATHS.offerStatus, () => undefined);
  await app.openPath(`/carpool/${listing.id}`);
  return app;
}

it('prefills a new listing from the event in the filter', async () => {
  const { server, openPath } = createTestApp();
  const event = buildEvent();
  server.addRoute('GET', EVENT_PATHS.detail, () => event);
  server.addRoute('GET', CARPOOL_PATHS.listings, () => buildLastPage());
  server.addRoute(
    'PUT',
    CARPOOL_PATHS.listing,
    ({ body }) => void carpoolListingSchema.parse(body),
  );
  await openPath(`/carpool?eventId=${event.id}`);
  await screen.findByText('Tafsir circle');

  fireEvent.press(screen.getByLabelText('Offer or ask for a lift'));
  fireEvent.changeText(await screen.findByLabelText('Leaving from'), 'Bow');
  fireEvent.press(screen.getByText('Post listing'));

  await screen.findByText('Listing posted');
  expect(server.listRequests('PUT', CARPOOL_PATHS.listing)).toMatchObject([
    { body: { eventId: event.id, departureDate: '2027-01-07', departureTime: '19:30' } },
  ]);
});

it('leads to the finder when the user has no destination', async () => {
  const { server, openPath } = createTestApp();
  server.addRoute('GET', CARPOOL_PATHS.listings, () => buildLastPage());

  await openPath('/carpool');

  expect(await screen.findByText('Find mosques')).toBeOnTheScreen();
});

it('updates the list when a message arrives', async () => {
  const { server, services, openPath } = createTestApp();
  const listing = buildCarpoolListing({ ownerId: USER_ID });
  server.addRoute('GET', CARPOOL_PATHS.listings, () => buildLastPage(listing));
  const messages = [];
  addInboxRoutes(server, messages);
  await openPath('/carpool');
  await screen.findByText('Stratford');

  listing.pendingOfferCount = 1;
  messages.push(buildInboxMessage());
  await act(async () =>
    services.pushGateway.firePush({
      title: 'New reply',
      body: 'Room for me?',
      data: { messageId: messages[0].id, linkPath: `/carpool/${listing.id}` },
      wasOpened: false,
    }),
  );

  expect(await screen.findByText('1 reply to answer')).toBeOnTheScreen();
});

it('calls tomorrow’s departure today’s after midnight', async () => {
  AppState.addEventListener.mockClear();
  const { services } = await openListing({ departsAt: '2027-01-08T06:00:00.000Z' });
  await screen.findByText('Tomorrow, 06:00');

  services.clock.setTime('2027-01-08T00:00Z');
  await act(async () =>
    [...AppState.addEventListener.mock.calls].forEach(([, listener]) => listener('inactive')),
  );

  expect(screen.getByText('Today, 06:00')).toBeOnTheScreen();
});

it('keeps the note of a refused reply', async () => {
  const { server } = await openListing();
  server.addRoute('PUT', CARPOOL_PATHS.offer, () => {
    throw new StandInError(409, 'CARPOOL_FULL');
  });
  fireEvent.press(await screen.findByText('Ask for a seat'));
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'By the bus stop');

  fireEvent.press(screen.getByText('Send reply'));

  await screen.findByText('Every seat on this listing is already agreed.');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('By the bus stop');
});

it('shows an offline acceptance as waiting and not as accepted', async () => {
  const { services } = await openListing({ ownerId: USER_ID, offers: [buildCarpoolOffer()] });
  const acceptButton = await screen.findByText('Accept');
  act(() => services.connectivity.setConnected(false));

  fireEvent.press(acceptButton);

  await screen.findByText(/Nothing is agreed until/);
  expect(screen.getByText('Awaiting answer')).toBeOnTheScreen();
});

it('gives the reason why a listing saved offline was refused', async () => {
  const { server, services } = await openListing({ ownerId: USER_ID });
  server.addRoute('PUT', CARPOOL_PATHS.listing, () => {
    const issues = [{ path: 'departureTime', messageKey: 'carpoolDepartureInPast' }];
    throw new StandInError(400, 'VALIDATION_FAILED', { issues });
  });
  await pressText('Edit');
  act(() => services.connectivity.setConnected(false));
  await pressText('Save');
  await screen.findByText(/Kept on this device/);
  act(() => services.connectivity.setConnected(true));

  await pressText('View');

  expect(await screen.findByText('That time has already passed.')).toBeOnTheScreen();
});

it('withdraws a reply after a confirmation', async () => {
  const { server } = await openListing({ offers: [buildCarpoolOffer({ authorId: USER_ID })] });
  fireEvent.press(await screen.findByText('Withdraw'));

  fireEvent.press(await screen.findByText('Withdraw reply'));

  await screen.findByText('Reply withdrawn');
  expect(server.listRequests('PUT', CARPOOL_PATHS.offerStatus)).toMatchObject([
    { body: { status: 'withdrawn' } },
  ]);
});

it('offers no reply to a departed listing', async () => {
  await openListing({ departsAt: '2027-01-07T12:00:00.000Z' });

  await screen.findByText('This lift has already left.');
  expect(screen.queryByText('Ask for a seat')).toBeNull();
});
