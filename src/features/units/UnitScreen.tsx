import { router, useLocalSearchParams } from 'expo-router';

import type { ManagedUnit } from '@/api/services/units';
import { Button } from '@/components/Button/Button';
import { CardRow, ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useUnitQuery } from '@/hooks/queries/units';
import { t } from '@/i18n';
import { formatDate } from '@/utils/compoundTime';
import { goBack } from '@/utils/navigation';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { ContactRow } from './ContactRow';

function OwnerCards({ unit }: { unit: ManagedUnit }) {
  if (unit.owners.length === 0) {
    return (
      <CardRow
        icon="person"
        tone="neutral"
        title={t('administration.units.noOwner')}
        subtitle={t('administration.units.noOwnerHint')}
      />
    );
  }
  return unit.owners.map((owner) => (
    <RowGroup key={owner.id}>
      <ContactRow
        name={owner.fullName}
        phone={owner.phone}
        detail={joinDetails(
          t('administration.units.ownerSince', { date: formatDate(owner.since) }),
          owner.status === 'disabled' && t('administration.people.statuses.disabled'),
        )}
      />
      <Button
        variant="dangerText"
        isCompact
        label={t('administration.ownership.title')}
        accessibilityLabel={`${t('administration.ownership.title')}, ${owner.fullName}`}
        onPress={() => router.push(`/staff/units/${unit.id}/owners/${owner.id}`)}
      />
    </RowGroup>
  ));
}

/** The next step of a sale, for staff who came from the buyer's registration. */
function SaleStep({ unit, buyerName }: { unit: ManagedUnit; buyerName: string }) {
  const name = isolateName(buyerName);

  if (unit.owners.length > 0) {
    return <Note icon="swap-horizontal" tone="warning" text={t('staff.registrations.endSellers', { name })} />;
  }
  return <Button label={t('staff.registrations.backToApprove', { name })} onPress={goBack} />;
}

function UnitContent({ unit, onRefresh }: { unit: ManagedUnit; onRefresh(): Promise<unknown> }) {
  const { buyerName } = useLocalSearchParams<{ buyerName?: string }>();
  const footer = buyerName ? <SaleStep unit={unit} buyerName={buyerName} /> : undefined;
  const address = t('account.units.address', { building: isolateLtr(unit.building), number: isolateLtr(unit.number) });

  return (
    <Screen title={isolateLtr(unit.label)} footer={footer} onRefresh={onRefresh}>
      <RowGroup>
        <ListRow icon="home" tone="success" title={address} />
        <ListRow
          icon="pencil"
          title={t('administration.units.edit')}
          subtitle={t('administration.units.editHint')}
          onPress={() => router.push(`/staff/units/${unit.id}/edit`)}
        />
        <ListRow
          icon="list"
          title={t('administration.units.gateLog')}
          onPress={() =>
            router.push({ pathname: '/staff/gate-log', params: { unitId: unit.id, unitLabel: unit.label } })
          }
        />
      </RowGroup>
      <SectionTitle title={t('administration.units.owners')} />
      <OwnerCards unit={unit} />
      {unit.tenants.length > 0 && (
        <>
          <SectionTitle title={t('administration.units.tenants')} />
          <RowGroup>
            {unit.tenants.map(({ id, name, phone, leaseStart, leaseEnd }) => (
              <ContactRow
                key={id}
                name={name}
                phone={phone}
                detail={t('common.time.window', { start: formatDate(leaseStart), end: formatDate(leaseEnd) })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {(unit.contactName !== '' || unit.contactPhone !== '') && (
        <>
          <SectionTitle title={t('administration.units.contact')} />
          <RowGroup>
            <ContactRow name={unit.contactName} phone={unit.contactPhone} />
          </RowGroup>
          {unit.contactPhone !== '' && <Note text={t('administration.units.contactHint')} />}
        </>
      )}
    </Screen>
  );
}

export function UnitScreen() {
  const query = useUnitQuery(useLocalSearchParams<{ id: string }>().id);

  return (
    <RecordLoader title={t('common.unit')} query={query}>
      {(unit) => <UnitContent unit={unit} onRefresh={query.refetch} />}
    </RecordLoader>
  );
}
