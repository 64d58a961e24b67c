import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { brand, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number | undefined;
  isOnBand?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, isOnBand, style }: CountBadgeProps) {
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: isOnBand ? brand.yellow : brand.red }, style]}>
      <AppText variant="captionStrong" color={isOnBand ? brand.navy : brand.white} allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
