import { useState } from 'react';

import type { MaintenanceRequest } from '@/api/services/maintenance';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { EqualColumns } from '@/components/Layout/EqualColumns';
import { CardRow } from '@/components/ListRow/ListRow';
import { useAcceptQuoteMutation, useCancelRequestMutation, useRejectQuoteMutation } from '@/hooks/queries/maintenance';
import { t } from '@/i18n';
import { showSuccessToast } from '@/utils/toasts';

import { OutcomeCard } from './OutcomeCard';
import { RequestFrame } from './RequestFrame';
import { DescriptionSection, NotesSection, ProgressSection } from './RequestSections';
import { canOwnerCancel } from './statuses';

function QuoteAnswer({ id, cost }: { id: string; cost: string }) {
  const acceptance = useAcceptQuoteMutation();
  const rejection = useRejectQuoteMutation();
  const [isRejecting, setIsRejecting] = useState(false);

  function acceptQuote() {
    acceptance.mutate({ id, cost }, { onSuccess: () => showSuccessToast(t('maintenance.detail.accepted')) });
  }

  return (
    <>
      <EqualColumns>
        <Button
          isCompact
          variant="secondary"
          label={t('maintenance.reject.label')}
          onPress={() => setIsRejecting(true)}
        />
        <Button isCompact label={t('maintenance.detail.accept')} isBusy={acceptance.isPending} onPress={acceptQuote} />
      </EqualColumns>
      {isRejecting && (
        <ConfirmedAction
          icon="close-circle"
          title={t('maintenance.reject.title')}
          message={t('maintenance.reject.message')}
          confirmLabel={t('maintenance.reject.label')}
          successMessage={t('maintenance.reject.done')}
          onConfirm={() => rejection.mutateAsync(id)}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

function CancelButton({ id }: { id: string }) {
  const cancellation = useCancelRequestMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="dangerText"
        label={t('maintenance.cancel.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmedAction
          icon="trash"
          title={t('maintenance.cancel.title')}
          message={t('maintenance.cancel.message')}
          confirmLabel={t('maintenance.cancel.label')}
          successMessage={t('maintenance.cancel.done')}
          onConfirm={() => cancellation.mutateAsync({ id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RequestContent({ request }: { request: MaintenanceRequest }) {
  const { id, status, cost, staffNotes } = request;

  return (
    <>
      {(status === 'submitted' || status === 'assigned') && (
        <CardRow
          icon="time"
          title={t(`maintenance.detail.waiting.${status}`)}
          subtitle={t('maintenance.form.costNote')}
        />
      )}
      <OutcomeCard request={request}>{status === 'quoted' && <QuoteAnswer id={id} cost={cost!} />}</OutcomeCard>
      <NotesSection title={t('maintenance.detail.latestNote')} notes={staffNotes.slice(-1)} />
      <ProgressSection request={request} />
      <NotesSection title={t('maintenance.detail.earlierNotes')} notes={staffNotes.slice(0, -1)} />
      <DescriptionSection request={request} title={t('maintenance.detail.yourRequest')} />
      {canOwnerCancel(status) && <CancelButton id={id} />}
    </>
  );
}

export function RequestScreen() {
  return <RequestFrame>{(request) => <RequestContent request={request} />}</RequestFrame>;
}
