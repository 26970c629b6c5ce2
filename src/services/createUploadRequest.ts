import type { AxiosRequestConfig } from 'axios';
import type { PickedFile } from '../platform/filePicker';

const UPLOAD_TIMEOUT_MS = 180_000;

/** A multipart POST with `file` in the field named "file". `onProgress` receives 0 to 1. */
export function createUploadRequest(
  url: string,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): AxiosRequestConfig {
  const formData = new FormData();
  file.appendTo(formData, 'file');
  return {
    method: 'POST',
    url,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
}
