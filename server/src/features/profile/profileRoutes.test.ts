import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { buildEnteredDay } from '../../../../dev/standIn/prayerFixtures';
import {
  createMember,
  createOrganization,
  createPrayerDays,
} from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

const PROFILE = {
  name: 'Masjid as-Salam',
  address: '1 Dock Road',
  phone: '+44 20 7946 0000',
  website: '',
  about: '## Welcome',
  position: { latitude: 53.35, longitude: -6.26 },
  timeZone: 'Europe/Dublin',
};

async function createMosque() {
  const { id } = await createOrganization(server);
  return {
    id,
    admin: await createMember(server, id, 'mosque_admin'),
    path: `/organizations/${id}`,
  };
}

async function getDetail({ path }) {
  return (await server.guest.get(path)).body;
}

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

async function uploadFile({ admin, path }, subpath, data?) {
  return admin
    .post(`${path}/${subpath}`)
    .attach('file', data ?? (await createImage().toBuffer()), 'photo.jpg');
}

async function addGalleryItem(mosque, data?) {
  const id = randomUUID();
  const { body } = await uploadFile(mosque, `gallery/${id}`, data);
  return { id, errorCode: body.error?.code };
}

async function addStaffMember({ admin, path }, name, id = randomUUID()) {
  await admin.put(`${path}/staff/${id}`, { name, title: 'Imam', biography: '' });
  return id;
}

async function listStoredImages({ id }) {
  const { rows } = await server.pool.query(
    'SELECT full_data FROM images WHERE organization_id = $1',
    [id],
  );
  return Promise.all(rows.map(row => sharp(row.full_data).metadata()));
}

it.each([
  ['get', 'overview'],
  ['put', 'profile'],
  ['put', 'media-links'],
  ['put', 'facilities'],
  ['put', 'staff/1'],
  ['delete', 'staff/1'],
  ['post', 'staff/1/photo'],
  ['delete', 'staff/1/photo'],
  ['put', 'staff-order'],
  ['post', 'gallery/1'],
  ['put', 'gallery/1'],
  ['delete', 'gallery/1'],
  ['put', 'gallery-order'],
])('forbids %s %s for the admin of another mosque', async (method, subpath) => {
  const { path } = await createMosque();
  const { admin } = await createMosque();

  expect((await admin[method](`${path}/${subpath}`)).status).toBe(403);
});

describe('the overview', () => {
  it.each([
    [['2027-01-06', '2027-01-07', '2027-01-08', '2027-03-01'], '2027-01-08'],
    [['2027-01-08'], null],
  ])('reports entered days %j as reaching %s', async (dates, expectedDate) => {
    const { id, admin, path } = await createMosque();
    await createPrayerDays(
      server,
      id,
      dates.map(date => buildEnteredDay(date, { fajr: ['06:00'] })),
    );

    expect((await admin.get(`${path}/overview`)).body.lastEnteredDate).toBe(expectedDate);
  });
});

describe('the profile', () => {
  it('moves the timetable with the position and time zone', async () => {
    const mosque = await createMosque();

    await mosque.admin.put(`${mosque.path}/profile`, PROFILE);

    expect((await getDetail(mosque)).timetable).toMatchObject({
      latitude: 53.35,
      timeZone: 'Europe/Dublin',
    });
  });

  it('adds https to a bare website', async () => {
    const mosque = await createMosque();

    await mosque.admin.put(`${mosque.path}/profile`, { ...PROFILE, website: 'example.org' });

    expect((await getDetail(mosque)).website).toBe('https://example.org');
  });

  it.each([
    ['website', 'javascript:void(0)'],
    ['website', 'our website'],
    ['phone', 'ask at the desk'],
    ['timeZone', 'Europe/Atlantis'],
  ])('refuses the %s "%s"', async (field, value) => {
    const { admin, path } = await createMosque();

    const { body } = await admin.put(`${path}/profile`, { ...PROFILE, [field]: value });

    expect(body.error.details.issues).toMatchObject([{ path: field }]);
  });

  it('stores the identifier in a pasted media link', async () => {
    const mosque = await createMosque();

    await mosque.admin.put(`${mosque.path}/media-links`, {
      youtubeChannelId: '',
      mixlrUsername: 'https://an-noor.mixlr.com/',
    });

    expect(await getDetail(mosque)).toMatchObject({
      youtubeChannelId: null,
      mixlrUsername: 'an-noor',
    });
  });

  it('replaces the facilities', async () => {
    const mosque = await createMosque();
    const putFacility = kind =>
      mosque.admin.put(`${mosque.path}/facilities`, {
        facilities: [{ id: randomUUID(), kind, name: '' }],
      });
    await putFacility('parking');

    await putFacility('wudu');

    expect((await getDetail(mosque)).facilities).toMatchObject([{ kind: 'wudu' }]);
  });
});

