import * as Linking from 'expo-linking';

export interface Links {
  openDialer(phoneNumber: string): Promise<void>;
  openSettings(): Promise<void>;
}

export const deviceLinks: Links = {
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
  openSettings: () => Linking.openSettings(),
};
