import { AppRoot } from '@/root/AppRoot';
import { createDeviceServices } from '@/services/createDeviceServices';
import Constants from 'expo-constants';

import { createFakePushService } from './createFakePushService';
import { getServerAddresses } from './serverAddresses';

const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const server = getServerAddresses(metroHost);
// A real push needs Apple or Firebase credentials and a gateway.
const services = { ...createDeviceServices(server), push: createFakePushService(server.apiUrl, 'granted') };

export function PhoneRoot() {
  return <AppRoot services={services} />;
}
