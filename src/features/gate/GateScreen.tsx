import { router } from 'expo-router';
import { useState } from 'react';

import type { Unit } from '@/api/services/account';
import type { GatePass } from '@/api/services/passes';
import type { Tenant } from '@/api/services/tenants';
import { Button } from '@/components/Button/Button';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { usePermitsQuery } from '@/hooks/queries/passes';
import { useTenantsQuery } from '@/hooks/queries/tenants';
import { t } from '@/i18n';

import { MyPassCard } from './myPass/MyPassCard';
import { getNoPermitsState, PermitRow } from './permits/PermitRow';
import { getNoTenantsState, TenantRow } from './tenants/TenantRow';

function GateContent({ unit }: { unit: Unit }) {
  const [isTenantTab, setIsTenantTab] = useState(false);
  const permitsQuery = usePermitsQuery(unit.id);
  const tenantsQuery = useTenantsQuery(unit.id);
  const tabs = [
    { value: false, label: t('gate.permits.tab') },
    { value: true, label: t('gate.tenants.tab') },
  ];
  const addButton = (
    <Button
      variant="onBand"
      isCompact
      icon="add"
      label={t(isTenantTab ? 'gate.tenants.add' : 'gate.permits.new')}
      onPress={() => router.push(isTenantTab ? '/tenants/new' : '/permits/new')}
    />
  );

  return (
    <ListScreen title={t('gate.title')} hasBackButton={false} trailing={addButton}>
      {/* One list for both tabs, so that switching keeps the scroll position. */}
      <QueryList<GatePass | Tenant>
        hasOverlap
        query={isTenantTab ? tenantsQuery : permitsQuery}
        empty={isTenantTab ? getNoTenantsState() : getNoPermitsState()}
        renderRow={(item) => ('gatePass' in item ? <TenantRow tenant={item} /> : <PermitRow permit={item} />)}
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
