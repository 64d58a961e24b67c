import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radius, shadows, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { layoutStyles, Row } from '../Layout/Layout';

/** The library keeps the latest toast mounted after it has slid off the screen. */
function ToastCard({ tone, message, isVisible }: { tone: 'success' | 'danger'; message?: string; isVisible: boolean }) {
  const { palette } = useAppTheme();
  if (!message) return null;

  return (
    <Row testID="toast" aria-hidden={!isVisible} style={[styles.toast, { backgroundColor: palette.tones[tone].tint }]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
      <AppText variant="label" tone={tone} style={layoutStyles.shrinkable}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastCard tone="success" message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastCard tone="danger" message={text1} isVisible={isVisible} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, padding: spacing.lg, borderRadius: radius.card, boxShadow: shadows.raised },
});
