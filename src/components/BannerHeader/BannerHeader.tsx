import { type PropsWithChildren, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { brand, radius, spacing } from '@/theme';

import { Column } from '../Layout/Layout';
import { OfflineBanner } from '../Screen/OfflineBanner';

import { Skyline } from './Skyline';

/** `minHeight` excludes the status bar. */
export function BannerHeader({ minHeight, children }: PropsWithChildren<{ minHeight: number }>) {
  const { top } = useSafeAreaInsets();
  const gradientId = useId().replace(/\W/g, '');

  return (
    <View style={[styles.banner, { minHeight: minHeight + top }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={top / (minHeight + top)} stopColor={brand.navy} />
            <Stop offset="1" stopColor={brand.blue} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Skyline />
      <Column style={[styles.content, { paddingTop: top + spacing.md }]}>
        <OfflineBanner />
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    overflow: 'hidden',
    borderBottomStartRadius: radius.banner,
    borderBottomEndRadius: radius.banner,
    backgroundColor: brand.navy,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxxl },
});
