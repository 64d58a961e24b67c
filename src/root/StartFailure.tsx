import { Button, StyleSheet, Text, View } from 'react-native';

import { lightPalette, spacing } from '@/theme';

/** Shown when the keychain, storage or fonts cannot be read. Neither the language nor the theme is known then. */
export function StartFailure({ onRetry }: { onRetry(): void }) {
  return (
    <View style={styles.screen}>
      <Text style={styles.message}>{'Geeran could not start.\nتعذّر تشغيل جيران.'}</Text>
      <Button title="Retry · إعادة المحاولة" onPress={() => onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: lightPalette.page,
  },
  message: { textAlign: 'center', color: lightPalette.text },
});
