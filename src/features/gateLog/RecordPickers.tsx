import { useState } from 'react';

import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { QueryFallback } from '@/components/QueryState/QueryFallback';
import { SearchField } from '@/components/SearchField/SearchField';
import { Sheet } from '@/components/Sheet/Sheet';
import type { ListQuery } from '@/hooks/queries/shared';
import { useUnitsQuery } from '@/hooks/queries/units';
import { usePeopleQuery } from '@/hooks/queries/users';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';

export interface PickedRecord {
  id: string;
  label: string;
}

interface PickerProps {
  /** Undefined clears the filter. */
  onPick(record: PickedRecord | undefined): void;
  onClose(): void;
}

interface RecordPickerProps<Item> extends PickerProps {
  title: string;
  placeholder: string;
  clearLabel: string;
  query: ListQuery<Item>;
  getLabel(item: Item): string;
  onSearch(text: string): void;
}

function RecordPicker<Item extends { id: string }>({
  title,
  placeholder,
  clearLabel,
  query,
  getLabel,
  onSearch,
  onPick,
  onClose,
}: RecordPickerProps<Item>) {
  const records = query.data?.map((item) => ({ id: item.id, label: getLabel(item) }));

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField placeholder={placeholder} onSearch={onSearch} />
      <RowGroup>
        <ListRow title={clearLabel} onPress={() => onPick(undefined)} />
        {records?.map((record) => (
          <ListRow key={record.id} title={record.label} onPress={() => onPick(record)} />
        ))}
      </RowGroup>
      {!records && <QueryFallback query={query} />}
      {records?.length === 0 && <Note text={t('common.noMatchTitle')} />}
      {query.hasNextPage && <Note text={t('guard.records.refineSearch')} />}
    </Sheet>
  );
}

export function UnitPicker(props: PickerProps) {
  const [search, setSearch] = useState('');

  return (
    <RecordPicker
      {...props}
      title={t('common.unit')}
      placeholder={t('guard.records.searchUnits')}
      clearLabel={t('guard.records.allUnits')}
      query={useUnitsQuery(search)}
      getLabel={(unit) => isolateLtr(unit.label)}
      onSearch={setSearch}
    />
  );
}

export function GuardPicker(props: PickerProps) {
  const [search, setSearch] = useState('');

  return (
    <RecordPicker
      {...props}
      title={t('guard.records.guard')}
      placeholder={t('administration.people.search')}
      clearLabel={t('guard.records.allGuards')}
      query={usePeopleQuery({ search, role: 'guard' })}
      getLabel={(guard) => guard.fullName}
      onSearch={setSearch}
    />
  );
}
