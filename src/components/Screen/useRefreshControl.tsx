import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { brand } from '@/theme';

/** Spins only for the user's pull, not for background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined, isOnBand: boolean) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  const refreshContent = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      colors={[brand.blue]}
      tintColor={isOnBand ? brand.white : brand.blue}
      style={styles.aboveBand}
    />
  );
}

const styles = StyleSheet.create({ aboveBand: { zIndex: 1 } });
