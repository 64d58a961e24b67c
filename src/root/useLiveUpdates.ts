import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { listenForChanges } from '@/api/liveUpdates';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useRuntime';

/** Changes within this time cause one refetch, so that a busy gate does not flood a staff phone. */
const COALESCING_DELAY_MS = 500;

/** Listens while the app is in the foreground and online, and refetches everything after a gap. */
export function useLiveUpdates(isEnabled: boolean): void {
  const { socketUrl } = useServices().server;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const shouldListen = isEnabled && isOnline && isAppActive;
  const hasListened = useRef(false);

  useEffect(() => {
    if (!shouldListen) return;
    const changedResources = new Set<string>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refetchAll(): void {
      void queryClient.invalidateQueries(
        { predicate: ({ queryKey }) => queryKey[0] !== 'owner-code' },
        { cancelRefetch: false },
      );
    }

    function refetchChanged(): void {
      for (const resource of changedResources) void queryClient.invalidateQueries({ queryKey: [resource] });
      changedResources.clear();
      timer = undefined;
    }

    if (hasListened.current) refetchAll();
    hasListened.current = true;
    const stopListening = listenForChanges(socketUrl, {
      onGap: refetchAll,
      onChange(resources) {
        resources.forEach((resource) => changedResources.add(resource));
        timer ??= setTimeout(refetchChanged, COALESCING_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [shouldListen, socketUrl, queryClient]);
}
