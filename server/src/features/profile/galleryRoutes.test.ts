import { randomUUID } from 'node:crypto';
import {
  createImage,
  createMosque,
  getDetail,
  listStoredImages,
  uploadFile,
} from '../../../../dev/testing/server/profileBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

async function addGalleryItem(mosque, data?) {
  const id = randomUUID();
  const { body } = await uploadFile(mosque, `gallery/${id}`, data);
  return { id, errorCode: body.error?.code };
}

describe('a gallery photo', () => {
  it('is resized to 1600 pixels', async () => {
    const mosque = await createMosque(server);

    await addGalleryItem(mosque, await createImage(3200, 800).toBuffer());

    expect(await listStoredImages(server, mosque)).toMatchObject([{ width: 1600, height: 400 }]);
  });

  it('is rotated by its EXIF orientation', async () => {
    const mosque = await createMosque(server);

    await addGalleryItem(
      mosque,
      await createImage(40, 20).withMetadata({ orientation: 6 }).toBuffer(),
    );

    expect(await listStoredImages(server, mosque)).toMatchObject([{ width: 20, height: 40 }]);
  });

  it('loses its EXIF data', async () => {
    const mosque = await createMosque(server);

    await addGalleryItem(
      mosque,
      await createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .toBuffer(),
    );

    expect((await listStoredImages(server, mosque))[0].exif).toBeUndefined();
  });

  it('is stored once when its upload is repeated', async () => {
    const mosque = await createMosque(server);
    const { id } = await addGalleryItem(mosque);

    await uploadFile(mosque, `gallery/${id}`);

    expect(await listStoredImages(server, mosque)).toHaveLength(1);
  });

  it('is refused above 15 MB', async () => {
    const { errorCode } = await addGalleryItem(
      await createMosque(server),
      Buffer.alloc(15 * 1024 * 1024 + 1),
    );

    expect(errorCode).toBe('IMAGE_TOO_LARGE');
  });

  it('is refused above 65 megapixels', async () => {
    const data = await createImage(8200, 8000).jpeg({ optimizeCoding: false }).toBuffer();

    const { errorCode } = await addGalleryItem(await createMosque(server), data);

    expect(errorCode).toBe('IMAGE_TOO_MANY_PIXELS');
  });

  it.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'is refused when the file holds "%s"',
    async text => {
      const { errorCode } = await addGalleryItem(await createMosque(server), Buffer.from(text));

      expect(errorCode).toBe('IMAGE_UNREADABLE');
    },
  );

  it('is refused when truncated', async () => {
    const data = await createImage(800, 800).toBuffer();

    const { errorCode } = await addGalleryItem(await createMosque(server), data.subarray(0, 1000));

    expect(errorCode).toBe('IMAGE_UNREADABLE');
  });

  it('takes a caption', async () => {
    const mosque = await createMosque(server);
    const { id } = await addGalleryItem(mosque);

    await mosque.admin.put(`${mosque.path}/gallery/${id}`, { caption: 'The dome' });

    expect((await getDetail(server, mosque)).gallery).toMatchObject([{ caption: 'The dome' }]);
  });

  it('is reordered', async () => {
    const mosque = await createMosque(server);
    const first = await addGalleryItem(mosque);
    const second = await addGalleryItem(mosque);

    await mosque.admin.put(`${mosque.path}/gallery-order`, { itemIds: [second.id, first.id] });

    expect((await getDetail(server, mosque)).gallery.map(({ id }) => id)).toEqual([
      second.id,
      first.id,
    ]);
  });

  it('leaves no image after deletion', async () => {
    const mosque = await createMosque(server);
    const { id } = await addGalleryItem(mosque);

    await mosque.admin.delete(`${mosque.path}/gallery/${id}`);

    expect(await listStoredImages(server, mosque)).toEqual([]);
  });
});
