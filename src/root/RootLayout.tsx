import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/components/ToastHost/ToastHost';
import { isRtl } from '@/i18n';
import { useAppSelector } from '@/redux/store';
import { useAppTheme } from '@/theme';

export function RootLayout() {
  const { dark, palette } = useAppTheme();
  const isSignedIn = useAppSelector((state) => state.session.isSignedIn);
  const baseTheme = dark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } }}>
      <LocaleProvider direction={isRtl() ? 'rtl' : 'ltr'}>
        {/* Every screen starts with a dark band. */}
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </LocaleProvider>
    </ThemeProvider>
  );
}
