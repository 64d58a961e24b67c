import * as z from 'zod/mini';

import { AddressFields } from '@/components/AddressFields/AddressFields';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { Note } from '@/components/Note/Note';
import { useCreateManualEntryMutation } from '@/hooks/queries/gateEvents';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { createTextSchema, fullNameSchema, unitLabelSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

const manualEntrySchema = z.object({
  holderName: fullNameSchema,
  building: unitLabelSchema,
  unitNumber: unitLabelSchema,
  manualReason: createTextSchema(1, 200),
});

export function ManualEntryScreen() {
  const createManualEntry = useCreateManualEntryMutation();
  const form = useSubmitForm({
    schema: manualEntrySchema,
    defaultValues: { holderName: '', building: '', unitNumber: '', manualReason: '' },
    async onSubmit(submission) {
      await createManualEntry.mutateAsync(submission);
      showSuccessToast(t('guard.recorded.in'));
      goBack();
    },
  });

  return (
    <FormScreen title={t('guard.manual.title')} form={form} submitLabel={t('guard.recordEntry')}>
      <FormCard>
        <TextField control={form.control} name="holderName" kind="name" label={t('guard.manual.name')} />
        <AddressFields control={form.control} buildingName="building" numberName="unitNumber" />
        <TextField
          control={form.control}
          name="manualReason"
          icon="chatbox-outline"
          label={t('guard.manual.reason')}
          hint={t('guard.manual.reasonHint')}
          onSubmit={form.submit}
        />
      </FormCard>
      <Note icon="notifications-outline" text={t('guard.manual.note')} />
    </FormScreen>
  );
}
