import type { PropsWithChildren } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '@/theme';

import { Column } from '../Layout/Layout';

/** The screen's main action, fixed at the bottom and above the keyboard. */
export function ScreenFooter({ onLayout, children }: PropsWithChildren<{ onLayout?(event: LayoutChangeEvent): void }>) {
  const { palette } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const surface = { backgroundColor: palette.card, borderColor: palette.divider, paddingBottom: bottom + spacing.md };

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Column gap="sm" onLayout={onLayout} style={[styles.footer, surface]}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
