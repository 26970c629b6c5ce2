import { calculateDestination, calculateDistanceKm, FINDER_RADII_KM } from '@riwaq/core';
import fc from 'fast-check';
import { insertRows } from '../../../../dev/seed/insertRows';
import { buildEnteredDay, LONDON } from '../../../../dev/standIn/prayerFixtures';
import { createOrganization, createPrayerDays } from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const DEFAULT_SEARCH = { latitude: LONDON.latitude, longitude: LONDON.longitude, radiusKm: 5 };

beforeEach(deleteOrganizations);

async function deleteOrganizations() {
  await server.pool.query('DELETE FROM organizations');
}

function createAtDistance(distanceKm, columns = {}) {
  return createOrganization(server, {
    ...calculateDestination(LONDON, 90, distanceKm),
    ...columns,
  });
}

function buildAsrRules(time) {
  return [{ prayer: 'asr', startDate: '2027-01-01', kind: 'fixed', time }];
}

function requestPage(search = {}) {
  return server.guest.get('/organizations', { ...DEFAULT_SEARCH, ...search });
}

async function listAllResults(search = {}) {
  const results = [];
  let cursor = '';
  do {
    const { body } = await requestPage({ ...search, cursor }).expect(200);
    results.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return results;
}

async function listNames(search = {}) {
  return (await listAllResults(search)).map(result => result.name);
}

async function getUpcomingPrayer() {
  return (await listAllResults())[0].upcomingPrayer;
}

describe('distance', () => {
  it('lists the organizations within radiusKm, nearest first', async () => {
    await createAtDistance(4.99, { name: 'Far' });
    await createAtDistance(0.6, { name: 'Near' });
    await createAtDistance(5.01, { name: 'Outside' });

    expect(await listAllResults()).toMatchObject([
      { name: 'Near', distanceKm: expect.closeTo(0.6) },
      { name: 'Far', distanceKm: expect.closeTo(4.99) },
    ]);
  });

  it('pages through organizations at one position without repeating any', async () => {
    await Promise.all(Array.from({ length: 65 }, () => createAtDistance(1)));

    const ids = (await listAllResults()).map(result => result.id);

    expect([ids.length, new Set(ids).size]).toEqual([65, 65]);
  });

  it('counts matches beyond the first page', async () => {
    await Promise.all(Array.from({ length: 31 }, () => createAtDistance(1)));
    await createAtDistance(6);

    const { body } = await server.guest.get('/organization-count', DEFAULT_SEARCH);

    expect(body).toEqual({ count: 31 });
  });

  const createRange = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map(value => value / 1000);

  it.each([
    ['anywhere', createRange(-89, 89), createRange(-180, 180)],
    ['at the antimeridian', createRange(-70, 70), fc.constantFrom(-180, -179.98, 179.98, 180)],
    ['at the poles', fc.constantFrom(-89.99, 89.9, 89.999), createRange(-180, 180)],
  ])('equals a brute-force search %s', async (_region, latitude, longitude) => {
    const searches = fc.record({
      latitude,
      longitude,
      radiusKm: fc.constantFrom(...FINDER_RADII_KM),
    });
    const offsets = fc.uniqueArray(
      fc.record({
        bearing: createRange(0, 360),
        radiusPercentage: fc.integer({ min: 0, max: 140 }),
      }),
      { selector: offset => offset.radiusPercentage, maxLength: 60, size: 'max' },
    );

    const property = fc.asyncProperty(searches, offsets, async (search, mosqueOffsets) => {
      await deleteOrganizations();
      const mosques = mosqueOffsets.map(({ bearing, radiusPercentage }, index) => ({
        name: `Mosque ${index}`,
        ...calculateDestination(
          search,
          bearing,
          (search.radiusKm * (radiusPercentage + 0.01)) / 100,
        ),
      }));
      await Promise.all(mosques.map(mosque => createOrganization(server, mosque)));

      const expectedNames = mosques
        .filter(mosque => calculateDistanceKm(search, mosque) <= search.radiusKm)
        .sort(
          (first, second) =>
            calculateDistanceKm(search, first) - calculateDistanceKm(search, second),
        )
        .map(mosque => mosque.name);
      expect(await listNames(search)).toEqual(expectedNames);
    });

    await fc.assert(property, { seed: 1448, numRuns: 12 });
  });
});

describe('filters', () => {
  it.each(['pending', 'unlisted'])('omits a %s organization', async status => {
    await createAtDistance(1, { listing_status: status });

    expect(await listNames()).toEqual([]);
  });

  it('filters by type', async () => {
    await createAtDistance(1);
    await createAtDistance(2, { name: 'Noor Academy', type: 'school' });

    expect(await listNames({ type: 'school' })).toEqual(['Noor Academy']);
  });

  it('requires every requested facility', async () => {
    const partial = await createAtDistance(1);
    const complete = await createAtDistance(2, { name: 'Complete' });
    await insertRows(server.pool, 'facilities', [
      { organization_id: partial.id, kind: 'parking', sort_index: 0 },
      { organization_id: complete.id, kind: 'parking', sort_index: 0 },
      { organization_id: complete.id, kind: 'wudu', sort_index: 1 },
    ]);

    expect(await listNames({ facilities: 'wudu,parking' })).toEqual(['Complete']);
  });
});

describe('text search', () => {
  it.each([
    ['mosquee', 'Grande Mosquée'],
    ['MOSQUÉE', 'Grande Mosquee'],
    ['yildiz', 'Yıldız Camii'],
    ['istanbul', 'İSTANBUL CAMİİ'],
    ['noor masjid', 'Masjid an-Noor'],
    ['jamia', 'Jami’a Masjid'],
    ['الايمان', 'مَسْجِد الإِيمَان'],
    ['мечеть', 'Соборная Мечеть'],
    ['มัสยิด', 'มัสยิดกลาง'],
  ])('matches "%s" with "%s"', async (query, name) => {
    await createAtDistance(1, { name });
    await createAtDistance(2, { name: 'Darul Ilm' });

    expect(await listNames({ query })).toEqual([name]);
  });

  it('matches the address', async () => {
    await createAtDistance(1, { name: 'Darul Ilm', address: '51 Orchard Road' });

    expect(await listNames({ query: 'orchard' })).toEqual(['Darul Ilm']);
  });

  it.each(['ilm%', 'ilm\\', '(ilm)'])('ignores the punctuation in "%s"', async query => {
    await createAtDistance(1, { name: 'Darul Ilm' });

    expect(await listNames({ query })).toEqual(['Darul Ilm']);
  });

  it('searches everywhere without radiusKm', async () => {
    await createAtDistance(1);
    await createAtDistance(17_000, { name: 'Harbour Mosque' });

    expect(await listNames({ query: 'harbour', radiusKm: undefined })).toEqual(['Harbour Mosque']);
  });
});

describe('parameters', () => {
  it('treats empty parameters as absent', async () => {
    await createAtDistance(1);

    const names = await listNames({ radiusKm: '', query: '', type: '', facilities: '', sort: '' });

    expect(names).toEqual(['Masjid an-Noor']);
  });

  it.each([
    { latitude: 91 },
    { longitude: '' },
    { radiusKm: 0 },
    { radiusKm: 51 },
    { facilities: 'sauna' },
    { cursor: 'invalid' },
    { sort: 'iqamah', radiusKm: '' },
  ])('refuses %o', async search => {
    expect((await requestPage(search)).status).toBe(400);
  });
});

describe('upcoming prayer', () => {
  it('is the next entered iqamah', async () => {
    const { id } = await createAtDistance(1);
    await createPrayerDays(server, id, [
      buildEnteredDay('2027-01-07', { asr: ['13:52', '14:15'] }),
    ]);

    expect(await getUpcomingPrayer()).toEqual({
      prayer: 'asr',
      kind: 'iqamah',
      time: '14:15',
      instant: '2027-01-07T14:15:00.000Z',
      isCalculated: false,
    });
  });

  it('is a calculated adhan when the mosque has entered nothing', async () => {
    await createAtDistance(1, { is_claimed: false });

    expect(await getUpcomingPrayer()).toMatchObject({
      prayer: 'asr',
      kind: 'adhan',
      isCalculated: true,
    });
  });

  it('is not Friday’s Jumu’ah on Thursday afternoon', async () => {
    await createAtDistance(1, {
      jumuah_schedules: [{ startDate: '2027-01-01', endDate: null, times: ['13:15'] }],
    });

    expect((await getUpcomingPrayer()).prayer).toBe('asr');
  });

  it('is null for a school', async () => {
    await createAtDistance(1, { type: 'school' });

    expect(await getUpcomingPrayer()).toBeNull();
  });

  it('advances once the cached prayer has started', async () => {
    await createAtDistance(1, { iqamah_rules: buildAsrRules('14:15') });
    await getUpcomingPrayer();

    server.clock.setTime('2027-01-07T14:15:00Z');

    expect((await getUpcomingPrayer()).prayer).toBe('maghrib');
  });

  it('reflects an edit made after it was cached', async () => {
    await createAtDistance(1, { iqamah_rules: buildAsrRules('14:15') });
    await getUpcomingPrayer();

    await server.pool.query('UPDATE organizations SET iqamah_rules = $1', [
      JSON.stringify(buildAsrRules('14:45')),
    ]);

    expect((await getUpcomingPrayer()).time).toBe('14:45');
  });
});

describe('sort by iqamah', () => {
  it('puts the soonest iqamah first even when 35 mosques are nearer', async () => {
    await Promise.all(
      Array.from({ length: 35 }, () =>
        createAtDistance(1, { iqamah_rules: buildAsrRules('14:30') }),
      ),
    );
    await createAtDistance(4, { name: 'Soonest', iqamah_rules: buildAsrRules('14:00') });

    const { body } = await requestPage({ sort: 'iqamah' });

    expect(body.items[0].name).toBe('Soonest');
  });

  it('keeps the order across pages', async () => {
    const times = Array.from({ length: 40 }, (_, index) => `14:${index + 10}`);
    await Promise.all(
      times.map((time, index) =>
        createAtDistance(4.5 - index / 10, { name: time, iqamah_rules: buildAsrRules(time) }),
      ),
    );

    expect(await listNames({ sort: 'iqamah' })).toEqual(times);
  });

  it('lists organizations without an iqamah last, nearest first', async () => {
    await createAtDistance(2, { name: 'School', type: 'school' });
    await createAtDistance(1, { name: 'Calculated', is_claimed: false });
    await createAtDistance(3, { name: 'Iqamah', iqamah_rules: buildAsrRules('14:30') });

    expect(await listNames({ sort: 'iqamah' })).toEqual(['Iqamah', 'Calculated', 'School']);
  });
});
