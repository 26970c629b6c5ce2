import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_MEGABYTES } from '@riwaq/core';
import type { PickedFile } from '../../platform/filePicker';
import type { ApiError } from '../../services/apiError';

/** Throws the server's refusal without first spending the user's data on the upload. */
export function assertImageSize(file: PickedFile): void {
  if (file.byteCount > MAX_IMAGE_BYTE_COUNT) {
    const error: ApiError = {
      status: 413,
      code: 'IMAGE_TOO_LARGE',
      details: { limit: MAX_IMAGE_MEGABYTES },
    };
    throw error;
  }
}
