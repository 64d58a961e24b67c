import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getPhotoSource, type PhotoVariant } from '@/api/services/photos';
import type { FormPhoto } from '@/hooks/usePhotoForm';
import { useServices } from '@/hooks/useRuntime';
import { radius, useAppTheme } from '@/theme';

import { Icon } from '../Icon/Icon';
import { layoutStyles } from '../Layout/Layout';

const FADE_MS = 120;

export function usePhotoSource({ fileName, key }: FormPhoto, variant: PhotoVariant) {
  const { photos } = useServices();
  return fileName ? { uri: photos.getPhotoUri(fileName) } : getPhotoSource(key!, variant);
}

interface PhotoImageProps {
  photo: FormPhoto;
  variant?: PhotoVariant;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
}

/** A photo cropped to its frame. An icon shows until it has loaded, and stays if it cannot. */
export function PhotoImage({ photo, variant = 'thumbnail', style }: PhotoImageProps) {
  const { palette } = useAppTheme();
  const source = usePhotoSource(photo, variant);

  return (
    <View aria-hidden style={[layoutStyles.centered, styles.frame, { backgroundColor: palette.field }, style]}>
      <Icon name="image" />
      <Image source={source} recyclingKey={source.uri} transition={FADE_MS} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.tile, overflow: 'hidden' } });
