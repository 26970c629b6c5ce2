import { API_BASE_PATH, buildPath, ORGANIZATION_PATHS, type ImageSize } from '@riwaq/core';

export function buildImageUrl(serverUrl: string, imageId: string, size: ImageSize): string {
  return serverUrl + API_BASE_PATH + buildPath(ORGANIZATION_PATHS.image, { imageId, size });
}
