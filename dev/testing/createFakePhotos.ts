import type { Photos } from '@/services/photos';

export function createFakePhotos() {
  return { deleteAllPhotos: async () => undefined } satisfies Photos;
}
