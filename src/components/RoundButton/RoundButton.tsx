import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { brand, type Palette, radius, sizes, useAppTheme } from '@/theme';

import type { IconName } from '../Icon/Icon';

function getVariants({ field, text, tones }: Palette) {
  return {
    tinted: { fill: tones.primary.tint, icon: tones.primary.color },
    neutral: { fill: field, icon: text },
    plain: { fill: brand.transparent, icon: tones.neutral.color },
    onBand: { fill: brand.white, icon: brand.blue },
    overlay: { fill: brand.overlay, icon: brand.white },
    navy: { fill: brand.navy, icon: brand.white },
    yellow: { fill: brand.yellow, icon: brand.navy },
  };
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof ReturnType<typeof getVariants>;
  isDisabled?: boolean;
}

export function RoundButton({ icon, label, onPress, variant = 'tinted', isDisabled }: RoundButtonProps) {
  const colors = getVariants(useAppTheme().palette)[variant];

  return (
    <IconButton
      icon={icon}
      size={sizes.icon}
      iconColor={colors.icon}
      containerColor={colors.fill}
      disabled={isDisabled}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, margin: 0, borderRadius: radius.pill },
});
