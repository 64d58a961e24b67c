import { AppRoot } from '@/root/AppRoot';
import { createDeviceServices } from '@/services/createDeviceServices';
import Constants from 'expo-constants';

import { getServerAddresses } from './serverAddresses';

const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const services = createDeviceServices(getServerAddresses(metroHost));

export function PhoneRoot() {
  return <AppRoot services={services} />;
}
