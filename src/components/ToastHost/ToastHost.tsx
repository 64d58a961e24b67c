import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radius, shadows, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { layoutStyles, Row } from '../Layout/Layout';

function ToastCard({ tone, message }: { tone: 'success' | 'danger'; message?: string }) {
  const { palette } = useAppTheme();
  if (!message) return null;

  return (
    <Row testID="toast" style={[styles.toast, { backgroundColor: palette.tones[tone].tint }]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
      <AppText variant="label" tone={tone} style={layoutStyles.shrinkable}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  error: ({ text1 }) => <ToastCard tone="danger" message={text1} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, padding: spacing.lg, borderRadius: radius.card, boxShadow: shadows.raised },
});
