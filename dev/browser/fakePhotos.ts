import type { Photos } from '@/services/photos';

export const fakePhotos: Photos = { deleteAllPhotos: async () => undefined };
