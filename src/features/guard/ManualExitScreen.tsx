import { useState } from 'react';

import type { GateEvent } from '@/api/services/gateEvents';
import { ExplanationRow } from '@/components/ExplanationRow/ExplanationRow';
import { CardRow, RowGroup } from '@/components/ListRow/ListRow';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { useVisitorsInsideQuery } from '@/hooks/queries/gateEvents';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime } from '@/utils/compoundTime';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { formatHolderName } from './GateEventRow';
import { ManualExitDialog } from './ManualExitDialog';

function ManualEntryRow({ entry, onPress }: { entry: GateEvent; onPress(): void }) {
  const now = useCompoundNow();
  const arrival = joinDetails(entry.unitLabel && isolateLtr(entry.unitLabel), formatDayAndTime(entry.at, now));

  return (
    <CardRow
      icon="walk"
      tone="warning"
      title={formatHolderName(entry)}
      subtitle={`${arrival}\n${isolateName(entry.manualReason ?? '')}`}
      onPress={onPress}
    />
  );
}

export function ManualExitScreen() {
  const query = useVisitorsInsideQuery();
  const [selectedEntry, setSelectedEntry] = useState<GateEvent>();
  const instruction = (
    <RowGroup>
      <ExplanationRow
        icon="exit"
        tone="primary"
        title={t('guard.manualExit.question')}
        detail={t('guard.manualExit.hint')}
      />
    </RowGroup>
  );

  return (
    <ListScreen title={t('guard.manualExit.title')}>
      <QueryList
        hasOverlap
        query={query}
        header={query.data?.length ? instruction : undefined}
        empty={{
          icon: 'walk',
          tone: 'success',
          title: t('guard.manualExit.emptyTitle'),
          message: t('guard.manualExit.emptyMessage'),
        }}
        renderRow={(entry) => <ManualEntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
      />
      {selectedEntry && <ManualExitDialog entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />}
    </ListScreen>
  );
}
