import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { deletePhotoFiles, type FormPhoto, type PhotoList, type UploadState } from '@/hooks/usePhotoForm';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import { brand, radius, sizes, spacing, useAppTheme } from '@/theme';
import { showErrorToast } from '@/utils/toasts';

import { AppText } from '../AppText/AppText';
import { FieldFrame } from '../Form/FieldFrame';
import { Icon } from '../Icon/Icon';
import { Column, layoutStyles } from '../Layout/Layout';

import { PhotoGrid, photoStyles } from './PhotoGrid';
import { PhotoSourceChooser } from './PhotoSourceChooser';

function UploadOverlay({ state }: { state: UploadState }) {
  if (state === 'failed') {
    return (
      <View role="img" aria-label={t('photos.notSent')} style={[styles.overlay, styles.failure]}>
        <Icon name="alert-circle" color={brand.white} />
      </View>
    );
  }
  const percent = Math.round(state * 100);
  return (
    <View role="progressbar" aria-label={t('photos.uploading')} aria-valuenow={percent} style={styles.overlay}>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

function RemoveButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <TouchableRipple borderless role="button" aria-label={label} onPress={onPress} style={styles.removeButton}>
      <View style={styles.removeIcon}>
        <Icon name="close" size={sizes.smallIcon} color={brand.white} />
      </View>
    </TouchableRipple>
  );
}

function AddTile({ isBusy, onPress }: { isBusy: boolean; onPress(): void }) {
  const { color, tint } = useAppTheme().palette.tones.primary;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t('photos.add')}
      disabled={isBusy}
      onPress={onPress}
      style={[photoStyles.tile, styles.addTile, { borderColor: color, backgroundColor: tint }]}
    >
      <Column gap="xxs" isFlexible style={layoutStyles.centered}>
        {isBusy ? <ActivityIndicator aria-label={t('common.loading')} /> : <Icon name="camera" tone="primary" />}
        <AppText variant="captionStrong" tone="primary" numberOfLines={1} adjustsFontSizeToFit>
          {t('photos.addShort')}
        </AppText>
      </Column>
    </TouchableRipple>
  );
}

interface PhotoFieldProps {
  /** From usePhotoForm. */
  photoList: PhotoList;
  label: string;
  hint?: string;
  maxCount: number;
}

export function PhotoField({ photoList, label, hint, maxCount }: PhotoFieldProps) {
  const { control, uploadStates, updatePhotos, deferSubmit } = photoList;
  const photoService = useServices().photos;
  const { field, fieldState } = useController({ control, name: 'photos' });
  const { isSubmitting } = useFormState({ control });
  const [isChoosing, setIsChoosing] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const remainingPhotoCount = maxCount - field.value.length;
  const getUploadState = ({ fileName }: FormPhoto) => (fileName ? uploadStates[fileName] : undefined);
  const hasFailure = field.value.some((photo) => getUploadState(photo) === 'failed');
  const showAddFailure = () => showErrorToast(t('photos.addFailed'));

  async function savePhotos(sourceUris: string[]) {
    // Not every Android picker enforces the limit. One photo is decoded at a time, to bound the memory.
    for (const sourceUri of sourceUris.slice(0, remainingPhotoCount)) {
      await photoService
        .savePhoto(sourceUri)
        .then((fileName) => updatePhotos((photos) => [...photos, { fileName }]), showAddFailure);
    }
  }

  async function addPhotos(sourceUris: string[]) {
    if (sourceUris.length === 0) return;
    setIsChoosing(false);
    setIsAdding(true);
    await deferSubmit(savePhotos(sourceUris));
    setIsAdding(false);
  }

  const addInterruptedPick = useEffectEvent(() => photoService.getInterruptedPick().then(addPhotos, showAddFailure));
  useEffect(() => void addInterruptedPick(), []);

  function openChooser() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function openLibrary() {
    setIsChoosing(false);
    photoService.pickFromLibrary(remainingPhotoCount).then(addPhotos, showAddFailure);
  }

  function removePhoto(index: number) {
    deletePhotoFiles(photoService, [field.value[index]!]);
    updatePhotos((photos) => photos.filter((_, photoIndex) => photoIndex !== index));
  }

  function renderOverlay(photo: FormPhoto, index: number) {
    const state = getUploadState(photo);
    return (
      <>
        {state !== undefined && <UploadOverlay state={state} />}
        {!isSubmitting && (
          <RemoveButton label={t('photos.remove', { number: index + 1 })} onPress={() => removePhoto(index)} />
        )}
      </>
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={hasFailure ? t('photos.uploadFailed') : fieldState.error?.message}>
      <PhotoGrid photos={field.value} renderOverlay={renderOverlay}>
        {remainingPhotoCount > 0 && !isSubmitting && <AddTile isBusy={isAdding} onPress={openChooser} />}
      </PhotoGrid>
      {isChoosing && (
        <PhotoSourceChooser
          onCapture={(uri) => addPhotos([uri])}
          onChooseLibrary={openLibrary}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: brand.backdrop,
    pointerEvents: 'none',
  },
  failure: { borderWidth: spacing.xxs, borderColor: brand.red },
  track: { height: sizes.dot, borderRadius: radius.pill, backgroundColor: brand.overlay, overflow: 'hidden' },
  progress: { height: sizes.dot, backgroundColor: brand.white },
  removeButton: {
    position: 'absolute',
    top: -spacing.sm,
    end: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  removeIcon: { padding: spacing.xxs, borderRadius: radius.pill, backgroundColor: brand.backdrop },
});
