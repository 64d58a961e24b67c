import { createContext, type PropsWithChildren, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IsInsetConsumedContext = createContext(false);

/** Set `isConsumed` when a tab bar or footer below `children` applies the bottom inset. */
export function BottomInsetScope({ isConsumed, children }: PropsWithChildren<{ isConsumed: boolean }>) {
  const isConsumedByAncestor = use(IsInsetConsumedContext);
  return <IsInsetConsumedContext value={isConsumed || isConsumedByAncestor}>{children}</IsInsetConsumedContext>;
}

/** The bottom inset of scrolled content. An overlay covers the bars, so it reads useSafeAreaInsets instead. */
export function useContentBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(IsInsetConsumedContext) ? 0 : bottom;
}
