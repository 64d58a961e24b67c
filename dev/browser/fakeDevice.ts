/** Stand-ins that need no screen. Those without a browser equivalent log to the console, which tests read. */
import type { Connectivity } from '@/services/connectivity';
import type { Display } from '@/services/display';
import type { Haptics } from '@/services/haptics';
import type { Links } from '@/services/links';
import type { Locale } from '@/services/locale';
import type { TokenStorage } from '@/services/tokenStorage';

export const fakeConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

export const fakeDisplay: Display = {
  async brightenScreen() {
    console.info('Display: full brightness');
    return async () => console.info('Display: restored');
  },
  setNativeTheme: (theme) => console.info(`Display: ${theme} theme`),
};

export const fakeHaptics: Haptics = { playSignal: async (signal) => console.info(`Haptics: ${signal}`) };

export const fakeLinks: Links = {
  openDialer: async (phoneNumber) => console.info(`Dialer: ${phoneNumber}`),
  openSettings: async () => console.info('Settings: opened'),
};

export const fakeLocale: Locale = {
  getPhoneLanguage: () => (navigator.language.startsWith('ar') ? 'ar' : 'en'),
  isLayoutRtl: () =>
    (localStorage.getItem('fakeDirection') ?? (navigator.language.startsWith('ar') ? 'rtl' : 'ltr')) === 'rtl',
  setLayoutRtl: (isRtl) => localStorage.setItem('fakeDirection', isRtl ? 'rtl' : 'ltr'),
  restartApp: async () => location.reload(),
};

export const fakeTokenStorage: TokenStorage = {
  async readToken() {
    if (localStorage.getItem('fakeKeychain') === 'locked') throw new Error('The keychain is locked.');
    return localStorage.getItem('fakeToken');
  },
  saveToken: async (token) => localStorage.setItem('fakeToken', token),
  deleteToken: async () => localStorage.removeItem('fakeToken'),
};
