/** The browser's file chooser is the library, and localStorage is the draft directory. */
import { compressPhoto } from '@/services/photoCompression';
import { devicePhotos, type Photos } from '@/services/photos';
import { randomUUID } from 'expo-crypto';

import { FakePhotoCamera } from './FakePhotoCamera';

const FILE_NAME_PREFIX = 'fakePhoto:';

const readBlob = async (uri: string) => (await fetch(uri)).blob();
const getPhotoUri = (fileName: string) => localStorage.getItem(fileName) ?? '';

function encodeDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

export const fakePhotos: Photos = {
  Camera: FakePhotoCamera,
  pickFromLibrary: devicePhotos.pickFromLibrary,
  getInterruptedPick: async () => [],
  async savePhoto(sourceUri) {
    const jpeg = await compressPhoto(sourceUri, async (uri) => (await readBlob(uri)).size);
    const fileName = FILE_NAME_PREFIX + randomUUID();
    localStorage.setItem(fileName, await encodeDataUri(await readBlob(jpeg.uri)));
    return fileName;
  },
  getPhotoUri,
  getUploadPart: (fileName) => readBlob(getPhotoUri(fileName)),
  deletePhoto: async (fileName) => localStorage.removeItem(fileName),
  async deleteAllPhotos() {
    for (const name of Object.keys(localStorage)) if (name.startsWith(FILE_NAME_PREFIX)) localStorage.removeItem(name);
  },
};
