import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { ComponentType } from 'react';

import { DevicePhotoCamera, type PhotoCameraProps } from './PhotoCamera';
import { compressPhoto } from './photoCompression';

/** A draft refers to its photos by file name, because iOS moves the app's directories on each update. */
export interface Photos {
  /** Needs the camera permission, which the scanner service requests. */
  Camera: ComponentType<PhotoCameraProps>;
  /** Resolves to the URIs of temporary files, or to none if the user cancels. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** What the user picked if Android restarted the app while the library was open. */
  getInterruptedPick(): Promise<string[]>;
  /** Keeps a compressed copy of a temporary file, and resolves to the copy's file name. */
  savePhoto(sourceUri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  /** The value of a FormData field that uploads the photo. */
  getUploadPart(fileName: string): Promise<Blob>;
  deletePhoto(fileName: string): Promise<void>;
  /** Deletes the photo files of every draft, and the originals that they were made from. */
  deleteAllPhotos(): Promise<void>;
}

/** Where Expo's camera, picker and manipulator leave originals and intermediate files. */
const WORKING_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

// Not in the cache directory, which the system may empty.
const getDraftDirectory = () => new Directory(Paths.document, 'draft-photos');
const getDraftFile = (fileName: string) => new File(getDraftDirectory(), fileName);

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const devicePhotos: Photos = {
  Camera: DevicePhotoCamera,
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
  async getInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? result.assets.map((asset) => asset.uri) : [];
  },
  async savePhoto(sourceUri) {
    const jpeg = await compressPhoto(sourceUri, async (uri) => new File(uri).size);
    const fileName = `${randomUUID()}.jpg`;
    getDraftDirectory().create({ idempotent: true });
    await new File(jpeg.uri).move(getDraftFile(fileName));
    return fileName;
  },
  getPhotoUri: (fileName) => getDraftFile(fileName).uri,
  // React Native's FormData streams a file from this description.
  getUploadPart: async (fileName) =>
    ({ uri: getDraftFile(fileName).uri, name: fileName, type: 'image/jpeg' }) as unknown as Blob,
  deletePhoto: (fileName) => deleteIfPresent(getDraftFile(fileName)),
  async deleteAllPhotos() {
    const workingDirectories = WORKING_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    await Promise.all([getDraftDirectory(), ...workingDirectories].map(deleteIfPresent));
  },
};
