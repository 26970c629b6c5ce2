import { CARPOOL_PATHS, EVENT_PATHS } from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildCarpoolListing,
  buildEvent,
  buildLastPage,
} from '../../../dev/standIn/communityFixtures';
import { createTestApp } from '../../../dev/testing/app/createTestApp';
import { fillField, pressControl, pressText } from '../../../dev/testing/app/formActions';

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

it('does not feature a cancelled event above the list', async () => {
  const app = createEventsApp();
  app.server.addRoute('GET', EVENT_PATHS.today, () =>
    buildLastPage(buildEvent({ isCancelled: true })),
  );

  await app.openPath('/events');

  await screen.findByText('Cancelled');
  expect(screen.getAllByText('Tafsir circle')).toHaveLength(1);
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

describe('a guest’s interest', () => {
  async function markInterestAsGuest() {
    const app = createEventsApp({ isGuest: true });
    app.server.addRoute('PUT', EVENT_PATHS.mark, () => undefined);
    app.server.addRoute('DELETE', EVENT_PATHS.mark, () => undefined);
    await app.openPath(EVENT_PATH);
    await pressText('Interested');
    return app;
  }

  it('is sent after signing in', async () => {
    const { server } = await markInterestAsGuest();

    await fillField('Email', 'member@riwaq.test');
    await fillField('Password', 'a long password');
    await pressControl('Sign in');

    await waitFor(() => expect(server.listRequests('PUT', EVENT_PATHS.mark)).toHaveLength(1));
  });

  it('keeps an interest that the account already has', async () => {
    const { server } = await markInterestAsGuest();
    server.addRoute('GET', EVENT_PATHS.detail, () => buildEvent({ isInterested: true }));

    await fillField('Email', 'member@riwaq.test');
    await fillField('Password', 'a long password');
    await pressControl('Sign in');

    await screen.findByText('2 seats free');
    expect(server.listRequests('DELETE', EVENT_PATHS.mark)).toEqual([]);
  });
});

it('shows a guest the events of a mosque', async () => {
  const app = createEventsApp({ isGuest: true });
  app.server.addRoute('GET', EVENT_PATHS.upcoming, () => buildLastPage(EVENT));

  await app.openPath(`/mosques/${EVENT.organizationId}?tab=events`);

  expect(await screen.findByText('20:00 · Main hall · 42 interested')).toBeOnTheScreen();
});
