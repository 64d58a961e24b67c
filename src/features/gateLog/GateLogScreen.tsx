import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { GateEvent } from '@/api/services/gateEvents';
import { Button } from '@/components/Button/Button';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { SearchField } from '@/components/SearchField/SearchField';
import { GateEventRow } from '@/features/guard';
import { useExportGateLogMutation, useGateLogQuery } from '@/hooks/queries/gateEvents';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime } from '@/utils/compoundTime';
import { isolateLtr } from '@/utils/text';
import { showErrorToast } from '@/utils/toasts';

import { GateEventSheet } from './GateEventSheet';
import { type FilterChoices, GateLogFilters, hasChoice } from './GateLogFilters';

export function GateLogScreen() {
  const { unitId, unitLabel } = useLocalSearchParams<{ unitId?: string; unitLabel?: string }>();
  const now = useCompoundNow();
  const [search, setSearch] = useState('');
  const [choices, setChoices] = useState<FilterChoices>(
    unitId && unitLabel ? { unit: { id: unitId, label: isolateLtr(unitLabel) } } : {},
  );
  const [selectedEvent, setSelectedEvent] = useState<GateEvent>();
  const filter = {
    search,
    ...choices.dates,
    unitId: choices.unit?.id,
    guardId: choices.guard?.id,
    direction: choices.direction,
    result: choices.result,
  };
  const query = useGateLogQuery(filter);
  const exportLog = useExportGateLogMutation();

  const exportButton = (
    <Button
      variant="onBand"
      isCompact
      icon="download-outline"
      label={t('guard.records.export')}
      isBusy={exportLog.isPending}
      isDisabled={!query.data?.length}
      onPress={() => exportLog.mutate(filter, { onError: () => showErrorToast(t('guard.records.exportFailed')) })}
    />
  );
  return (
    <ListScreen title={t('guard.records.title')} trailing={exportButton}>
      <QueryList
        hasOverlap
        query={query}
        header={
          <>
            <SearchField placeholder={t('guard.records.search')} onSearch={setSearch} />
            <GateLogFilters choices={choices} onChange={setChoices} />
          </>
        }
        isFiltered={search !== '' || hasChoice(choices)}
        empty={{ icon: 'list', title: t('guard.records.emptyTitle'), message: t('guard.records.emptyMessage') }}
        renderRow={(event) => (
          <GateEventRow event={event} time={formatDayAndTime(event.at, now)} onPress={() => setSelectedEvent(event)} />
        )}
      />
      {selectedEvent && <GateEventSheet event={selectedEvent} onClose={() => setSelectedEvent(undefined)} />}
    </ListScreen>
  );
}
