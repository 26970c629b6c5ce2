import { CURRENT_USER_PATHS, EVENT_PATHS } from '@riwaq/core';
import { act, screen, within } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { SEED_MOSQUE_ID, SEED_POSITION } from '../../../dev/seed/seedIds';
import { buildOrganization } from '../../../dev/standIn/accountFixtures';
import { buildEvent, buildLastPage } from '../../../dev/standIn/communityFixtures';
import { TEST_START_TIME } from '../../../dev/standIn/fakeClock';
import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { createHomeMosqueApp } from '../../../dev/testing/app/createHomeMosqueApp';
import { createTestApp } from '../../../dev/testing/app/createTestApp';
import { pressText } from '../../../dev/testing/app/formActions';

const MAKKAH_LOCATION = { status: 'found', coordinates: { latitude: 21.42, longitude: 39.83 } };

async function openHome() {
  const app = createHomeMosqueApp();
  await app.openPath('/');
  await screen.findByText('Asr in');
  return app;
}

async function openHomeInMakkah() {
  const app = createHomeMosqueApp();
  app.services.location.setResult(MAKKAH_LOCATION);
  await app.openPath('/');
}

function publishAsrAdhan(server, time) {
  const enteredDays = [buildEnteredDay('2027-01-07', { asr: [time] })];
  server.addRoute('GET', CURRENT_USER_PATHS.follows, () => ({
    items: [buildOrganization({ timetable: buildTimetable({ enteredDays }) })],
    fetchedAt: TEST_START_TIME,
  }));
}

function pullToRefresh() {
  return act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
}

it('leads to the finder when there is no home mosque', async () => {
  await createTestApp().openPath('/');

  expect(await screen.findByRole('link', { name: 'Find my mosque' })).toBeOnTheScreen();
});

it('offers a followed mosque as the home mosque', async () => {
  await createTestApp({ followedIds: [SEED_MOSQUE_ID] }).openPath('/');

  await pressText('Set as home');

  expect(await screen.findByText('Masjid an-Noor is now your home mosque')).toBeOnTheScreen();
});

it('counts down to a calculated time before any mosque is followed', async () => {
  const app = createTestApp();
  app.services.location.setResult({ status: 'found', coordinates: SEED_POSITION });

  await app.openPath('/');

  expect(await screen.findByText('Asr in')).toBeOnTheScreen();
});

it('shows tomorrow’s times after the Isha iqamah', async () => {
  const app = createHomeMosqueApp();
  app.services.clock.setTime('2027-01-07T20:00Z');

  await app.openPath('/');

  expect(await screen.findByText('05:10')).toBeOnTheScreen();
});

it('counts down to the next adhan', async () => {
  await createHomeMosqueApp().openPath('/');

  expect(await screen.findByText('Asr in')).toBeOnTheScreen();
  expect(screen.getByText('0:43:00')).toBeOnTheScreen();
});

it('lightens the status bar over the sky', async () => {
  await createHomeMosqueApp().openPath('/');
  await screen.findByText('Asr in');

  expect(screen.UNSAFE_queryAllByProps({ statusBarStyle: 'light' })).not.toHaveLength(0);
});

it('counts down to the iqamah after resuming past the adhan', async () => {
  const app = createHomeMosqueApp();
  AppState.addEventListener.mockClear();
  await app.openPath('/');
  await screen.findByText('Asr in');

  app.services.clock.setTime('2027-01-07T14:00Z');
  await act(async () =>
    [...AppState.addEventListener.mock.calls].forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByText('Asr iqamah in')).toBeOnTheScreen();
  expect(screen.getByText('0:15:00')).toBeOnTheScreen();
});

it('draws from the cache on a cold start with no network and no access token', async () => {
  const app = createHomeMosqueApp();
  await app.openPath('/');
  await screen.findByText('Asr in');
  screen.unmount();

  app.services.connectivity.setConnected(false);
  await app.services.tokenStorage.writeTokens(null);
  await app.openPath('/');

  expect(await screen.findByText('Adhan 13:52 · Iqamah 14:15')).toBeOnTheScreen();
});

