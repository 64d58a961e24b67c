import type { PhotoCameraProps } from '@/services/PhotoCamera';
import type { Photos } from '@/services/photos';
import { useImperativeHandle } from 'react';

function FakeCamera({ ref }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'camera' }));
  return null;
}

/** The library yields one photo, unless a test mocks `pickFromLibrary`. `fileNames` is the draft directory. */
export function createFakePhotos() {
  const fileNames = new Set<string>();
  let savedCount = 0;

  const photos = {
    Camera: FakeCamera,
    pickFromLibrary: jest.fn(async (_maxCount: number) => ['library']),
    getInterruptedPick: jest.fn(async (): Promise<string[]> => []),
    savePhoto: jest.fn(async (sourceUri: string) => {
      savedCount += 1;
      const fileName = `${sourceUri}-${savedCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    }),
    getPhotoUri: (fileName) => `file:///${fileName}`,
    getUploadPart: jest.fn(async (fileName: string) => new Blob([fileName])),
    deletePhoto: async (fileName) => void fileNames.delete(fileName),
    deleteAllPhotos: async () => fileNames.clear(),
  } satisfies Photos;

  return { ...photos, fileNames };
}
