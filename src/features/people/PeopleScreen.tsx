import { router } from 'expo-router';
import { useState } from 'react';

import type { Person, PersonFilter } from '@/api/services/users';
import { Button } from '@/components/Button/Button';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { CardRow } from '@/components/ListRow/ListRow';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { SearchField } from '@/components/SearchField/SearchField';
import { usePeopleQuery } from '@/hooks/queries/users';
import { t } from '@/i18n';
import { isolateLtr, joinDetails } from '@/utils/text';

import { PersonSheet } from './PersonSheet';
import { UserStatusChip } from './UserStatusChip';

const FILTERS = {
  all: {},
  owner: { role: 'owner' },
  guard: { role: 'guard' },
  staff: { role: 'staff' },
  disabled: { status: 'disabled' },
} satisfies Record<string, PersonFilter>;

type FilterName = keyof typeof FILTERS;

function PersonRow({ person, onPress }: { person: Person; onPress(): void }) {
  const unitLabels = person.units.map((unit) => isolateLtr(unit.label)).join(t('common.listSeparator'));

  return (
    <CardRow
      leading={<InitialsAvatar name={person.fullName} />}
      title={person.fullName}
      subtitle={joinDetails(t(`account.roles.${person.role}`), unitLabels)}
      chip={person.status === 'approved' ? undefined : <UserStatusChip status={person.status} />}
      onPress={onPress}
    />
  );
}

export function PeopleScreen() {
  const [search, setSearch] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [selectedPerson, setSelectedPerson] = useState<Person>();
  const query = usePeopleQuery({ search, ...FILTERS[filterName] });
  const filterOptions = (Object.keys(FILTERS) as FilterName[]).map((value) => ({
    value,
    label: t(`administration.people.filters.${value}`),
  }));

  return (
    <ListScreen
      title={t('administration.people.title')}
      footer={
        <Button icon="person-add" label={t('staff.employee.title')} onPress={() => router.push('/staff/people/new')} />
      }
    >
      <QueryList
        hasOverlap
        query={query}
        header={
          <>
            <SearchField placeholder={t('administration.people.search')} onSearch={setSearch} />
            <FilterChips options={filterOptions} value={filterName} onChange={setFilterName} />
          </>
        }
        isFiltered={search !== '' || filterName === 'disabled'}
        empty={{
          icon: 'people',
          title: t('administration.people.emptyTitle'),
          message: t('administration.people.emptyMessage'),
        }}
        renderRow={(person) => <PersonRow person={person} onPress={() => setSelectedPerson(person)} />}
      />
      {selectedPerson && <PersonSheet person={selectedPerson} onClose={() => setSelectedPerson(undefined)} />}
    </ListScreen>
  );
}
