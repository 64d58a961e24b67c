import { useState } from 'react';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button/Button';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { PickerButton } from '@/components/Form/DateTimeFields';
import { FieldFrame } from '@/components/Form/FieldFrame';
import { Sheet } from '@/components/Sheet/Sheet';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { DATE_FORMAT, formatDay, parseWallTime, type WallTime } from '@/utils/compoundTime';

/** Both days are included. */
export interface DateRange {
  dateFrom: string;
  dateTo: string;
}

export function formatDateRange({ dateFrom, dateTo }: DateRange, now: WallTime): string {
  if (dateFrom === dateTo) return formatDay(dateFrom, now);
  return t('common.time.window', { start: formatDay(dateFrom, now), end: formatDay(dateTo, now) });
}

function buildRecentRange(now: WallTime, firstDaysAgo: number, lastDaysAgo: number): DateRange {
  const formatPastDay = (daysAgo: number) => now.subtract(daysAgo, 'day').format(DATE_FORMAT);
  return { dateFrom: formatPastDay(firstDaysAgo), dateTo: formatPastDay(lastDaysAgo) };
}

interface DayFieldProps {
  label: string;
  day: string | undefined;
  onPick(day: string): void;
}

function DayField({ label, day, onPick }: DayFieldProps) {
  const now = useCompoundNow();

  return (
    <FieldFrame label={label}>
      <PickerButton
        mode="date"
        title={label}
        text={day ? formatDay(day, now) : t('guard.records.chooseDay')}
        value={day ? parseWallTime(day) : now.startOf('day')}
        maximum={now}
        hasError={false}
        onPick={(value) => onPick(value.format(DATE_FORMAT))}
      />
    </FieldFrame>
  );
}

interface DateRangeSheetProps {
  value: DateRange | undefined;
  onChange(value: DateRange | undefined): void;
  onClose(): void;
}

export function DateRangeSheet({ value, onChange, onClose }: DateRangeSheetProps) {
  const now = useCompoundNow();
  const [range, setRange] = useState(value ?? buildRecentRange(now, 0, 0));
  const presets = [
    { label: t('guard.records.anyDate'), value: undefined },
    { label: t('common.time.today'), value: buildRecentRange(now, 0, 0) },
    { label: t('common.time.yesterday'), value: buildRecentRange(now, 1, 1) },
    { label: t('guard.records.lastWeek'), value: buildRecentRange(now, 6, 0) },
  ];
  const currentPreset = presets.find(
    (preset) => preset.value?.dateFrom === value?.dateFrom && preset.value?.dateTo === value?.dateTo,
  );

  // Moving one end past the other takes the other along, so the range is never reversed.
  const pickFirstDay = (day: string) => setRange({ dateFrom: day, dateTo: day > range.dateTo ? day : range.dateTo });
  const pickLastDay = (day: string) => setRange({ dateFrom: day < range.dateFrom ? day : range.dateFrom, dateTo: day });

  return (
    <Sheet title={t('guard.records.dates')} onClose={onClose}>
      <FilterChips
        isWrapping
        options={presets}
        value={currentPreset ? currentPreset.value : value}
        onChange={onChange}
      />
      <DayField
        label={t('guard.records.oneDay')}
        day={value?.dateFrom === value?.dateTo ? value?.dateFrom : undefined}
        onPick={(day) => onChange({ dateFrom: day, dateTo: day })}
      />
      <Divider />
      <DayField label={t('guard.records.from')} day={range.dateFrom} onPick={pickFirstDay} />
      <DayField label={t('guard.records.to')} day={range.dateTo} onPick={pickLastDay} />
      <Button label={t('guard.records.applyDates')} onPress={() => onChange(range)} />
    </Sheet>
  );
}
