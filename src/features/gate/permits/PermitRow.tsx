import { router } from 'expo-router';

import type { GatePass } from '@/api/services/passes';
import type { EmptyStateProps } from '@/components/EmptyState/EmptyState';
import { CardRow } from '@/components/ListRow/ListRow';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime } from '@/utils/compoundTime';
import { joinDetails } from '@/utils/text';

import { PassStatusChip, usePassStatus } from '../PassStatusChip';
import { formatPermitWindow } from '../passTimes';

export function getNoPermitsState(): EmptyStateProps {
  return {
    icon: 'people',
    title: t('gate.permits.emptyTitle'),
    message: t('gate.permits.emptyMessage'),
    action: { label: t('home.invite'), icon: 'person-add', onPress: () => router.push('/permits/new') },
  };
}

export function PermitRow({ permit }: { permit: GatePass }) {
  const now = useCompoundNow();
  const status = usePassStatus(permit);
  const subtitle =
    status === 'used' && permit.lastEntryAt
      ? t('gate.permits.entered', { time: formatDayAndTime(permit.lastEntryAt, now) })
      : joinDetails(
          formatPermitWindow(permit.validFrom, permit.validTo, now),
          t('common.people', { count: permit.partySize }),
        );

  return (
    <CardRow
      icon={permit.partySize > 1 ? 'people' : 'person'}
      tone={status === 'active' || permit.isInside ? 'primary' : 'neutral'}
      title={permit.holderName}
      subtitle={subtitle}
      chip={<PassStatusChip pass={permit} />}
      onPress={() => router.push(`/permits/${permit.id}`)}
    />
  );
}
