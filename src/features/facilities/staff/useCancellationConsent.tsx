import { useState } from 'react';

import { ApiError } from '@/api/errors';
import type { ScheduleChange } from '@/api/services/facilities';
import { ConfirmationDialog } from '@/components/ConfirmationDialog/ConfirmationDialog';
import { useAffectedBookingsMutation } from '@/hooks/queries/facilities';
import { t } from '@/i18n';

interface PendingConfirmation {
  count: number;
  resolve(isConfirmed: boolean): void;
}

/** Asks before a change cancels bookings. Render `consentDialog` in the screen. */
export function useCancellationConsent() {
  const counting = useAffectedBookingsMutation();
  const [confirmation, setConfirmation] = useState<PendingConfirmation>();

  /** Resolves to the number of bookings that the change may cancel. Rejects if staff decline, so a form stays unsaved. */
  async function requestConsent(id: string, change: ScheduleChange): Promise<number> {
    const { count } = await counting.mutateAsync({ id, ...change });
    if (count === 0) return 0;
    const isConfirmed = await new Promise<boolean>((resolve) => setConfirmation({ count, resolve }));
    setConfirmation(undefined);
    if (!isConfirmed) throw new ApiError('bookings_affected', 409);
    return count;
  }

  const consentDialog = confirmation && (
    <ConfirmationDialog
      icon="calendar-clear"
      title={t('facilities.staff.affectedTitle', { count: confirmation.count })}
      message={t('facilities.staff.affectedMessage')}
      confirmLabel={t('facilities.staff.affectedConfirm')}
      cancelLabel={t('common.back')}
      onConfirm={() => confirmation.resolve(true)}
      onCancel={() => confirmation.resolve(false)}
    />
  );
  return { requestConsent, consentDialog };
}
