import { useState } from 'react';

import type { Registration } from '@/api/services/registrations';
import { ConfirmationDialog } from '@/components/ConfirmationDialog/ConfirmationDialog';
import { QueryList } from '@/components/QueryList/QueryList';
import { ReasonSheet } from '@/components/ReasonSheet/ReasonSheet';
import { SearchField } from '@/components/SearchField/SearchField';
import {
  useApproveRegistrationMutation,
  useRegistrationsQuery,
  useRejectRegistrationMutation,
} from '@/hooks/queries/registrations';
import { t } from '@/i18n';
import { isolateLtr, isolateName } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import { formatOwnerNames, RegistrationCard } from './RegistrationCard';

interface ApprovalWarningProps {
  registration: Registration;
  onConfirm(): void;
  onCancel(): void;
}

function ApprovalWarning({ registration, ...handlers }: ApprovalWarningProps) {
  const kind = registration.isUnitOnRecord ? 'coOwner' : 'newUnit';
  const message = t(`staff.registrations.${kind}Message`, {
    unit: isolateLtr(registration.unitLabel),
    name: isolateName(registration.fullName),
    names: formatOwnerNames(registration),
  });

  return (
    <ConfirmationDialog
      {...handlers}
      icon={kind === 'coOwner' ? 'people' : 'home'}
      tone="warning"
      title={t(`staff.registrations.${kind}Title`)}
      message={message}
      confirmLabel={t(`staff.registrations.${kind}Confirm`)}
    />
  );
}

export function RegistrationQueue() {
  const [search, setSearch] = useState('');
  const [registrationToConfirm, setRegistrationToConfirm] = useState<Registration>();
  const [registrationToReject, setRegistrationToReject] = useState<Registration>();
  const query = useRegistrationsQuery({ status: 'pending', search });
  const approval = useApproveRegistrationMutation();
  const rejection = useRejectRegistrationMutation();

  function approveRegistration({ id, fullName }: Registration) {
    setRegistrationToConfirm(undefined);
    approval.mutate(id, {
      onSuccess: () => showSuccessToast(t('staff.registrations.approved', { name: isolateName(fullName) })),
    });
  }

  function startApproval(registration: Registration) {
    if (registration.isUnitOnRecord && !registration.ownerNames?.length) {
      approveRegistration(registration);
    } else {
      setRegistrationToConfirm(registration);
    }
  }

  async function rejectRegistration(id: string, rejectionReason: string) {
    await rejection.mutateAsync({ id, rejectionReason });
    showSuccessToast(t('staff.registrations.rejected'));
  }

  return (
    <>
      <QueryList
        query={query}
        header={<SearchField placeholder={t('staff.registrations.search')} onSearch={setSearch} />}
        isFiltered={search !== ''}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('staff.registrations.emptyTitle'),
          message: t('staff.registrations.emptyMessage'),
        }}
        renderRow={(registration) => (
          <RegistrationCard
            registration={registration}
            isApproving={!approval.isError && approval.variables === registration.id}
            onApprove={() => startApproval(registration)}
            onReject={() => setRegistrationToReject(registration)}
          />
        )}
      />
      {registrationToConfirm && (
        <ApprovalWarning
          registration={registrationToConfirm}
          onConfirm={() => approveRegistration(registrationToConfirm)}
          onCancel={() => setRegistrationToConfirm(undefined)}
        />
      )}
      {registrationToReject && (
        <ReasonSheet
          title={t('staff.registrations.rejectTitle', { name: isolateName(registrationToReject.fullName) })}
          hint={t('staff.registrations.rejectHint')}
          confirmLabel={t('staff.reject')}
          onConfirm={(reason) => rejectRegistration(registrationToReject.id, reason)}
          onClose={() => setRegistrationToReject(undefined)}
        />
      )}
    </>
  );
}
