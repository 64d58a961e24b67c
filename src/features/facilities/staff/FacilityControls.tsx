import { router } from 'expo-router';
import { useState } from 'react';

import type { Facility } from '@/api/services/facilities';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import {
  useAffectedBookingsMutation,
  useRemoveClosureMutation,
  useUpdateFacilityMutation,
} from '@/hooks/queries/facilities';
import { t } from '@/i18n';

import { formatClosureDates } from '../facilityDisplay';

import { ClosureSheet } from './ClosureSheet';

function ActivationRow({ facility: { id, active } }: { facility: Facility }) {
  const counting = useAffectedBookingsMutation();
  const update = useUpdateFacilityMutation();
  const affectedCount = counting.data?.count;

  if (!active) {
    return (
      <ListRow
        icon="play"
        tone="success"
        title={t('facilities.staff.activate')}
        subtitle={t('facilities.staff.activateHint')}
        onPress={() => update.mutate({ id, active: true })}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="power"
        tone="danger"
        title={t('facilities.staff.deactivate')}
        onPress={() => counting.mutate({ id, active: false })}
      />
      {affectedCount !== undefined && (
        <ConfirmedAction
          icon="power"
          title={t('facilities.staff.deactivateTitle')}
          message={t('facilities.staff.deactivateMessage', { total: affectedCount })}
          confirmLabel={t('facilities.staff.deactivate')}
          successMessage={t('facilities.staff.deactivated')}
          onConfirm={() => update.mutateAsync({ id, active: false, confirmedCancellationCount: affectedCount })}
          onClose={counting.reset}
        />
      )}
    </>
  );
}

/** A new closure starts on `date` unless staff choose another. */
export function FacilityControls({ facility, date }: { facility: Facility; date: string }) {
  const reopening = useRemoveClosureMutation();
  const [isAddingClosure, setIsAddingClosure] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="pencil"
          title={t('facilities.staff.edit')}
          subtitle={t('facilities.staff.editHint')}
          onPress={() => router.push(`/staff/facilities/${facility.id}/edit`)}
        />
        <ListRow
          icon="lock-closed"
          tone="warning"
          title={t('facilities.staff.closeForDates')}
          onPress={() => setIsAddingClosure(true)}
        />
        {facility.closures.map((closure) => (
          <ListRow
            key={closure.id}
            title={t('facilities.availability.closed')}
            subtitle={formatClosureDates(closure)}
            trailing={
              <Button
                isCompact
                variant="secondary"
                label={t('facilities.staff.reopen')}
                isBusy={!reopening.isError && reopening.variables?.closureId === closure.id}
                onPress={() => reopening.mutate({ id: facility.id, closureId: closure.id })}
              />
            }
          />
        ))}
        <ActivationRow facility={facility} />
      </RowGroup>
      {isAddingClosure && (
        <ClosureSheet facilityId={facility.id} initialDate={date} onClose={() => setIsAddingClosure(false)} />
      )}
    </>
  );
}
