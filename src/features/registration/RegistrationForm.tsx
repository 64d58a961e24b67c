import type { ReactNode } from 'react';
import * as z from 'zod/mini';

import { AddressFields } from '@/components/AddressFields/AddressFields';
import { AppText } from '@/components/AppText/AppText';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { useCreateRegistrationMutation } from '@/hooks/queries/registrations';
import { useAccount } from '@/hooks/useAccount';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { fullNameSchema, phoneSchema, unitLabelSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

const registrationSchema = z.object({
  fullName: fullNameSchema,
  phone: phoneSchema,
  building: unitLabelSchema,
  unitNumber: unitLabelSchema,
});

/** Signs up, corrects a registration, or adds a further unit. `trailing` replaces the back button at sign-up. */
export function RegistrationForm({ trailing }: { trailing?: ReactNode }) {
  const { fullName, phone, status, latestRegistration } = useAccount();
  const isFurtherUnit = status === 'approved';
  const earlierAddress = isFurtherUnit ? null : latestRegistration;
  const createRegistration = useCreateRegistrationMutation();
  const form = useSubmitForm({
    schema: registrationSchema,
    defaultValues: {
      fullName,
      phone,
      building: earlierAddress?.building ?? '',
      unitNumber: earlierAddress?.unitNumber ?? '',
    },
    async onSubmit(submission) {
      await createRegistration.mutateAsync(submission);
      if (trailing) return;
      showSuccessToast(t('account.registration.sent'));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t(isFurtherUnit ? 'account.registration.furtherTitle' : 'account.registration.title')}
      hasBackButton={!trailing}
      trailing={trailing}
      form={form}
      submitLabel={t('account.registration.submit')}
    >
      <FormCard>
        <AppText tone="neutral">
          {t(isFurtherUnit ? 'account.registration.furtherIntro' : 'account.registration.intro')}
        </AppText>
        {!isFurtherUnit && (
          <>
            <TextField control={form.control} name="fullName" kind="ownName" label={t('common.fullName')} />
            <TextField control={form.control} name="phone" kind="phone" label={t('common.phone')} />
          </>
        )}
        <AddressFields control={form.control} buildingName="building" numberName="unitNumber" onSubmit={form.submit} />
      </FormCard>
    </FormScreen>
  );
}
