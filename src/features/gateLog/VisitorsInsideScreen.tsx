import { useState } from 'react';

import type { GateEvent } from '@/api/services/gateEvents';
import { CardRow } from '@/components/ListRow/ListRow';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip/StatusChip';
import { formatHolderName } from '@/features/guard';
import { useVisitorsInsideQuery } from '@/hooks/queries/gateEvents';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatAge } from '@/utils/compoundTime';
import { isolateLtr, joinDetails } from '@/utils/text';

import { GateEventSheet } from './GateEventSheet';

function getVisitStatus({ gatePass }: GateEvent): StatusChipProps {
  if (!gatePass) return { tone: 'warning', label: t('guard.inside.noPass') };
  if (gatePass.isOverstaying) return { tone: 'danger', label: t('guard.inside.overstay') };
  return { tone: 'success', label: t('guard.inside.present') };
}

function VisitorRow({ entry, onPress }: { entry: GateEvent; onPress(): void }) {
  const now = useCompoundNow();
  const overstayStart = entry.gatePass?.isOverstaying && entry.gatePass.validTo;
  const status = getVisitStatus(entry);
  const party = joinDetails(
    entry.unitLabel && isolateLtr(entry.unitLabel),
    t('common.people', { count: entry.partySize ?? 1 }),
  );
  const timing = overstayStart
    ? t('guard.inside.ended', { age: formatAge(overstayStart, now) })
    : t('guard.inside.entered', { age: formatAge(entry.at, now) });

  return (
    <CardRow
      icon={overstayStart ? 'alarm' : 'walk'}
      tone={status.tone}
      title={formatHolderName(entry)}
      subtitle={`${party}\n${timing}`}
      chip={<StatusChip {...status} />}
      onPress={onPress}
    />
  );
}

export function VisitorsInsideScreen() {
  const query = useVisitorsInsideQuery();
  const [selectedEntry, setSelectedEntry] = useState<GateEvent>();

  return (
    <ListScreen title={t('guard.inside.title')}>
      <QueryList
        hasOverlap
        query={query}
        empty={{
          icon: 'walk',
          tone: 'success',
          title: t('guard.inside.emptyTitle'),
          message: t('guard.inside.emptyMessage'),
        }}
        renderRow={(entry) => <VisitorRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
      />
      {selectedEntry && <GateEventSheet event={selectedEntry} onClose={() => setSelectedEntry(undefined)} />}
    </ListScreen>
  );
}
