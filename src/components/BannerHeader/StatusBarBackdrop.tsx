import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brand } from '@/theme';

/** Keeps the light status bar readable after a BannerHeader has scrolled away. Render it after the scroll view. */
export function StatusBarBackdrop() {
  return <View style={[styles.backdrop, { height: useSafeAreaInsets().top }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: brand.navy },
});
