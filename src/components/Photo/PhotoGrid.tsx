import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { FormPhoto } from '@/hooks/usePhotoForm';
import { t } from '@/i18n';
import { radius } from '@/theme';

import { layoutStyles, Row } from '../Layout/Layout';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

/** Three fit in a card on the narrowest phone. */
const TILE_EDGE = 78;

interface PhotoGridProps {
  photos: FormPhoto[];
  renderOverlay?(photo: FormPhoto, index: number): ReactNode;
}

/** Thumbnails that open the viewer. `children` follow the last one. */
export function PhotoGrid({ photos, renderOverlay, children }: PropsWithChildren<PhotoGridProps>) {
  const [openIndex, setOpenIndex] = useState<number>();

  function openViewer(index: number) {
    Keyboard.dismiss();
    setOpenIndex(index);
  }

  return (
    <Row gap="sm" style={layoutStyles.wrapping}>
      {photos.map((photo, index) => (
        <View key={photo.fileName ?? photo.key}>
          <TouchableRipple
            borderless
            role="button"
            aria-label={t('photos.position', { number: index + 1, total: photos.length })}
            onPress={() => openViewer(index)}
            style={photoStyles.tile}
          >
            <PhotoImage photo={photo} style={layoutStyles.flexible} />
          </TouchableRipple>
          {renderOverlay?.(photo, index)}
        </View>
      ))}
      {children}
      {openIndex !== undefined && photos.length > 0 && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </Row>
  );
}

/** The photos of a saved record. */
export function RecordPhotos({ photoKeys }: { photoKeys: string[] }) {
  return photoKeys.length > 0 && <PhotoGrid photos={photoKeys.map((key) => ({ key }))} />;
}

export const photoStyles = StyleSheet.create({
  tile: { width: TILE_EDGE, height: TILE_EDGE, borderRadius: radius.tile },
});
