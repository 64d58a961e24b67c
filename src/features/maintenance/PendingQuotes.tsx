import { router } from 'expo-router';

import { CardRow } from '@/components/ListRow/ListRow';
import { useMaintenanceRequestsQuery } from '@/hooks/queries/maintenance';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { formatMoney, isolateLtr, joinDetails } from '@/utils/text';

import { CATEGORY_ICONS } from './categories';

const MAX_ROW_COUNT = 3;

/** The quotes that await the owner's answer, in any of their units. */
export function PendingQuotes() {
  const { units } = useAccount();
  const requests = useMaintenanceRequestsQuery({ status: 'quoted' }).data ?? [];

  return requests
    .slice(0, MAX_ROW_COUNT)
    .map(({ id, category, cost, unitLabel }) => (
      <CardRow
        key={id}
        icon={CATEGORY_ICONS[category].icon}
        tone="warning"
        title={t('maintenance.quoteReady', { cost: formatMoney(cost!) })}
        subtitle={joinDetails(
          t(`maintenance.categories.${category}`),
          units.length > 1 && isolateLtr(unitLabel),
          t('maintenance.awaitingAnswer'),
        )}
        onPress={() => router.push(`/maintenance/${id}`)}
      />
    ));
}