it('announces a coming iqamah change', async () => {
  const iqamahRules = [
    { prayer: 'isha', startDate: '2027-01-01', kind: 'fixed', time: '19:30' },
    { prayer: 'isha', startDate: '2027-01-09', kind: 'fixed', time: '19:45' },
  ];

  await createHomeMosqueApp({ enteredDays: [], iqamahRules }).openPath('/');

  expect(await screen.findByText('Isha iqamah changes to 19:45 on Saturday')).toBeOnTheScreen();
});

it('announces no iqamah change where the stored days end', async () => {
  const app = createHomeMosqueApp({
    enteredDays: [buildEnteredDay('2027-02-06', { isha: ['18:45', '20:00'] })],
    iqamahRules: [{ prayer: 'isha', startDate: '2027-01-01', kind: 'fixed', time: '19:30' }],
  });
  app.services.clock.setTime('2027-02-06T12:00Z');

  await app.openPath('/');
  await screen.findByText('Isha in');

  expect(screen.queryByText(/iqamah changes/)).toBeNull();
});

it('shows suhoor in Ramadan', async () => {
  const app = createHomeMosqueApp();
  app.services.clock.setTime('2027-02-10T12:00Z');

  await app.openPath('/');

  expect(await screen.findByText('Suhoor ends')).toBeOnTheScreen();
});

it('has no Portal tab for a user without a role', async () => {
  await createHomeMosqueApp().openPath('/');
  await screen.findByText('Asr in');

  expect(screen.queryByText('Portal')).toBeNull();
});

it('shows tomorrow at a followed mosque after its Isha', async () => {
  const app = createTestApp({ followedIds: [SEED_MOSQUE_ID] });
  app.services.clock.setTime('2027-01-07T20:00Z');

  await app.openPath('/');

  const card = within(await screen.findByLabelText('Masjid an-Noor'));
  expect(card.getByText(/Following · Tomorrow/)).toBeOnTheScreen();
});

it('says where the stored times end after 30 days offline', async () => {
  const app = await openHome();
  screen.unmount();

  app.services.connectivity.setConnected(false);
  app.services.clock.setTime('2027-02-07T10:00Z');
  await app.openPath('/');

  expect(await screen.findByText(/Saved mosque times end on 6 February/)).toBeOnTheScreen();
});

describe('away from the home mosque', () => {
  it('counts down to the local prayer', async () => {
    await openHomeInMakkah();

    expect(await screen.findByText('Maghrib in')).toBeOnTheScreen();
  });

  it('switches to the home mosque', async () => {
    await openHomeInMakkah();

    await pressText('Home times');

    expect(screen.getByText('Adhan 13:52 · Iqamah 14:15')).toBeOnTheScreen();
  });
});

describe('pulling to refresh', () => {
  it('loads a corrected time', async () => {
    publishAsrAdhan((await openHome()).server, '14:00');

    await pullToRefresh();

    expect(await screen.findByText('Adhan 14:00')).toBeOnTheScreen();
  });

  it('loads a new event', async () => {
    const { server } = await openHome();
    server.addRoute('GET', EVENT_PATHS.today, () => buildLastPage(buildEvent()));

    await pullToRefresh();

    expect(await screen.findByText('Tafsir circle')).toBeOnTheScreen();
  });

  it('reads the position', async () => {
    (await openHome()).services.location.setResult(MAKKAH_LOCATION);

    await pullToRefresh();

    expect(await screen.findByText('Current location')).toBeOnTheScreen();
  });
});

describe('left open', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('loads a corrected time within five minutes', async () => {
    publishAsrAdhan((await openHome()).server, '14:00');

    await act(async () => jest.advanceTimersByTime(5 * 60_000));

    expect(await screen.findByText('Adhan 14:00')).toBeOnTheScreen();
  });
});
