import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, shadows, spacing, useAppTheme } from '@/theme';

interface CardProps {
  onPress?(): void;
  accessibilityLabel?: string;
  /** Without padding and gap, for content that reaches the card's edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  onPress,
  accessibilityLabel,
  isFlush,
  style,
  contentStyle,
  children,
}: PropsWithChildren<CardProps>) {
  const { palette } = useAppTheme();
  const cardStyle = [styles.card, { backgroundColor: palette.card, borderColor: palette.divider }, style];
  const content = <View style={[!isFlush && styles.content, contentStyle]}>{children}</View>;

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, boxShadow: shadows.card, overflow: 'hidden' },
  content: { padding: spacing.lg, gap: spacing.md },
});
