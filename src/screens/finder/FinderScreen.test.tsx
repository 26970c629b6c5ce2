import { CITY_PATHS, FINDER_PATHS } from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { SEED_MOSQUE_ID, SEED_POSITION } from '../../../dev/seed/seedIds';
import { buildUser } from '../../../dev/standIn/accountFixtures';
import { addFinderRoute, buildFinderResult } from '../../../dev/standIn/finderFixtures';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';
import { pressUniqueControl } from '../../../dev/testing/app/formActions';

const CALCULATED_MAGHRIB = {
  prayer: 'maghrib',
  kind: 'adhan',
  time: '16:12',
  instant: '2027-01-07T16:12:00.000Z',
  isCalculated: true,
};

const LEEDS = {
  id: 1,
  name: 'Leeds',
  countryName: 'United Kingdom',
  latitude: 53.8,
  longitude: -1.55,
  timeZone: 'Europe/London',
};

function createFinderApp(fixtures = { isGuest: true }) {
  const app = createTestApp(fixtures);
  const listResults = jest.fn(() => [buildFinderResult()]);
  addFinderRoute(app.server, listResults);
  app.services.location.setResult({ status: 'found', coordinates: SEED_POSITION });
  return { ...app, listResults };
}

function waitForSearch(app, expectedSearch) {
  return waitFor(() =>
    expect(app.listResults).toHaveBeenLastCalledWith(expect.objectContaining(expectedSearch)),
  );
}

