import { useQueryClient } from '@tanstack/react-query';
import { type ErrorBoundaryProps, router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { Screen } from '@/components/Screen/Screen';
import { t } from '@/i18n';

/** Retry mounts the navigator again, so it opens the first screen. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const queryClient = useQueryClient();

  // A cached response that caused the error would cause it again. What the gate needs offline is kept.
  function retryWithoutCache() {
    queryClient.removeQueries({ predicate: (query) => query.meta?.persistence !== 'essential' });
    void retry();
  }

  return (
    <Screen title={t('common.appName')} hasBackButton={false}>
      <StatusBar style="light" />
      <Card>
        <EmptyState
          icon="warning"
          tone="danger"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: retryWithoutCache }}
        />
      </Card>
    </Screen>
  );
}

export function NotFoundScreen() {
  return (
    <Screen title={t('common.appName')}>
      <Card>
        <EmptyState
          icon="compass"
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
        />
      </Card>
    </Screen>
  );
}
