import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { brand, radius, shadows, sizes, spacing } from '@/theme';

import type { MapMarker } from './types';

const PIN_SIZE = { width: 220, height: 88 };

/** Its centre is the marked position, so a map needs no anchor offset. */
export function MapPin({ marker: { label, variant } }: { marker: MapMarker }) {
  const isGate = variant === 'gate';
  const fill = { backgroundColor: isGate ? brand.navy : brand.blue };

  return (
    <View accessible role="img" aria-label={label} style={[layoutStyles.centered, styles.frame]}>
      <View style={[styles.dot, fill]} />
      <Row gap="xs" style={[styles.label, fill]}>
        <Icon name={isGate ? 'shield-checkmark' : 'location'} size={sizes.smallIcon} color={brand.yellow} />
        <AppText
          variant="captionStrong"
          color={brand.white}
          numberOfLines={1}
          allowFontScaling={false}
          style={layoutStyles.shrinkable}
        >
          {label}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...PIN_SIZE, pointerEvents: 'none' },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: brand.white,
    boxShadow: shadows.raised,
  },
  label: {
    position: 'absolute',
    top: 0,
    maxWidth: PIN_SIZE.width,
    height: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: brand.white,
    boxShadow: shadows.raised,
  },
});
