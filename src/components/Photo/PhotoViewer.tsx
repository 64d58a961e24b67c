import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { FormPhoto } from '@/hooks/usePhotoForm';
import { isRtl, t } from '@/i18n';
import { brand } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Column, layoutStyles } from '../Layout/Layout';
import { RoundButton } from '../RoundButton/RoundButton';

import { FullScreenPhotoLayout } from './FullScreenPhotoLayout';
import { usePhotoSource } from './PhotoImage';
import { Zoomable } from './Zoomable';

function FullPhoto({ source, label }: { source: ImageSource; label: string }) {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <Column isFlexible style={layoutStyles.centered}>
        <AppText color={brand.white} isCentered>
          {t('photos.loadFailed')}
        </AppText>
        <Button isCompact variant="onBand" label={t('common.retry')} onPress={() => setStatus('loading')} />
      </Column>
    );
  }
  return (
    <Column isFlexible style={layoutStyles.centered}>
      {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} color={brand.white} />}
      <Image
        source={source}
        accessibilityLabel={label}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}

interface PhotoViewerProps {
  photos: FormPhoto[];
  initialIndex: number;
  onClose(): void;
}

/** Open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const source = usePhotoSource(photos[index % photos.length]!, 'full');
  const title = t('photos.position', { number: index + 1, total: photos.length });
  const shiftPhotoIndex = (step: number) => setIndex((index + step + photos.length) % photos.length);
  const controls = photos.length > 1 && (
    <>
      <RoundButton
        icon="chevron-back"
        variant="overlay"
        label={t('photos.previous')}
        onPress={() => shiftPhotoIndex(-1)}
      />
      <RoundButton
        icon="chevron-forward"
        variant="overlay"
        label={t('photos.next')}
        onPress={() => shiftPhotoIndex(1)}
      />
    </>
  );

  return (
    <FullScreenPhotoLayout title={title} controls={controls} onClose={onClose}>
      <Zoomable key={index} onSwipe={(isLeftward) => shiftPhotoIndex(isLeftward === isRtl() ? -1 : 1)}>
        <FullPhoto source={source} label={title} />
      </Zoomable>
    </FullScreenPhotoLayout>
  );
}
