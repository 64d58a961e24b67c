import { useState } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';

import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { ListRow, RowGroup } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';

import { CameraCapture } from './CameraCapture';

interface PhotoSourceChooserProps {
  onCapture(uri: string): void;
  onChooseLibrary(): void;
  onClose(): void;
}

/** Offers the camera and the library, and the library alone once the camera is denied. */
export function PhotoSourceChooser({ onCapture, onChooseLibrary, onClose }: PhotoSourceChooserProps) {
  const { links, scanner } = useServices();
  const [step, setStep] = useState<'choice' | 'camera' | 'denied'>('choice');

  async function openCamera() {
    setStep((await scanner.requestPermission()) === 'granted' ? 'camera' : 'denied');
  }

  if (step === 'camera') return <CameraCapture onCapture={onCapture} onClose={onClose} />;
  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      {step === 'choice' ? (
        <RowGroup>
          <ListRow icon="camera" title={t('photos.takePhoto')} onPress={openCamera} />
          <ListRow icon="images" tone="violet" title={t('photos.library')} onPress={onChooseLibrary} />
        </RowGroup>
      ) : (
        <>
          <EmptyState
            icon="camera"
            tone="warning"
            title={t('photos.deniedTitle')}
            message={t('photos.deniedMessage')}
          />
          <Button icon="images" label={t('photos.library')} onPress={onChooseLibrary} />
          <Button variant="text" label={t('common.openSettings')} onPress={links.openSettings} />
        </>
      )}
    </Sheet>
  );
}
