import { getAuthorizationHeaders, httpClient, sendRequest } from '../client';
import type { RouteQuery } from '../types';

export type PhotoVariant = NonNullable<RouteQuery<'GET /media/{key}'>['variant']>;

/** Long enough for 8 photos that share a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function uploadPhoto(file: Blob, onProgress: (fraction: number) => void) {
  const body = new FormData();
  body.append('file', file);
  return sendRequest('POST /media', {
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** The source of an image component, which sends the request itself. */
export function getPhotoSource(key: string, variant: PhotoVariant) {
  return { uri: httpClient.getUri({ url: `/media/${key}`, params: { variant } }), headers: getAuthorizationHeaders() };
}
