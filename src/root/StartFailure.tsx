import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { AppText } from '@/components/AppText/AppText';
import { BannerScreen } from '@/components/BannerHeader/BannerScreen';
import { Button } from '@/components/Button/Button';
import { t } from '@/i18n';
import { createAppTheme } from '@/theme';

/** Shown when the keychain, storage or fonts cannot be read, so it uses neither the store nor the icon font. */
export function StartFailure({ onRetry }: { onRetry(): void }) {
  const theme = createAppTheme(useColorScheme() === 'dark');

  return (
    <KeyboardProvider>
      <PaperProvider theme={theme}>
        <StatusBar style="light" />
        <BannerScreen title={t('common.startFailure.title')}>
          <AppText tone="neutral" isCentered>
            {t('common.startFailure.message')}
          </AppText>
          <Button label={t('common.retry')} onPress={onRetry} />
          <AppText variant="caption" tone="neutral" isCentered>
            {t('common.startFailure.hint')}
          </AppText>
        </BannerScreen>
      </PaperProvider>
    </KeyboardProvider>
  );
}
