import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { useTodayLogQuery } from '@/hooks/queries/gateEvents';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { DATE_FORMAT, formatClock } from '@/utils/compoundTime';

import { GateEventRow } from './GateEventRow';

export function TodayLogScreen() {
  const query = useTodayLogQuery(useCompoundNow().format(DATE_FORMAT));

  return (
    <ListScreen title={t('guard.tabs.today')} hasBackButton={false}>
      <QueryList
        hasOverlap
        query={query}
        empty={{ icon: 'list', title: t('guard.log.emptyTitle'), message: t('guard.log.emptyMessage') }}
        renderRow={(event) => <GateEventRow event={event} time={formatClock(event.at)} />}
      />
    </ListScreen>
  );
}
