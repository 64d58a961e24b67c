import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import type { EmergencyContact } from '@/api/services/emergencyContacts';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import {
  useCreateEmergencyContactMutation,
  useEmergencyContactQuery,
  useUpdateEmergencyContactMutation,
} from '@/hooks/queries/emergencyContacts';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { createTextSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

const contactSchema = z.object({
  label: createTextSchema(2, 60),
  number: createTextSchema(3, 30),
  isManagement: z.boolean(),
});

function ContactForm({ contact }: { contact?: EmergencyContact }) {
  const creation = useCreateEmergencyContactMutation();
  const update = useUpdateEmergencyContactMutation();
  const form = useSubmitForm({
    schema: contactSchema,
    isEditingRecord: contact !== undefined,
    defaultValues: {
      label: contact?.label ?? '',
      number: contact?.number ?? '',
      isManagement: contact?.isManagement ?? false,
    },
    async onSubmit(submission) {
      await (contact ? update.mutateAsync({ id: contact.id, ...submission.body }) : creation.mutateAsync(submission));
      showSuccessToast(t('common.saved'));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t(contact ? 'emergency.editor.edit' : 'emergency.editor.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <FormCard>
        <TextField
          control={form.control}
          name="label"
          icon="business-outline"
          label={t('emergency.editor.label')}
          autoFocus={!contact}
        />
        <TextField
          control={form.control}
          name="number"
          kind="phone"
          label={t('common.phone')}
          hint={t('emergency.editor.numberHint')}
        />
        <ChoiceField
          control={form.control}
          name="isManagement"
          label={t('emergency.editor.isManagement')}
          hint={t('emergency.editor.isManagementHint')}
          options={[
            { value: false, label: t('emergency.editor.no') },
            { value: true, label: t('emergency.editor.yes') },
          ]}
        />
      </FormCard>
    </FormScreen>
  );
}

export function NewContactScreen() {
  return <ContactForm />;
}

export function ContactEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('emergency.editor.edit')} query={useEmergencyContactQuery(id)}>
      {(contact) => <ContactForm contact={contact} />}
    </RecordLoader>
  );
}
