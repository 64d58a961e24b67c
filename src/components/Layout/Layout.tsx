import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of the parent's main axis. */
  isFlexible?: boolean;
}

export function Row({ gap = 'md', isFlexible, style, ...props }: LayoutProps) {
  return <View {...props} style={[styles.row, gapStyles[gap], isFlexible && layoutStyles.flexible, style]} />;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: LayoutProps) {
  return <View {...props} style={[gapStyles[gap], isFlexible && layoutStyles.flexible, style]} />;
}

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});

const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
