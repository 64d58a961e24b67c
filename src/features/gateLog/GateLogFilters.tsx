import { useState } from 'react';

import type { GateLogFilter } from '@/api/services/gateEvents';
import { Button } from '@/components/Button/Button';
import { FilterPill } from '@/components/FilterPill/FilterPill';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { OptionSheet } from '@/components/Sheet/OptionSheet';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';

import { type DateRange, DateRangeSheet, formatDateRange } from './DateRangeSheet';
import { GuardPicker, type PickedRecord, UnitPicker } from './RecordPickers';

export interface FilterChoices {
  dates?: DateRange;
  unit?: PickedRecord;
  guard?: PickedRecord;
  direction?: GateLogFilter['direction'];
  result?: GateLogFilter['result'];
}

export function hasChoice(choices: FilterChoices): boolean {
  return Object.values(choices).some(Boolean);
}

export function GateLogFilters({
  choices,
  onChange,
}: {
  choices: FilterChoices;
  onChange(choices: FilterChoices): void;
}) {
  const now = useCompoundNow();
  const [openSheet, setOpenSheet] = useState<keyof FilterChoices>();
  const closeSheet = () => setOpenSheet(undefined);
  const { dates, unit, guard, direction, result } = choices;

  function applyChange(change: FilterChoices) {
    closeSheet();
    onChange({ ...choices, ...change });
  }

  return (
    <Row gap="sm" style={layoutStyles.wrapping}>
      <FilterPill
        label={t('guard.records.dates')}
        value={dates && formatDateRange(dates, now)}
        onPress={() => setOpenSheet('dates')}
      />
      <FilterPill label={t('common.unit')} value={unit?.label} onPress={() => setOpenSheet('unit')} />
      <FilterPill label={t('guard.records.guard')} value={guard?.label} onPress={() => setOpenSheet('guard')} />
      <FilterPill
        label={t('guard.records.direction')}
        value={direction && t(`guard.log.directions.${direction}`)}
        onPress={() => setOpenSheet('direction')}
      />
      <FilterPill
        label={t('guard.records.result')}
        value={result && t(`guard.records.results.${result}`)}
        onPress={() => setOpenSheet('result')}
      />
      {hasChoice(choices) && (
        <Button variant="text" isCompact label={t('guard.records.clearFilters')} onPress={() => onChange({})} />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet value={dates} onChange={(value) => applyChange({ dates: value })} onClose={closeSheet} />
      )}
      {openSheet === 'unit' && <UnitPicker onPick={(value) => applyChange({ unit: value })} onClose={closeSheet} />}
      {openSheet === 'guard' && <GuardPicker onPick={(value) => applyChange({ guard: value })} onClose={closeSheet} />}
      {openSheet === 'direction' && (
        <OptionSheet<FilterChoices['direction']>
          title={t('guard.records.direction')}
          options={[
            { value: undefined, label: t('guard.records.anyDirection') },
            { value: 'in', label: t('guard.log.directions.in') },
            { value: 'out', label: t('guard.log.directions.out') },
          ]}
          value={direction}
          onChange={(value) => applyChange({ direction: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'result' && (
        <OptionSheet<FilterChoices['result']>
          title={t('guard.records.result')}
          options={[
            { value: undefined, label: t('guard.records.anyResult') },
            { value: 'ok', label: t('guard.records.results.ok') },
            { value: 'denied', label: t('guard.records.results.denied') },
          ]}
          value={result}
          onChange={(value) => applyChange({ result: value })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
