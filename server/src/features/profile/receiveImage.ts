import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_MEGABYTES, MAX_IMAGE_MEGAPIXELS } from '@riwaq/core';
import type { Request, Response } from 'express';
import sharp from 'sharp';
import { BadRequestError, HttpError } from '../../http/httpErrors';
import { receiveFile } from '../../http/receiveFile';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_SIZE_PIXELS = 1600;
const THUMBNAIL_SIZE_PIXELS = 640;

/** JPEG data without metadata. */
export interface ResizedImage {
  fullData: Buffer;
  thumbnailData: Buffer;
}

function throwUnreadableImage(): never {
  throw new BadRequestError('IMAGE_UNREADABLE');
}

/** sharp writes no EXIF, GPS or XMP data unless asked, so the orientation is applied to the pixels. */
function encodeJpeg(data: Buffer, maxSidePixels: number): Promise<Buffer> {
  return sharp(data, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, progressive: true })
    .toBuffer()
    .catch(throwUnreadableImage);
}

async function resizeImage(data: Buffer): Promise<ResizedImage> {
  // Reads the header only, so an oversized image is refused before it is decoded.
  const { format, width, height } = await sharp(data, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (!SUPPORTED_FORMATS.includes(format)) {
    throwUnreadableImage();
  }
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new BadRequestError('IMAGE_TOO_MANY_PIXELS', { limit: MAX_IMAGE_MEGAPIXELS });
  }
  const fullData = await encodeJpeg(data, FULL_SIZE_PIXELS);
  return { fullData, thumbnailData: await encodeJpeg(fullData, THUMBNAIL_SIZE_PIXELS) };
}

export async function receiveImage(request: Request, response: Response): Promise<ResizedImage> {
  const limit = MAX_IMAGE_MEGABYTES;
  const file = await receiveFile(request, response, {
    maxByteCount: MAX_IMAGE_BYTE_COUNT,
    tooLargeError: new HttpError(413, 'IMAGE_TOO_LARGE', `The file exceeds ${limit} MB`, { limit }),
  });
  return file?.size ? resizeImage(file.buffer) : throwUnreadableImage();
}
