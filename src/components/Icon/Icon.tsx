import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { isRtl } from '@/i18n';
import { sizes, type Tone, useAppTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_NAME = /back$|forward$|^(enter|exit|log-out|send)/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = sizes.icon, tone = 'neutral', color }: IconProps) {
  const { palette } = useAppTheme();
  const isMirrored = isRtl() && DIRECTIONAL_NAME.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.tones[tone].color}
      style={isMirrored && styles.mirrored}
    />
  );
}

/** Draws the `icon` prop of Paper's components from Ionicons. Paper calls it as a function, not as a component. */
export function renderPaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return <Icon name={name as IconName} size={size} color={color} />;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
