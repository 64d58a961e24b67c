import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

const BRAND_NAVY = '#0A2A5E';
const APPLICATION_ID = 'app.geeran.mobile';

/** Returns the configuration with file paths relative to `projectRoot`, so that dev/ can reuse it. */
export function createAppConfig(projectRoot: string): ExpoConfig {
  const resolveAsset = (name: string) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;

  return {
    name: 'Geeran',
    slug: 'geeran',
    scheme: 'geeran',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icons/icon.png'),
    locales: { en: resolveAsset('locales/en.json'), ar: resolveAsset('locales/ar.json') },
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: { foregroundImage: resolveAsset('icons/mark.png'), backgroundColor: BRAND_NAVY },
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_SETTINGS',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: resolveAsset('icons/mark.png'), imageWidth: 240, backgroundColor: BRAND_NAVY }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'ar'] }],
      [
        'expo-notifications',
        { icon: resolveAsset('icons/notification.png'), color: BRAND_NAVY, defaultChannel: 'default' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      '@react-native-community/datetimepicker',
    ],
    experiments: { reactCompiler: true },
  };
}

export default createAppConfig(__dirname);
