import * as z from 'zod/mini';

import { ChoiceField } from '@/components/Form/ChoiceField';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { useCreateEmployeeMutation } from '@/hooks/queries/users';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { emailSchema, fullNameSchema, phoneSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { isolateName } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

const ROLES = ['guard', 'staff'] as const;
const employeeSchema = z.object({
  role: z.enum(ROLES),
  fullName: fullNameSchema,
  phone: phoneSchema,
  email: emailSchema,
});

export function NewEmployeeScreen() {
  const createEmployee = useCreateEmployeeMutation();
  const form = useSubmitForm({
    schema: employeeSchema,
    defaultValues: { role: 'guard', fullName: '', phone: '', email: '' },
    async onSubmit(submission) {
      const employee = await createEmployee.mutateAsync(submission);
      showSuccessToast(t('staff.employee.created', { name: isolateName(employee.fullName) }));
      goBack();
    },
  });

  return (
    <FormScreen title={t('staff.employee.title')} form={form} submitLabel={t('staff.employee.create')}>
      <FormCard>
        <ChoiceField
          control={form.control}
          name="role"
          label={t('staff.employee.role')}
          options={ROLES.map((value) => ({ value, label: t(`account.roles.${value}`) }))}
        />
        <TextField control={form.control} name="fullName" kind="name" label={t('common.fullName')} />
        <TextField control={form.control} name="phone" kind="phone" label={t('common.phone')} />
        <TextField
          control={form.control}
          name="email"
          kind="email"
          label={t('common.email')}
          hint={t('staff.employee.hint')}
          onSubmit={form.submit}
        />
      </FormCard>
    </FormScreen>
  );
}
