import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** With `isConsumed`, children read a bottom inset of 0, because a tab bar or footer below them applies it. */
export function BottomInsetScope({ isConsumed, children }: PropsWithChildren<{ isConsumed: boolean }>) {
  const insets = useSafeAreaInsets();

  return (
    <SafeAreaInsetsContext value={isConsumed ? { ...insets, bottom: 0 } : insets}>{children}</SafeAreaInsetsContext>
  );
}
