import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { brand, radius, sizes, useAppTheme } from '@/theme';
import { getInitials } from '@/utils/text';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';

interface InitialsAvatarProps {
  name: string;
  size?: number;
  isOnBand?: boolean;
}

export function InitialsAvatar({ name, size = sizes.touchTarget, isOnBand }: InitialsAvatarProps) {
  const { primary } = useAppTheme().palette.tones;
  const hasLargeText = useHasLargeText();
  const isInRow = size === sizes.touchTarget && !isOnBand;
  const color = isOnBand ? brand.navy : primary.color;
  const backgroundColor = isOnBand ? brand.white : primary.tint;

  // Like an IconTile, it is omitted from a row with large text.
  if (hasLargeText && isInRow) return null;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {name ? (
        <AppText variant={size > sizes.control ? 'title' : 'label'} color={color} allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
