import { CARPOOL_PATHS, EVENT_PATHS } from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildCarpoolListing,
  buildEvent,
  buildLastPage,
} from '../../../dev/standIn/communityFixtures';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

const EVENT = buildEvent();
const EVENT_PATH = `/events/${EVENT.id}`;

function createEventsApp(options = {}) {
  const app = createTestApp(options);
  app.server.addRoute('GET', EVENT_PATHS.today, () => buildLastPage(EVENT));
  app.server.addRoute('GET', EVENT_PATHS.bookmarks, () => []);
  app.server.addRoute('GET', EVENT_PATHS.detail, () => EVENT);
  app.server.addRoute('GET', CARPOOL_PATHS.listings, () => buildLastPage(buildCarpoolListing()));
  return app;
}

it('labels an event that is in progress', async () => {
  const app = createEventsApp();
  app.services.clock.setTime('2027-01-07T20:30Z');

  await app.openPath('/events');

  expect(await screen.findByText('Happening now')).toBeOnTheScreen();
});

it('widens an empty nearby search', async () => {
  const app = createEventsApp();
  app.server.addRoute('GET', EVENT_PATHS.nearby, ({ query }) =>
    query.radiusKm === 25 ? buildLastPage(buildEvent({ title: 'Eid fair' })) : buildLastPage(),
  );
  await app.openPath('/events');
  fireEvent.press(await screen.findByText('Nearby'));
  fireEvent.press(await screen.findByText('Use my location'));

  fireEvent.press(await screen.findByText('Search within 25 km'));

  expect(await screen.findByText('Eid fair')).toBeOnTheScreen();
});

it('opens a bookmarked event after a restart with no connection', async () => {
  const app = createEventsApp();
  app.server.addRoute('GET', EVENT_PATHS.bookmarks, () => [buildEvent({ isBookmarked: true })]);
  await app.openPath('/events');
  await waitFor(async () =>
    expect(await app.services.storage.getItem('query.listBookmarkedEvents')).toContain(EVENT.id),
  );
  screen.unmount();
  app.services.connectivity.setConnected(false);

  await app.openPath(EVENT_PATH);

  expect(await screen.findByText('Tea is served afterwards.')).toBeOnTheScreen();
});

it('lists a bookmark that was added offline', async () => {
  const app = createEventsApp();
  await app.openPath('/events');
  const bookmarkButton = await screen.findByLabelText('Bookmark Tafsir circle');
  act(() => app.services.connectivity.setConnected(false));

  fireEvent.press(bookmarkButton);
  fireEvent.press(screen.getByText('Bookmarks'));

  expect(await screen.findByLabelText('Remove bookmark from Tafsir circle')).toBeOnTheScreen();
});

it('counts an interest before the server has it', async () => {
  const app = createEventsApp();
  await app.openPath(EVENT_PATH);
  const interestButton = await screen.findByText('Interested');
  act(() => app.services.connectivity.setConnected(false));

  fireEvent.press(interestButton);

  expect(await screen.findByText('43 interested')).toBeOnTheScreen();
});

it('shares the event’s time and link', async () => {
  const app = createEventsApp();
  const shareText = jest.spyOn(app.services.sharing, 'shareText');
  await app.openPath(EVENT_PATH);

  fireEvent.press(await screen.findByLabelText('Share'));

  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith({
      text: 'Tafsir circle · Masjid an-Noor · Thursday 7 January · 20:00',
      url: `https://riwaq.test${EVENT_PATH}`,
    }),
  );
});

it('shows the event’s carpools', async () => {
  await createEventsApp().openPath(EVENT_PATH);

  expect(await screen.findByText('2 seats free')).toBeOnTheScreen();
});

it('asks a guest to sign in before marking interest', async () => {
  await createEventsApp({ isGuest: true }).openPath(EVENT_PATH);

  fireEvent.press(await screen.findByText('Interested'));

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

it('shows a guest the events of a mosque', async () => {
  const app = createEventsApp({ isGuest: true });
  app.server.addRoute('GET', EVENT_PATHS.upcoming, () => buildLastPage(EVENT));

  await app.openPath(`/mosques/${EVENT.organizationId}?tab=events`);

  expect(await screen.findByText('20:00 · Main hall · 42 interested')).toBeOnTheScreen();
});
