import { createOrganization } from '../../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../../dev/testing/server/testServer';
import { importMosques } from './importService';

const server = setUpTestServer();
const MOSQUE_TAGS = { amenity: 'place_of_worship', religion: 'muslim' };

beforeEach(async () => {
  await server.pool.query('DELETE FROM organizations');
});

function buildNode(tags = {}, overrides = {}) {
  return {
    type: 'node',
    id: 1,
    lat: 6.8682,
    lon: 101.2501,
    tags: { ...MOSQUE_TAGS, ...tags },
    ...overrides,
  };
}

function importText(fileText) {
  return importMosques(server.pool, fileText, server.clock.getNow());
}

function importElements(...elements) {
  return importText(JSON.stringify({ elements }));
}

function importFeature(overrides) {
  const feature = {
    properties: MOSQUE_TAGS,
    geometry: { type: 'Point', coordinates: [101.25, 6.86] },
    ...overrides,
  };
  return importText(JSON.stringify({ type: 'FeatureCollection', features: [feature] }));
}

async function listResults(query = '') {
  return (await server.guest.get('/organizations', { latitude: 0, longitude: 0, query })).body
    .items;
}

async function getImportedMosque() {
  const [{ id }] = await listResults();
  return (await server.guest.get(`/organizations/${id}`)).body;
}

describe('listing', () => {
  it('is unclaimed and carries the tagged details', async () => {
    await importElements(
      buildNode({
        name: 'Masjid Raya',
        'addr:housenumber': '12',
        'addr:street': 'Yarang Road',
        'contact:phone': '+66 1;+66 2',
        website: 'https://example.org',
        wheelchair: 'yes',
      }),
    );

    expect(await getImportedMosque()).toMatchObject({
      name: 'Masjid Raya',
      slug: 'masjid-raya-node-1',
      isClaimed: false,
      openStreetMapId: 'node/1',
      address: '12 Yarang Road, Pattani',
      phone: '+66 1',
      website: 'https://example.org',
      facilities: [{ kind: 'step_free' }],
    });
  });

  it.each([
    [{}, 'Mosque near Pattani'],
    [{ name: ' ', 'addr:street': 'Yarang Road' }, 'Mosque on Yarang Road'],
    [{ 'name:ms': 'Masjid Jamek' }, 'Masjid Jamek'],
  ])('labels an unnamed mosque with tags %o as "%s"', async (tags, expectedName) => {
    await importElements(buildNode(tags));

    expect((await getImportedMosque()).name).toBe(expectedName);
  });

  it('is found by its name in another language', async () => {
    await importElements(buildNode({ name: 'มัสยิดกลาง', 'name:en': 'Central Mosque' }));

    expect(await listResults('central')).toMatchObject([{ name: 'มัสยิดกลาง' }]);
  });

  it('omits a website that is not an HTTP URL', async () => {
    await importElements(buildNode({ website: 'ask at the door' }));

    expect((await getImportedMosque()).website).toBe('');
  });

  it.each([
    [13.75, 100.5, 'Asia/Bangkok', 'MuslimWorldLeague', 'standard'],
    [5.7525, 101.0444, 'Asia/Bangkok', 'MuslimWorldLeague', 'standard'],
    [3.14, 101.69, 'Asia/Kuala_Lumpur', 'Malaysia', 'standard'],
    [21.42, 39.83, 'Asia/Riyadh', 'UmmAlQura', 'standard'],
    [31.55, 74.34, 'Asia/Karachi', 'Karachi', 'hanafi'],
  ])('at %d, %d uses %s and %s', async (lat, lon, timeZone, method, asrSchool) => {
    await importElements(buildNode({}, { lat, lon }));

    expect((await getImportedMosque()).timetable).toMatchObject({
      timeZone,
      calculation: { method, asrSchool },
    });
  });
});

