import type { ServerAddresses } from '@/services/types';

/** The server runs on the machine that serves the bundle. */
export function getServerAddresses(host: string): ServerAddresses {
  return {
    apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`,
    socketUrl: `ws://${host}:${process.env.EXPO_PUBLIC_SOCKET_PORT}/ws`,
  };
}
