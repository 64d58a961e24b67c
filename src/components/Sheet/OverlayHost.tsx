import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { layoutStyles } from '../Layout/Layout';

interface OverlayStack {
  /** The open overlays, with the topmost last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Draws overlays above `children`, which it hides from screen readers while any is open.
 * `aria-modal` is not enough: Android ignores it, and iOS applies it only to the sibling views.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={layoutStyles.flexible}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Keeps the calling overlay on the stack while it is mounted. `isCovered` is true under a later overlay. */
export function useOverlayStackEntry(): { isCovered: boolean } {
  const id = useId();
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error('An Overlay must be rendered inside an OverlayHost.');
  const { overlayIds, setOverlayIds } = stack;

  useLayoutEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return { isCovered: overlayIds.slice(0, -1).includes(id) };
}