describe('formats', () => {
  it('skips elements that are not mosques', async () => {
    const summary = await importElements(
      buildNode(),
      buildNode({ religion: 'buddhist' }, { id: 2 }),
      buildNode({ amenity: 'library', building: 'mosque' }, { id: 3 }),
      { type: 'area', id: 4, tags: { boundary: 'administrative' } },
    );

    expect(summary.addedCount).toBe(1);
  });

  it.each([
    { center: { lat: 7, lon: 101 } },
    { bounds: { minlat: 6, minlon: 100, maxlat: 8, maxlon: 102 } },
    { nodes: [2, 3] },
  ])('positions a way with %o', async geometry => {
    await importElements(
      { type: 'way', id: 1, tags: MOSQUE_TAGS, ...geometry },
      { type: 'node', id: 2, lat: 6, lon: 100 },
      { type: 'node', id: 3, lat: 8, lon: 102 },
    );

    expect(await getImportedMosque()).toMatchObject({ latitude: 7, longitude: 101 });
  });

  it('positions a GeoJSON polygon at its centre', async () => {
    const ring = [
      [100, 6],
      [102, 6],
      [102, 8],
      [100, 6],
    ];

    await importFeature({ geometry: { type: 'Polygon', coordinates: [ring] } });

    expect(await getImportedMosque()).toMatchObject({ latitude: 7, longitude: 101 });
  });

  it.each([
    { id: 'way/7' },
    { id: 'w7' },
    { properties: { ...MOSQUE_TAGS, '@id': 'way/7' } },
    { properties: { tags: MOSQUE_TAGS, osm_type: 'ways_poly', osm_id: 7 } },
  ])('reads the id of the GeoJSON feature %j', async feature => {
    await importFeature(feature);

    expect((await getImportedMosque()).openStreetMapId).toBe('way/7');
  });
});

describe('second run', () => {
  it('changes nothing for the same file', async () => {
    await importElements(buildNode());

    expect(await importElements(buildNode())).toEqual({
      mosqueCount: 1,
      addedCount: 0,
      updatedCount: 0,
    });
  });

  it('adds nothing for a feature without an id', async () => {
    await importFeature({});

    expect((await importFeature({})).addedCount).toBe(0);
  });

  it('updates an unclaimed listing', async () => {
    await importElements(buildNode());

    await importElements(buildNode({ name: 'New name' }));

    expect((await getImportedMosque()).name).toBe('New name');
  });

  it('keeps a claimed mosque as it is', async () => {
    await importElements(buildNode({ name: 'Claimed name' }));
    await server.pool.query('UPDATE organizations SET is_claimed = true');

    await importElements(buildNode({ name: 'New name' }));

    expect((await getImportedMosque()).name).toBe('Claimed name');
  });
});

it('does not duplicate a mosque that an admin registered', async () => {
  await createOrganization(server, { latitude: 6.8683, longitude: 101.2502 });

  expect((await importElements(buildNode())).addedCount).toBe(0);
});

describe('invalid file', () => {
  const serializeAfterValidNode = element => JSON.stringify({ elements: [buildNode(), element] });

  it.each([
    ['not valid JSON', '<osm>'],
    ['expected Overpass JSON', '[]'],
    ['no element is tagged as a mosque', '{"elements": []}'],
    [
      'incomplete result',
      JSON.stringify({ elements: [buildNode()], remark: 'runtime error: timed out' }),
    ],
    ['elements.1.lat', serializeAfterValidNode(buildNode({}, { id: 2, lat: 'north' }))],
    ['node/2 is out of range', serializeAfterValidNode(buildNode({}, { id: 2, lat: 101 }))],
    ['way/2 has no position', serializeAfterValidNode({ type: 'way', id: 2, tags: MOSQUE_TAGS })],
  ])('fails with "%s" and imports nothing', async (expectedMessage, fileText) => {
    await expect(importText(fileText)).rejects.toThrow(expectedMessage);

    expect(await listResults()).toEqual([]);
  });
});
