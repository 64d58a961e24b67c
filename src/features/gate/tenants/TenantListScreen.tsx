import { router } from 'expo-router';

import { Button } from '@/components/Button/Button';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { UnitPill } from '@/components/UnitPill/UnitPill';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useTenantsQuery } from '@/hooks/queries/tenants';
import { t } from '@/i18n';

import { getNoTenantsState, TenantRow } from './TenantRow';

function TenantList({ unitId }: { unitId: string }) {
  const addButton = <Button icon="add" label={t('gate.tenants.add')} onPress={() => router.push('/tenants/new')} />;

  return (
    <ListScreen title={t('gate.tenants.tab')} trailing={<UnitPill />} footer={addButton}>
      <QueryList
        hasOverlap
        query={useTenantsQuery(unitId)}
        empty={getNoTenantsState()}
        renderRow={(tenant) => <TenantRow tenant={tenant} />}
      />
    </ListScreen>
  );
}

export function TenantListScreen() {
  return <UnitRequired title={t('gate.tenants.tab')}>{(unit) => <TenantList unitId={unit.id} />}</UnitRequired>;
}
