import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import type { ManagedUnit } from '@/api/services/units';
import { AddressFields } from '@/components/AddressFields/AddressFields';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { Note } from '@/components/Note/Note';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useUnitQuery, useUpdateUnitMutation } from '@/hooks/queries/units';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { unitLabelSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

const unitSchema = z.object({
  building: unitLabelSchema,
  number: unitLabelSchema,
  contactName: z.string(),
  contactPhone: z.string(),
});

function UnitForm({ unit: { id, building, number, contactName, contactPhone } }: { unit: ManagedUnit }) {
  const updateUnit = useUpdateUnitMutation();
  const form = useSubmitForm({
    schema: unitSchema,
    isEditingRecord: true,
    defaultValues: { building, number, contactName, contactPhone },
    async onSubmit({ body }) {
      await updateUnit.mutateAsync({ id, ...body });
      showSuccessToast(t('administration.units.saved'));
      goBack();
    },
  });

  return (
    <FormScreen title={t('administration.units.edit')} form={form} submitLabel={t('common.save')}>
      <FormCard>
        <AddressFields control={form.control} buildingName="building" numberName="number" />
      </FormCard>
      <Note text={t('administration.units.addressHint')} />
      <SectionTitle title={t('administration.units.contact')} />
      <FormCard>
        <TextField
          control={form.control}
          name="contactName"
          kind="name"
          label={t('administration.units.contactName')}
        />
        <TextField
          control={form.control}
          name="contactPhone"
          kind="phone"
          label={t('administration.units.contactPhone')}
          hint={t('administration.units.contactHint')}
          onSubmit={form.submit}
        />
      </FormCard>
    </FormScreen>
  );
}

export function UnitEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('administration.units.edit')} query={useUnitQuery(id)}>
      {(unit) => <UnitForm unit={unit} />}
    </RecordLoader>
  );
}
