import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/CountBadge/CountBadge';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { useNotificationsQuery } from '@/hooks/queries/notifications';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';
import { countUnread } from '@/utils/unread';

export function InboxButton() {
  const count = countUnread(useNotificationsQuery().data);
  const label = joinDetails(t('notifications.title'), count > 0 && t('news.unreadCount', { count }));

  return (
    <View>
      <RoundButton icon="notifications" variant="yellow" label={label} onPress={() => router.push('/notifications')} />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -spacing.xs, end: -spacing.xs } });
