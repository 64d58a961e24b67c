import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default probe is a Google address. What matters here is the compound's server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  // iOS reports no change that happened while the app was in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return {
    // Null means not yet known, and must not block requests.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
