import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SEED_MOSQUE_ID, SEED_POSITION } from '../../../dev/seed/seedIds';
import { createHomeMosqueApp } from '../../../dev/testing/app/createHomeMosqueApp';
import { createTestApp } from '../../../dev/testing/app/createTestApp';
import { pressText } from '../../../dev/testing/app/formActions';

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
