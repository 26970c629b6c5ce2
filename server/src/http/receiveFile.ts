import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { BadRequestError, type HttpError } from './httpErrors';

/** Reads the multipart field "file" into memory. Undefined when the request is not multipart. */
export async function receiveFile(
  request: Request,
  response: Response,
  { maxByteCount, tooLargeError }: { maxByteCount: number; tooLargeError: HttpError },
): Promise<Request['file']> {
  const limits = { fileSize: maxByteCount, files: 1, fields: 0 };
  try {
    await promisify(multer({ defParamCharset: 'utf8', limits }).single('file'))(request, response);
    return request.file;
  } catch (error) {
    throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? tooLargeError
      : new BadRequestError('MALFORMED_REQUEST');
  }
}
