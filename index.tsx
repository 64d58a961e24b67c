import { registerRootComponent } from 'expo';

import { AppRoot } from '@/root/AppRoot';
import { createDeviceServices } from '@/services/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is built.');
}
const services = createDeviceServices({ apiUrl, socketUrl: `${apiUrl.replace(/^http/, 'ws')}/ws` });

registerRootComponent(() => <AppRoot services={services} />);
