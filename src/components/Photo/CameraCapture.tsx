import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import type { PhotoCameraHandle } from '@/services/PhotoCamera';
import { brand, radius, sizes, spacing } from '@/theme';
import { showErrorToast } from '@/utils/toasts';

import { RoundButton } from '../RoundButton/RoundButton';

import { FullScreenPhotoLayout } from './FullScreenPhotoLayout';

export function CameraCapture({ onCapture, onClose }: { onCapture(uri: string): void; onClose(): void }) {
  const { Camera } = useServices().photos;
  const camera = useRef<PhotoCameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  function takePhoto() {
    setIsCapturing(true);
    camera.current?.takePhoto().then(onCapture, () => {
      setIsCapturing(false);
      showErrorToast(t('photos.captureFailed'));
    });
  }

  const controls = (
    <>
      <RoundButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        variant={isTorchOn ? 'yellow' : 'overlay'}
        label={t(isTorchOn ? 'photos.torchOff' : 'photos.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('photos.shutter')}
        disabled={isCapturing}
        onPress={takePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </TouchableRipple>
      <View style={styles.spacer} />
    </>
  );

  return (
    <FullScreenPhotoLayout title={t('photos.takePhoto')} controls={controls} onClose={onClose}>
      <Camera ref={camera} isTorchOn={isTorchOn} />
    </FullScreenPhotoLayout>
  );
}

const styles = StyleSheet.create({
  shutterRing: { padding: spacing.xs, borderWidth: spacing.xxs, borderColor: brand.white, borderRadius: radius.pill },
  shutter: {
    width: sizes.dialogIcon,
    height: sizes.dialogIcon,
    borderRadius: radius.pill,
    backgroundColor: brand.white,
  },
  spacer: { width: sizes.touchTarget },
});
