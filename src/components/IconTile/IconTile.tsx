import { StyleSheet, View } from 'react-native';

import { radius, sizes, type Tone, useAppTheme } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = sizes.touchTarget, isRound }: IconTileProps) {
  const { palette } = useAppTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.tile };

  return (
    <View style={[styles.tile, shape, { backgroundColor: palette.tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
