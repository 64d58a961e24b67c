import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { ReasonSheet } from '@/components/ReasonSheet/ReasonSheet';
import { useCancelRequestMutation, useCompleteWorkMutation, useStartWorkMutation } from '@/hooks/queries/maintenance';
import { t } from '@/i18n';
import { formatMoney, isolateLtr } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import type { StaffAction } from './staffActions';
import { AssignmentSheet, NoteSheet, QuoteSheet, type StaffSheetProps } from './StaffSheets';

function WorkConfirmation({
  action,
  request,
  onClose,
}: StaffSheetProps & { action: 'start' | 'startFree' | 'complete' }) {
  const start = useStartWorkMutation();
  const completion = useCompleteWorkMutation();
  const values = { unit: isolateLtr(request.unitLabel), cost: formatMoney(request.cost ?? '0.00') };

  return (
    <ConfirmedAction
      icon={action === 'complete' ? 'checkmark-done' : 'hammer'}
      tone="primary"
      title={t(`maintenance.staff.${action}.title`)}
      message={t(`maintenance.staff.${action}.message`, values)}
      confirmLabel={t(`maintenance.staff.${action}.label`)}
      successMessage={t(action === 'complete' ? 'maintenance.staff.complete.done' : 'maintenance.staff.start.done')}
      onConfirm={() => (action === 'complete' ? completion : start).mutateAsync(request.id)}
      onClose={onClose}
    />
  );
}

function CancellationSheet({ request, onClose }: StaffSheetProps) {
  const cancellation = useCancelRequestMutation();

  async function cancelRequest(reason: string) {
    await cancellation.mutateAsync({ id: request.id, reason });
    showSuccessToast(t('maintenance.cancel.done'));
  }

  return (
    <ReasonSheet
      title={t('maintenance.cancel.title')}
      hint={t('maintenance.staff.ownerSees')}
      confirmLabel={t('maintenance.cancel.label')}
      onConfirm={cancelRequest}
      onClose={onClose}
    />
  );
}

/** Collects what `action` needs and sends it. Open while it is mounted. */
export function StaffActionDialog({ action, ...props }: StaffSheetProps & { action: StaffAction }) {
  switch (action) {
    case 'assign':
    case 'reassign':
      return <AssignmentSheet action={action} {...props} />;
    case 'quote':
    case 'requote':
      return <QuoteSheet {...props} />;
    case 'note':
      return <NoteSheet {...props} />;
    case 'cancel':
      return <CancellationSheet {...props} />;
    default:
      return <WorkConfirmation action={action} {...props} />;
  }
}
