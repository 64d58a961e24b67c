import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { radius, spacing, useAppTheme } from '@/theme';

export function UnreadDot() {
  const backgroundColor = useAppTheme().palette.tones.primary.color;
  return (
    <View accessible role="img" aria-label={t('notifications.unread')} style={[styles.dot, { backgroundColor }]} />
  );
}

const styles = StyleSheet.create({ dot: { width: spacing.md, height: spacing.md, borderRadius: radius.pill } });
