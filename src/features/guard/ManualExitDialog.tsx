import type { GateEvent } from '@/api/services/gateEvents';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { useRecordManualExitMutation } from '@/hooks/queries/gateEvents';
import { t } from '@/i18n';
import { isolateName } from '@/utils/text';

import { formatHolderName } from './GateEventRow';

export function ManualExitDialog({ entry, onClose }: { entry: GateEvent; onClose(): void }) {
  const recordExit = useRecordManualExitMutation();

  return (
    <ConfirmedAction
      icon="exit"
      tone="primary"
      title={t('guard.manualExit.confirmTitle', { name: isolateName(formatHolderName(entry)) })}
      message={t('guard.manualExit.confirmMessage')}
      confirmLabel={t('guard.recordExit')}
      successMessage={t('guard.recorded.out')}
      onConfirm={() => recordExit.mutateAsync(entry.id)}
      onClose={onClose}
    />
  );
}
