import { router } from 'expo-router';
import * as z from 'zod/mini';

import { AddressFields } from '@/components/AddressFields/AddressFields';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { Note } from '@/components/Note/Note';
import { useCreateUnitMutation } from '@/hooks/queries/units';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { unitLabelSchema } from '@/utils/fieldSchemas';
import { isolateLtr } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

const unitSchema = z.object({ building: unitLabelSchema, number: unitLabelSchema });

export function NewUnitScreen() {
  const createUnit = useCreateUnitMutation();
  const form = useSubmitForm({
    schema: unitSchema,
    defaultValues: { building: '', number: '' },
    async onSubmit(submission) {
      const unit = await createUnit.mutateAsync(submission);
      showSuccessToast(t('administration.units.added', { unit: isolateLtr(unit.label) }));
      router.replace(`/staff/units/${unit.id}`);
    },
  });

  return (
    <FormScreen title={t('administration.units.add')} form={form} submitLabel={t('common.save')}>
      <FormCard>
        <AddressFields control={form.control} buildingName="building" numberName="number" onSubmit={form.submit} />
      </FormCard>
      <Note text={t('administration.units.noOwnerHint')} />
    </FormScreen>
  );
}
