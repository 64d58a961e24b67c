import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import { DateField } from '@/components/Form/DateTimeFields';
import { SubmitButton } from '@/components/Form/SubmitButton';
import { Sheet } from '@/components/Sheet/Sheet';
import { useCreateClosureMutation } from '@/hooks/queries/facilities';
import { useCompoundNow } from '@/hooks/useClock';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { parseWallTime } from '@/utils/compoundTime';
import { showSuccessToast } from '@/utils/toasts';

import { useCancellationConsent } from './useCancellationConsent';

const closureSchema = z.object({ startDate: z.string(), endDate: z.string() });

interface ClosureSheetProps {
  facilityId: string;
  initialDate: string;
  onClose(): void;
}

export function ClosureSheet({ facilityId, initialDate, onClose }: ClosureSheetProps) {
  const today = useCompoundNow().startOf('day');
  const creation = useCreateClosureMutation();
  const { requestConsent, consentDialog } = useCancellationConsent();
  const form = useSubmitForm({
    schema: closureSchema,
    defaultValues: { startDate: initialDate, endDate: initialDate },
    async onSubmit({ body, idempotencyKey }) {
      const confirmedCancellationCount = await requestConsent(facilityId, body);
      await creation.mutateAsync({ id: facilityId, body: { ...body, confirmedCancellationCount }, idempotencyKey });
      showSuccessToast(t('common.saved'));
      onClose();
    },
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });

  function advanceEndDate(newStartDate: string) {
    if (form.getValues('endDate') < newStartDate) form.setValue('endDate', newStartDate);
  }

  return (
    <>
      <Sheet title={t('facilities.staff.closeForDates')} onClose={onClose}>
        <DateField
          control={form.control}
          name="startDate"
          label={t('facilities.staff.firstDay')}
          minimum={today}
          onChange={advanceEndDate}
        />
        <DateField
          control={form.control}
          name="endDate"
          label={t('facilities.staff.lastDay')}
          minimum={parseWallTime(startDate)}
        />
        <SubmitButton form={form} label={t('facilities.staff.closeConfirm')} />
      </Sheet>
      {consentDialog}
    </>
  );
}
