import * as z from 'zod/mini';

import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { useUpdateAccountMutation } from '@/hooks/queries/account';
import { useAccount } from '@/hooks/useAccount';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { fullNameSchema, phoneSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

const profileSchema = z.object({ fullName: fullNameSchema, phone: phoneSchema });

export function ProfileEditorScreen() {
  const { fullName, phone } = useAccount();
  const updateAccount = useUpdateAccountMutation();
  const form = useSubmitForm({
    schema: profileSchema,
    defaultValues: { fullName, phone },
    async onSubmit({ body }) {
      await updateAccount.mutateAsync(body);
      showSuccessToast(t('common.saved'));
      goBack();
    },
  });

  return (
    <FormScreen title={t('account.profile.editTitle')} form={form} submitLabel={t('common.save')}>
      <FormCard>
        <TextField control={form.control} name="fullName" kind="ownName" label={t('common.fullName')} />
        <TextField control={form.control} name="phone" kind="phone" label={t('common.phone')} onSubmit={form.submit} />
      </FormCard>
    </FormScreen>
  );
}
