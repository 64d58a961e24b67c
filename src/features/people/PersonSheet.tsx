import { router } from 'expo-router';
import { useState } from 'react';

import type { Person } from '@/api/services/users';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { Row } from '@/components/Layout/Layout';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Sheet } from '@/components/Sheet/Sheet';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useDisableUserMutation, useEnableUserMutation } from '@/hooks/queries/users';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { formatDate } from '@/utils/compoundTime';
import { formatPhone, isolateLtr, isolateName } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import { UserStatusChip } from './UserStatusChip';

export function PersonSheet({ person, onClose }: { person: Person; onClose(): void }) {
  const callNumber = useDialer();
  const disableUser = useDisableUserMutation();
  const enableUser = useEnableUserMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = isolateName(person.fullName);

  function reportEnabled() {
    showSuccessToast(t('administration.people.enabled', { name }));
    onClose();
  }

  function openUnit(unitId: string) {
    onClose();
    router.push(`/staff/units/${unitId}`);
  }

  if (isConfirming) {
    return (
      <ConfirmedAction
        icon="ban"
        title={t('administration.people.disableTitle', { name })}
        message={t(`administration.people.disableMessages.${person.role}`)}
        confirmLabel={t('administration.people.disable')}
        successMessage={t('administration.people.disabled', { name })}
        onConfirm={() => disableUser.mutateAsync(person.id, { onSuccess: onClose })}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title={person.fullName} onClose={onClose}>
      <Row gap="sm">
        <StatusChip tone="primary" label={t(`account.roles.${person.role}`)} />
        <UserStatusChip status={person.status} />
      </Row>
      <RowGroup>
        {person.phone !== '' && (
          <ListRow
            icon="call"
            tone="success"
            title={formatPhone(person.phone)}
            subtitle={t('common.call', { name })}
            onPress={() => callNumber(person.phone)}
          />
        )}
        {person.units.map((unit) => (
          <ListRow key={unit.id} icon="home" title={isolateLtr(unit.label)} onPress={() => openUnit(unit.id)} />
        ))}
        <LabelledValue label={t('common.email')} value={isolateLtr(person.email)} />
        <LabelledValue label={t('administration.people.joined')} value={formatDate(person.createdAt)} />
      </RowGroup>
      {person.status === 'approved' && (
        <Button
          variant="dangerOutline"
          label={t('administration.people.disable')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {person.status === 'disabled' && (
        <Button
          label={t('administration.people.enable')}
          isBusy={enableUser.isPending}
          onPress={() => enableUser.mutate(person.id, { onSuccess: reportEnabled })}
        />
      )}
    </Sheet>
  );
}
