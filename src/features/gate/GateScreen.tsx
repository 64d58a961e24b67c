import { router } from 'expo-router';
import { useState } from 'react';

import type { Unit } from '@/api/services/account';
import type { GatePass } from '@/api/services/passes';
import type { Tenant } from '@/api/services/tenants';
import { Button } from '@/components/Button/Button';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { Column } from '@/components/Layout/Layout';
import { QueryList } from '@/components/QueryList/QueryList';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { ListScreen } from '@/components/Screen/ListScreen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { UnitPill } from '@/components/UnitPill/UnitPill';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { usePermitsQuery } from '@/hooks/queries/passes';
import { useTenantsQuery } from '@/hooks/queries/tenants';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { MyPassCard } from './myPass/MyPassCard';
import { getNoPermitsState, PermitRow } from './permits/PermitRow';
import { getNoTenantsState, TenantRow } from './tenants/TenantRow';

function TitleBarActions({ isTenantTab }: { isTenantTab: boolean }) {
  const { units } = useAccount();
  const addAction = {
    label: t(isTenantTab ? 'gate.tenants.add' : 'gate.permits.new'),
    onPress: () => router.push(isTenantTab ? '/tenants/new' : '/permits/new'),
  };

  if (units.length === 1) return <Button variant="onBand" isCompact icon="add" {...addAction} />;
  return (
    <>
      <UnitPill />
      <RoundButton variant="onBand" icon="add" {...addAction} />
    </>
  );
}

function GateContent({ unit }: { unit: Unit }) {
  const [isTenantTab, setIsTenantTab] = useState(false);
  const permitsQuery = usePermitsQuery(unit.id);
  const tenantsQuery = useTenantsQuery(unit.id);
  const tabs = [
    { value: false, label: t('gate.permits.tab') },
    { value: true, label: t('gate.tenants.tab') },
  ];
  // The server lists current permits first.
  const firstEarlierPermit = permitsQuery.data?.find(({ status, isInside }) => status !== 'active' && !isInside);

  function renderRow(item: GatePass | Tenant) {
    if ('gatePass' in item) return <TenantRow tenant={item} />;
    return (
      <Column>
        {item.id === firstEarlierPermit?.id && <SectionTitle title={t('gate.permits.earlier')} />}
        <PermitRow permit={item} />
      </Column>
    );
  }

  return (
    <ListScreen title={t('gate.title')} hasBackButton={false} trailing={<TitleBarActions isTenantTab={isTenantTab} />}>
      {/* One list for both tabs, so that switching keeps the scroll position. */}
      <QueryList<GatePass | Tenant>
        hasOverlap
        query={isTenantTab ? tenantsQuery : permitsQuery}
        empty={isTenantTab ? getNoTenantsState() : getNoPermitsState()}
        renderRow={renderRow}
        header={
          <>
            <MyPassCard unit={unit} />
            <FilterChips options={tabs} value={isTenantTab} onChange={setIsTenantTab} />
          </>
        }
      />
    </ListScreen>
  );
}

export function GateScreen() {
  return (
    <UnitRequired title={t('gate.title')} hasBackButton={false}>
      {(unit) => <GateContent unit={unit} />}
    </UnitRequired>
  );
}
