import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { radius, sizes, type Tone, useAppTheme } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** By default a square tile, which leads a row, is omitted when the text is large. */
  isAlwaysShown?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.touchTarget,
  isRound,
  isAlwaysShown = isRound,
}: IconTileProps) {
  const { palette } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.tile };

  if (hasLargeText && !isAlwaysShown) return null;
  return (
    <View style={[styles.tile, shape, { backgroundColor: palette.tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