describe('staff', () => {
  it('are reordered, with omitted members last', async () => {
    const mosque = await createMosque();
    await addStaffMember(mosque, 'Adam');
    const bilalId = await addStaffMember(mosque, 'Bilal');
    const dawudId = await addStaffMember(mosque, 'Dawud');

    await mosque.admin.put(`${mosque.path}/staff-order`, { itemIds: [dawudId, bilalId] });

    expect((await getDetail(mosque)).staff.map(({ name }) => name)).toEqual([
      'Dawud',
      'Bilal',
      'Adam',
    ]);
  });

  it('cannot be overwritten through another mosque', async () => {
    const mosque = await createMosque();
    const id = await addStaffMember(mosque, 'Adam');

    await addStaffMember(await createMosque(), 'Bilal', id);

    expect((await getDetail(mosque)).staff).toMatchObject([{ name: 'Adam' }]);
  });

  it('keep only their newest photo', async () => {
    const mosque = await createMosque();
    const id = await addStaffMember(mosque, 'Adam');
    await uploadFile(mosque, `staff/${id}/photo`);

    await uploadFile(mosque, `staff/${id}/photo`, await createImage(30, 30).toBuffer());

    expect(await listStoredImages(mosque)).toMatchObject([{ width: 30 }]);
  });

  it.each(['', '/photo'])('leave no image after DELETE staff/:id%s', async suffix => {
    const mosque = await createMosque();
    const id = await addStaffMember(mosque, 'Adam');
    await uploadFile(mosque, `staff/${id}/photo`);

    await mosque.admin.delete(`${mosque.path}/staff/${id}${suffix}`);

    expect(await listStoredImages(mosque)).toEqual([]);
  });
});

describe('a gallery photo', () => {
  it('is resized to 1600 pixels', async () => {
    const mosque = await createMosque();

    await addGalleryItem(mosque, await createImage(3200, 800).toBuffer());

    expect(await listStoredImages(mosque)).toMatchObject([{ width: 1600, height: 400 }]);
  });

  it('is rotated by its EXIF orientation', async () => {
    const mosque = await createMosque();

    await addGalleryItem(
      mosque,
      await createImage(40, 20).withMetadata({ orientation: 6 }).toBuffer(),
    );

    expect(await listStoredImages(mosque)).toMatchObject([{ width: 20, height: 40 }]);
  });

  it('loses its EXIF data', async () => {
    const mosque = await createMosque();

    await addGalleryItem(
      mosque,
      await createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .toBuffer(),
    );

    expect((await listStoredImages(mosque))[0].exif).toBeUndefined();
  });

  it('is stored once when its upload is repeated', async () => {
    const mosque = await createMosque();
    const { id } = await addGalleryItem(mosque);

    await uploadFile(mosque, `gallery/${id}`);

    expect(await listStoredImages(mosque)).toHaveLength(1);
  });

  it('is refused above 15 MB', async () => {
    const { errorCode } = await addGalleryItem(
      await createMosque(),
      Buffer.alloc(15 * 1024 * 1024 + 1),
    );

    expect(errorCode).toBe('IMAGE_TOO_LARGE');
  });

  it('is refused above 65 megapixels', async () => {
    const data = await createImage(8200, 8000).jpeg({ optimizeCoding: false }).toBuffer();

    const { errorCode } = await addGalleryItem(await createMosque(), data);

    expect(errorCode).toBe('IMAGE_TOO_MANY_PIXELS');
  });

  it.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'is refused when the file holds "%s"',
    async text => {
      const { errorCode } = await addGalleryItem(await createMosque(), Buffer.from(text));

      expect(errorCode).toBe('IMAGE_UNREADABLE');
    },
  );

  it('is refused when truncated', async () => {
    const data = await createImage(800, 800).toBuffer();

    const { errorCode } = await addGalleryItem(await createMosque(), data.subarray(0, 1000));

    expect(errorCode).toBe('IMAGE_UNREADABLE');
  });

  it('takes a caption', async () => {
    const mosque = await createMosque();
    const { id } = await addGalleryItem(mosque);

    await mosque.admin.put(`${mosque.path}/gallery/${id}`, { caption: 'The dome' });

    expect((await getDetail(mosque)).gallery).toMatchObject([{ caption: 'The dome' }]);
  });

  it('is reordered', async () => {
    const mosque = await createMosque();
    const first = await addGalleryItem(mosque);
    const second = await addGalleryItem(mosque);

    await mosque.admin.put(`${mosque.path}/gallery-order`, { itemIds: [second.id, first.id] });

    expect((await getDetail(mosque)).gallery.map(({ id }) => id)).toEqual([second.id, first.id]);
  });

  it('leaves no image after deletion', async () => {
    const mosque = await createMosque();
    const { id } = await addGalleryItem(mosque);

    await mosque.admin.delete(`${mosque.path}/gallery/${id}`);

    expect(await listStoredImages(mosque)).toEqual([]);
  });
});
