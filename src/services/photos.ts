export interface Photos {
  /** Deletes the photo files of every draft. */
  deleteAllPhotos(): Promise<void>;
}

export const devicePhotos: Photos = { deleteAllPhotos: async () => undefined };
