import { useState } from 'react';

import type { Registration } from '@/api/services/registrations';
import { QueryList } from '@/components/QueryList/QueryList';
import { ReasonSheet } from '@/components/ReasonSheet/ReasonSheet';
import { SearchField } from '@/components/SearchField/SearchField';
import {
  useApproveRegistrationMutation,
  useRegistrationsQuery,
  useRejectRegistrationMutation,
} from '@/hooks/queries/registrations';
import { t } from '@/i18n';
import { isolateName } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import { ApprovalSheet } from './ApprovalSheet';
import { RegistrationCard } from './RegistrationCard';
import { type ApprovalWarning, findApprovalWarning } from './registrationChecks';

export function RegistrationQueue() {
  const [search, setSearch] = useState('');
  const [confirmation, setConfirmation] = useState<{ registration: Registration; warning: ApprovalWarning }>();
  const [registrationToReject, setRegistrationToReject] = useState<Registration>();
  const query = useRegistrationsQuery({ status: 'pending', search });
  const approval = useApproveRegistrationMutation();
  const rejection = useRejectRegistrationMutation();

  function approveRegistration({ id, fullName }: Registration) {
    setConfirmation(undefined);
    approval.mutate(id, {
      onSuccess: () => showSuccessToast(t('staff.registrations.approved', { name: isolateName(fullName) })),
    });
  }

  function startApproval(registration: Registration) {
    const warning = findApprovalWarning(registration);
    if (warning) {
      setConfirmation({ registration, warning });
    } else {
      approveRegistration(registration);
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
      {confirmation && (
        <ApprovalSheet
          {...confirmation}
          onConfirm={() => approveRegistration(confirmation.registration)}
          onClose={() => setConfirmation(undefined)}
        />
      )}
      {registrationToReject && (
        <ReasonSheet
          recordId={registrationToReject.id}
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
