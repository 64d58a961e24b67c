import type { PropsWithChildren } from 'react';

import type { MaintenanceRequest } from '@/api/services/maintenance';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Column } from '@/components/Layout/Layout';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { t } from '@/i18n';
import { isolateName } from '@/utils/text';

import { findComment, formatDueCost } from './statuses';

/** The cost and what it covers, or why the request was cancelled. `children` follow the cost. */
export function OutcomeCard({ request, children }: PropsWithChildren<{ request: MaintenanceRequest }>) {
  // An amount does not wrap, so it starts from a size that still fits one line.
  const costVariant = useHasLargeText() ? 'title' : 'amount';
  const cost = formatDueCost(request);
  const cancellationReason = findComment(request, 'cancelled');
  const comment = findComment(request, 'quoted');

  if (cancellationReason) {
    return (
      <Card>
        <Column gap="xs">
          <AppText variant="captionStrong" tone="danger">
            {t('maintenance.detail.cancellationReason')}
          </AppText>
          <AppText isUserText>{cancellationReason}</AppText>
        </Column>
      </Card>
    );
  }
  if (!cost) return null;
  return (
    <Card>
      <Column gap="xxs">
        <AppText variant="caption" tone="neutral">
          {t(request.status === 'completed' ? 'maintenance.detail.finalCost' : 'maintenance.detail.cost')}
        </AppText>
        <AppText variant={costVariant}>{cost}</AppText>
        {request.cost === '0.00' && <AppText tone="success">{t('maintenance.detail.free')}</AppText>}
        {comment ? <AppText tone="neutral">{isolateName(comment)}</AppText> : null}
      </Column>
      {children}
    </Card>
  );
}
