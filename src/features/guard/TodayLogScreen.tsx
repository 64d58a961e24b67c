import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { GateEvent } from '@/api/services/gateEvents';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { SearchField } from '@/components/SearchField/SearchField';
import { useTodayLogQuery } from '@/hooks/queries/gateEvents';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { DATE_FORMAT, formatClock } from '@/utils/compoundTime';

import { GateEventRow } from './GateEventRow';
import { ManualExitDialog } from './ManualExitDialog';

function TodayLog() {
  const [search, setSearch] = useState('');
  const query = useTodayLogQuery(useCompoundNow().format(DATE_FORMAT), search);
  const [selectedEntry, setSelectedEntry] = useState<GateEvent>();

  return (
    <>
      <QueryList
        hasOverlap
        query={query}
        header={<SearchField placeholder={t('guard.records.search')} onSearch={setSearch} />}
        isFiltered={search !== ''}
        empty={{ icon: 'list', title: t('guard.log.emptyTitle'), message: t('guard.log.emptyMessage') }}
        renderRow={(event) => (
          <GateEventRow
            event={event}
            time={formatClock(event.at)}
            onPress={event.isInsideWithoutPass ? () => setSelectedEntry(event) : undefined}
          />
        )}
      />
      {selectedEntry && <ManualExitDialog entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />}
    </>
  );
}

/** The log is unmounted behind the Scan tab, where every entry at any gate would otherwise refetch it. */
export function TodayLogScreen() {
  const isFocused = useIsFocused();

  return (
    <ListScreen title={t('guard.tabs.today')} hasBackButton={false}>
      {isFocused && <TodayLog />}
    </ListScreen>
  );
}
