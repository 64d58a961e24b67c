import { type ErrorBoundaryProps, router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Screen } from '@/components/Screen/Screen';
import { t } from '@/i18n';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen title={t('common.appName')} hasBackButton={false} hasOverlap={false}>
      <EmptyState
        icon="warning"
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  return (
    <Screen title={t('common.appName')} hasOverlap={false}>
      <EmptyState
        icon="compass"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
