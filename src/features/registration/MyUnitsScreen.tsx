import { router } from 'expo-router';

import type { Registration } from '@/api/services/registrations';
import { Button } from '@/components/Button/Button';
import { CardRow } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { NoUnitCard } from '@/components/UnitRequired/UnitRequired';
import { useAccountQuery } from '@/hooks/queries/account';
import { useRegistrationsQuery } from '@/hooks/queries/registrations';
import { useAccount, useSelectedUnit } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { selectUnit } from '@/redux/slices/session';
import { useAppDispatch } from '@/redux/store';
import { isolateLtr, isolateName } from '@/utils/text';

/** `registrations` is newest first. Only the latest one of each unit counts. */
function listOpenRegistrations(registrations: Registration[]): Registration[] {
  return registrations.filter(
    (registration) =>
      registration.status !== 'approved' &&
      registrations.find(({ unitLabel }) => unitLabel === registration.unitLabel) === registration,
  );
}

function RegistrationRow({ registration }: { registration: Registration }) {
  const isPending = registration.status === 'pending';
  const tone = isPending ? 'warning' : 'danger';

  return (
    <CardRow
      icon={isPending ? 'hourglass' : 'close-circle'}
      tone={tone}
      title={isolateLtr(registration.unitLabel)}
      subtitle={isPending ? t('account.units.awaiting') : isolateName(registration.rejectionReason)}
      chip={<StatusChip tone={tone} label={t(isPending ? 'account.units.pending' : 'account.units.rejected')} />}
    />
  );
}

export function MyUnitsScreen() {
  const { units } = useAccount();
  const selectedUnit = useSelectedUnit();
  const dispatch = useAppDispatch();
  const accountQuery = useAccountQuery();
  const registrationsQuery = useRegistrationsQuery();
  const addButton = (
    <Button icon="add" label={t('account.registration.furtherTitle')} onPress={() => router.push('/units/new')} />
  );

  return (
    <Screen
      title={t('account.units.title')}
      footer={units.length > 0 && addButton}
      onRefresh={() => Promise.all([accountQuery.refetch(), registrationsQuery.refetch()])}
    >
      {units.length === 0 && <NoUnitCard />}
      {units.map((unit) => (
        <CardRow
          key={unit.id}
          icon="home"
          title={isolateLtr(unit.label)}
          subtitle={t('account.units.address', { building: unit.building, number: unit.number })}
          chip={unit.id === selectedUnit?.id && <StatusChip tone="primary" label={t('account.units.current')} />}
          onPress={() => dispatch(selectUnit(unit.id))}
        />
      ))}
      {listOpenRegistrations(registrationsQuery.data ?? []).map((registration) => (
        <RegistrationRow key={registration.id} registration={registration} />
      ))}
    </Screen>
  );
}
