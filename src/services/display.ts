import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Platform } from 'react-native';

export interface Display {
  /** Sets full brightness and keeps the screen awake. Resolves to the function that undoes both. */
  brightenScreen(): Promise<() => Promise<void>>;
  /** Sets the theme of what the system draws, such as pickers. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
}

export const deviceDisplay: Display = {
  async brightenScreen() {
    const earlierBrightness = await Brightness.getBrightnessAsync();
    await Promise.all([Brightness.setBrightnessAsync(1), activateKeepAwakeAsync()]);
    return async () => {
      await deactivateKeepAwake();
      // On Android, setting the earlier value would keep overriding automatic brightness.
      await (Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(earlierBrightness));
    };
  },
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
