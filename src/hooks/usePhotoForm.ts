import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { convertToApiError, getErrorMessage } from '@/api/errors';
import { uploadPhoto } from '@/api/services/photos';
import type { Submission } from '@/api/types';
import type { Photos } from '@/services/photos';
import { showErrorToast } from '@/utils/toasts';

import { useServices } from './useRuntime';
import { type SubmitForm, type SubmitFormOptions, useSubmitForm } from './useSubmitForm';

/** A photo has a `fileName` while it is on the phone, and a `key` once the server has it. */
export const photosSchema = z.array(z.object({ fileName: z.optional(z.string()), key: z.optional(z.string()) }));

export type FormPhoto = z.infer<typeof photosSchema>[number];

interface PhotoValues {
  photos: FormPhoto[];
}

/** The uploaded fraction, from 0 to 1. */
export type UploadState = number | 'failed';

export interface PhotoList extends Pick<UseFormReturn<PhotoValues>, 'control'> {
  uploadStates: Record<string, UploadState | undefined>;
  updatePhotos(update: (photos: FormPhoto[]) => FormPhoto[]): void;
  /** Makes a submit wait for photos that are still being compressed. */
  deferSubmit(addition: Promise<void>): Promise<void>;
}

interface PhotoFormOptions<Values extends PhotoValues> extends Omit<SubmitFormOptions<Values>, 'onSubmit'> {
  onSubmit(submission: Submission<Omit<NoInfer<Values>, 'photos'> & { photoKeys: string[] }>): Promise<unknown>;
}

export function deletePhotoFiles(photoService: Photos, photos: FormPhoto[]): void {
  for (const { fileName } of photos) if (fileName) void photoService.deletePhoto(fileName);
}

/**
 * A useSubmitForm that uploads its `photos` value and then submits their keys. Each key is stored in the form as it
 * arrives, so a retry uploads only the rest. To edit a record, start with `photoKeys.map((key) => ({ key }))`.
 * Pass `photoList` to a PhotoField.
 */
export function usePhotoForm<Values extends PhotoValues>({
  onSubmit,
  ...options
}: PhotoFormOptions<Values>): SubmitForm<Values> & { photoList: PhotoList } {
  const photoService = useServices().photos;
  const [uploadStates, setUploadStates] = useState<PhotoList['uploadStates']>({});
  const pendingAddition = useRef<Promise<void>>(undefined);
  const form = useSubmitForm<Values>({ ...options, onSubmit: uploadAndSubmit });
  // react-hook-form cannot resolve a field path of a generic type.
  const { control, getValues, setValue } = form as unknown as UseFormReturn<PhotoValues>;
  const { hasDraft } = form;

  useEffect(() => {
    if (hasDraft) return;
    return () => deletePhotoFiles(photoService, getValues('photos'));
  }, [getValues, hasDraft, photoService]);

  function updatePhotos(update: (photos: FormPhoto[]) => FormPhoto[]): void {
    setValue('photos', update(getValues('photos')), { shouldDirty: true });
  }

  async function uploadFile(fileName: string): Promise<string> {
    const setUploadState = (state?: UploadState) => setUploadStates((states) => ({ ...states, [fileName]: state }));
    setUploadState(0);
    try {
      const { key } = await uploadPhoto(await photoService.getUploadPart(fileName), setUploadState);
      updatePhotos((photos) => photos.map((photo) => (photo.fileName === fileName ? { fileName, key } : photo)));
      setUploadState(undefined);
      return key;
    } catch (error) {
      setUploadState('failed');
      showErrorToast(getErrorMessage(error));
      throw error;
    }
  }

  async function uploadPhotos(photos: FormPhoto[]): Promise<string[]> {
    const uploads = photos.map(async ({ fileName, key }) => key ?? uploadFile(fileName!));
    // A failure is reported only when no upload is running, so that Retry cannot send a photo twice.
    await Promise.allSettled(uploads);
    return Promise.all(uploads);
  }

  async function uploadAndSubmit({ body: { photos, ...values }, idempotencyKey }: Submission<Values>): Promise<void> {
    const photoKeys = await uploadPhotos(photos);
    try {
      await onSubmit({ body: { ...values, photoKeys }, idempotencyKey });
    } catch (error) {
      if (convertToApiError(error).code === 'photo_not_found') {
        // The server has deleted an old draft's uploads. The next send uploads the files again.
        updatePhotos((current) => current.map((photo) => (photo.fileName ? { fileName: photo.fileName } : photo)));
      }
      throw error;
    }
    deletePhotoFiles(photoService, photos);
  }

  function deferSubmit(addition: Promise<void>): Promise<void> {
    pendingAddition.current = addition;
    return addition;
  }

  return {
    ...form,
    submit: () => void Promise.resolve(pendingAddition.current).then(form.submit),
    photoList: { control, uploadStates, updatePhotos, deferSubmit },
  };
}
