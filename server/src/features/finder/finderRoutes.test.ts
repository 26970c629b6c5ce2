import { calculateDestination, calculateDistanceKm, FINDER_RADII_KM } from '@riwaq/core';
import fc from 'fast-check';
import { insertRows } from '../../../../dev/seed/insertRows';
import { LONDON } from '../../../../dev/standIn/prayerFixtures';
import { createOrganization } from '../../../../dev/testing/server/builders';
import {
  createAtDistance,
  listAllResults,
  listNames,
  requestPage,
} from '../../../../dev/testing/server/finderBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const DEFAULT_SEARCH = { latitude: LONDON.latitude, longitude: LONDON.longitude, radiusKm: 5 };

beforeEach(deleteOrganizations);

async function deleteOrganizations() {
  await server.pool.query('DELETE FROM organizations');
}

describe('distance', () => {
  it('lists the organizations within radiusKm, nearest first', async () => {
    await createAtDistance(server, 4.99, { name: 'Far' });
    await createAtDistance(server, 0.6, { name: 'Near' });
    await createAtDistance(server, 5.01, { name: 'Outside' });

    expect(await listAllResults(server)).toMatchObject([
      { name: 'Near', distanceKm: expect.closeTo(0.6) },
      { name: 'Far', distanceKm: expect.closeTo(4.99) },
    ]);
  });

  it('pages through organizations at one position without repeating any', async () => {
    await Promise.all(Array.from({ length: 65 }, () => createAtDistance(server, 1)));

    const ids = (await listAllResults(server)).map(result => result.id);

    expect([ids.length, new Set(ids).size]).toEqual([65, 65]);
  });

  it('counts matches beyond the first page', async () => {
    await Promise.all(Array.from({ length: 31 }, () => createAtDistance(server, 1)));
    await createAtDistance(server, 6);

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
      expect(await listNames(server, search)).toEqual(expectedNames);
    });

    await fc.assert(property, { seed: 1448, numRuns: 12 });
  });
});

describe('filters', () => {
  it.each(['pending', 'unlisted'])('omits a %s organization', async status => {
    await createAtDistance(server, 1, { listing_status: status });

    expect(await listNames(server)).toEqual([]);
  });

  it('filters by type', async () => {
    await createAtDistance(server, 1);
    await createAtDistance(server, 2, { name: 'Noor Academy', type: 'school' });

    expect(await listNames(server, { type: 'school' })).toEqual(['Noor Academy']);
  });

  it('requires every requested facility', async () => {
    const partial = await createAtDistance(server, 1);
    const complete = await createAtDistance(server, 2, { name: 'Complete' });
    await insertRows(server.pool, 'facilities', [
      { organization_id: partial.id, kind: 'parking', sort_index: 0 },
      { organization_id: complete.id, kind: 'parking', sort_index: 0 },
      { organization_id: complete.id, kind: 'wudu', sort_index: 1 },
    ]);

    expect(await listNames(server, { facilities: 'wudu,parking' })).toEqual(['Complete']);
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
    ['الرحمه ٢', 'مسجد الرحمة 2'],
    ['عبدالله', 'مسجد عبد الله بن عباس'],
    ['мечеть', 'Соборная Мечеть'],
    ['มัสยิด', 'มัสยิดกลาง'],
  ])('matches "%s" with "%s"', async (query, name) => {
    await createAtDistance(server, 1, { name });
    await createAtDistance(server, 2, { name: 'Darul Ilm' });

    expect(await listNames(server, { query })).toEqual([name]);
  });

  it('matches the address', async () => {
    await createAtDistance(server, 1, { name: 'Darul Ilm', address: '51 Orchard Road' });

    expect(await listNames(server, { query: 'orchard' })).toEqual(['Darul Ilm']);
  });

  it.each(['ilm%', 'ilm\\', '(ilm)'])('ignores the punctuation in "%s"', async query => {
    await createAtDistance(server, 1, { name: 'Darul Ilm' });

    expect(await listNames(server, { query })).toEqual(['Darul Ilm']);
  });

  it('searches everywhere without radiusKm', async () => {
    await createAtDistance(server, 1);
    await createAtDistance(server, 17_000, { name: 'Harbour Mosque' });

    expect(await listNames(server, { query: 'harbour', radiusKm: undefined })).toEqual([
      'Harbour Mosque',
    ]);
  });
});

describe('parameters', () => {
  it('treats empty parameters as absent', async () => {
    await createAtDistance(server, 1);

    const names = await listNames(server, {
      radiusKm: '',
      query: '',
      type: '',
      facilities: '',
      sort: '',
    });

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
    expect((await requestPage(server, search)).status).toBe(400);
  });
});

describe('a listing that was already searched', () => {
  it('shows a new facility at once', async () => {
    const { id } = await createAtDistance(server, 1);
    await listAllResults(server);

    await insertRows(server.pool, 'facilities', [
      { organization_id: id, kind: 'wudu', sort_index: 0 },
    ]);

    expect(await listAllResults(server)).toMatchObject([{ facilities: ['wudu'] }]);
  });

  it('loses a deleted photo at once', async () => {
    const { id } = await createAtDistance(server, 1);
    await insertRows(server.pool, 'images', [
      { id, organization_id: id, full_data: '', thumbnail_data: '' },
    ]);
    await insertRows(server.pool, 'gallery_items', [
      { organization_id: id, image_id: id, sort_index: 0 },
    ]);
    await listAllResults(server);

    await server.pool.query('DELETE FROM images');

    expect(await listAllResults(server)).toMatchObject([{ imageId: null }]);
  });
});