describe('results', () => {
  it('shows the distance and next iqamah', async () => {
    await createFinderApp().openPath('/mosques');

    expect(await screen.findByText('Asr iqamah 14:15')).toBeOnTheScreen();
    expect(screen.getByText('0.6 km · Women’s area · Parking')).toBeOnTheScreen();
  });

  it('labels a calculated prayer', async () => {
    const app = createFinderApp();
    app.listResults.mockReturnValue([buildFinderResult({ upcomingPrayer: CALCULATED_MAGHRIB })]);

    await app.openPath('/mosques');

    expect(await screen.findByText('Maghrib 16:12')).toBeOnTheScreen();
    expect(screen.getByText('Calculated')).toBeOnTheScreen();
  });

  it('marks the home mosque', async () => {
    await createFinderApp({ user: buildUser({ homeMosqueId: SEED_MOSQUE_ID }) }).openPath(
      '/mosques',
    );

    const row = await screen.findByRole('link', { name: /Masjid an-Noor/ });

    await waitFor(() => expect(row).toHaveTextContent(/Home$/));
  });

  it('shows the count of all pages', async () => {
    const app = createFinderApp();
    app.server.addRoute('GET', FINDER_PATHS.search, ({ query }) =>
      query.cursor
        ? new Promise(() => undefined)
        : { items: [buildFinderResult()], nextCursor: 'next' },
    );
    app.server.addRoute('GET', FINDER_PATHS.count, () => ({ count: 1200 }));

    await app.openPath('/mosques');

    expect(await screen.findByText('1,200 within 5 km')).toBeOnTheScreen();
  });

  it('replaces a prayer that has started', async () => {
    const app = createFinderApp();
    app.services.clock.setTime('2027-01-07T14:15:00Z');
    app.listResults
      .mockReturnValueOnce([buildFinderResult()])
      .mockReturnValue([buildFinderResult({ upcomingPrayer: CALCULATED_MAGHRIB })]);

    await app.openPath('/mosques');

    expect(await screen.findByText('Maghrib 16:12')).toBeOnTheScreen();
  });

  it('omits a prayer that has started while offline', async () => {
    const app = createFinderApp();
    app.services.clock.setTime('2027-01-07T14:15:00Z');
    await app.openPath('/mosques');
    await screen.findByText('Asr iqamah 14:15');

    await act(async () => app.services.connectivity.setConnected(false));

    expect(screen.queryByText('Asr iqamah 14:15')).toBeNull();
  });

  it('opens directions in the maps app', async () => {
    await createFinderApp().openPath('/mosques');

    await pressUniqueControl('button', 'Directions to Masjid an-Noor');

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=51.5238,-0.0548'),
    );
  });

  it('retries a failed search', async () => {
    const app = createFinderApp();
    app.listResults.mockImplementationOnce(() => {
      throw new StandInError(500, 'INTERNAL_ERROR');
    });
    await app.openPath('/mosques');

    await pressUniqueControl('button', 'Try again');

    expect(await screen.findByText('1 within 5 km')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('uses the chosen radius', async () => {
    const app = createFinderApp();
    await app.openPath('/mosques');

    await pressUniqueControl('radio', '25 km');

    await waitForSearch(app, { radiusKm: 25 });
  });

  it('uses the chosen filters', async () => {
    const app = createFinderApp();
    await app.openPath('/mosques');

    await pressUniqueControl('button', 'Filters');
    await pressUniqueControl('radio', 'Schools');
    await pressUniqueControl('checkbox', 'Parking');
    await pressUniqueControl('checkbox', 'Step-free');

    await waitForSearch(app, { type: 'school', facilities: ['parking', 'step_free'] });
  });

  it('uses the chosen sort order', async () => {
    const app = createFinderApp();
    await app.openPath('/mosques');

    await pressUniqueControl('button', 'Sort by: Nearest');
    await pressUniqueControl('radio', /Next iqamah/);

    await waitForSearch(app, { sort: 'iqamah' });
  });

  it('offers to search everywhere when nothing is in range', async () => {
    const app = createFinderApp();
    app.listResults.mockReturnValue([]);
    await app.openPath('/mosques');

    fireEvent.changeText(await screen.findByLabelText('Search mosques and schools'), 'harbour');
    await pressUniqueControl('button', 'Search everywhere');

    await waitForSearch(app, { query: 'harbour', radiusKm: undefined });
  });
});

describe('location', () => {
  it('is explained before it is requested', async () => {
    const app = createTestApp({ isGuest: true });
    const requestPosition = jest.spyOn(app.services.location, 'requestPosition');

    await app.openPath('/mosques');

    expect(await screen.findByText('Find mosques near you')).toBeOnTheScreen();
    expect(requestPosition).not.toHaveBeenCalled();
  });

  it.each(['denied', 'unavailable'])('comes from a city when it is %s', async status => {
    const app = createFinderApp();
    app.services.location.setResult({ status });
    app.server.addRoute('GET', CITY_PATHS.search, () => [LEEDS]);
    await app.openPath('/mosques');
    await pressUniqueControl('button', 'Use my location');
    await screen.findByText(/Choose a city instead/);

    await pressUniqueControl('button', 'Choose a city');
    fireEvent.changeText(screen.getByLabelText('Search for a city'), 'leeds');
    await pressUniqueControl('button', /Leeds/);

    await waitForSearch(app, { latitude: 53.8, longitude: -1.55 });
  });

  it('stays the device’s when another city is searched', async () => {
    const app = createFinderApp();
    app.server.addRoute('GET', CITY_PATHS.search, () => [LEEDS]);
    await app.openPath('/mosques');

    await pressUniqueControl('button', 'Change location');
    fireEvent.changeText(screen.getByLabelText('Search for a city'), 'leeds');
    await pressUniqueControl('button', /Leeds/);

    await waitForSearch(app, { latitude: 53.8 });
    expect(await app.services.storage.getItem('state.location')).toContain('"cityName":null');
  });
});

describe('map', () => {
  function FakeStreetMap({ markers, onError }) {
    return <Text onPress={onError}>Street map with {markers[0]?.label}</Text>;
  }

  it('passes time pins to the street map', async () => {
    const app = createFinderApp();
    app.services.StreetMap = FakeStreetMap;

    await app.openPath('/mosques');

    expect(await screen.findByText('Street map with 14:15')).toBeOnTheScreen();
  });

  it('shows the plot when the street map fails', async () => {
    const app = createFinderApp();
    app.services.StreetMap = FakeStreetMap;
    await app.openPath('/mosques');

    fireEvent.press(await screen.findByText('Street map with 14:15'));

    expect(screen.getByText('Street map unavailable')).toBeOnTheScreen();
  });

  it('opens the mosque on the second press of its pin', async () => {
    await createFinderApp().openPath('/mosques');

    await pressUniqueControl('button', 'Masjid an-Noor · 14:15');
    await pressUniqueControl('button', 'Masjid an-Noor · 14:15');

    expect(await screen.findByText('Today’s times')).toBeOnTheScreen();
  });
});
