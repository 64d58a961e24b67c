import { router } from 'expo-router';

import type { Tenant } from '@/api/services/tenants';
import type { EmptyStateProps } from '@/components/EmptyState/EmptyState';
import { CardRow } from '@/components/ListRow/ListRow';
import { t } from '@/i18n';
import { formatDate } from '@/utils/compoundTime';

import { PassStatusChip } from '../PassStatusChip';

export function getNoTenantsState(): EmptyStateProps {
  return { icon: 'key', tone: 'violet', title: t('gate.tenants.emptyTitle'), message: t('gate.tenants.emptyMessage') };
}

export function TenantRow({ tenant }: { tenant: Tenant }) {
  return (
    <CardRow
      icon="key"
      tone="violet"
      title={tenant.name}
      subtitle={t('gate.tenants.leaseUntil', { date: formatDate(tenant.leaseEnd) })}
      chip={<PassStatusChip pass={tenant.gatePass} />}
      onPress={() => router.push(`/tenants/${tenant.id}`)}
    />
  );
}
