import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Language } from '@/i18n';

export interface Locale {
  getPhoneLanguage(): Language;
  isLayoutRtl(): boolean;
  /** Stores the direction for the next start. */
  setLayoutRtl(isRtl: boolean): void;
  restartApp(): Promise<void>;
}

export const deviceLocale: Locale = {
  getPhoneLanguage: () => (getLocales()[0].languageCode === 'ar' ? 'ar' : 'en'),
  isLayoutRtl: () => I18nManager.isRTL,
  setLayoutRtl(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  restartApp: () => reloadAppAsync(),
};
