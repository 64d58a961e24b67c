import type { UseQueryResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';

import { Card } from '../Card/Card';
import { EmptyState } from '../EmptyState/EmptyState';

import { Skeleton, type SkeletonShape } from './Skeleton';

export interface QueryStatus extends Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> {
  refetch(): Promise<unknown>;
}

/** What stands in for a query without data: its offline, missing, error or loading state. */
export function QueryFallback({ query, shape = 'rows' }: { query: QueryStatus; shape?: SkeletonShape }) {
  if (query.isPaused) {
    return (
      <Card>
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t('common.offlineTitle')}
          message={t('common.offlineMessage')}
        />
      </Card>
    );
  }
  if (query.error?.code === 'not_found') {
    return (
      <Card>
        <EmptyState
          icon="file-tray"
          tone="neutral"
          title={t('common.missingRecordTitle')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      </Card>
    );
  }
  if (query.error) {
    return (
      <Card>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('common.loadFailed')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), isBusy: query.isFetching, onPress: query.refetch }}
        />
      </Card>
    );
  }
  return <Skeleton shape={shape} />;
}
