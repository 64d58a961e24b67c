import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';

import { renderPaperIcon } from '@/components/Icon/Icon';
import { RuntimeContext, useServices } from '@/hooks/useRuntime';
import { useAppSelector } from '@/redux/store';
import { createAppTheme } from '@/theme';

import type { StartedApp } from './startApp';

const PAPER_SETTINGS = { icon: renderPaperIcon };

function ThemedPaperProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector((state) => state.preferences.theme);
  const phoneScheme = useColorScheme();
  const theme = createAppTheme((preference === 'system' ? phoneScheme : preference) === 'dark');
  const { display } = useServices();

  useEffect(() => display.setNativeTheme(preference), [display, preference]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}

export function AppProviders({ app, children }: PropsWithChildren<{ app: StartedApp }>) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <RuntimeContext value={app}>
        <StoreProvider store={app.store}>
          <QueryClientProvider client={app.queryClient}>
            <KeyboardProvider>
              <ThemedPaperProvider>{children}</ThemedPaperProvider>
            </KeyboardProvider>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
