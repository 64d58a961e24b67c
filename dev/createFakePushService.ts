import type { PermissionState } from '@/services/permissions';
import type { PushService } from '@/services/push';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const HANDLE_KEY = 'fakePushHandle';
const POLL_INTERVAL_MS = 2_000;

interface FakePush {
  notification_id: string;
  title: string;
  body: string;
}

/**
 * Collects what the server's fake sender sent to this phone, and logs each push to the console.
 * Call `tapLatestPush()` in the console to open the latest one.
 */
export function createFakePushService(apiUrl: string, permission: PermissionState): PushService {
  let latestPush: FakePush | undefined;

  async function collectPushes(): Promise<FakePush[]> {
    const handle = await AsyncStorage.getItem(HANDLE_KEY);
    return handle ? (await fetch(`${apiUrl}/dev/pushes/${handle}`)).json() : [];
  }

  return {
    platform: 'android',
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async register() {
      const handle = (await AsyncStorage.getItem(HANDLE_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(HANDLE_KEY, handle);
      return handle;
    },
    unregister: () => AsyncStorage.removeItem(HANDLE_KEY),
    onReceive(listener) {
      const timer = setInterval(async () => {
        // A phone that is offline receives nothing.
        for (latestPush of await collectPushes().catch(() => [])) {
          console.info(`Push: ${latestPush.title} – ${latestPush.body}`);
          listener();
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    onOpen(listener) {
      Object.assign(globalThis, { tapLatestPush: () => latestPush && listener(latestPush.notification_id) });
      return () => undefined;
    },
  };
}
