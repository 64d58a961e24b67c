import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import type { Tenant } from '@/api/services/tenants';
import { DateField } from '@/components/Form/DateTimeFields';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { UnitField } from '@/components/Form/UnitField';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useCreateTenantMutation, useTenantQuery, useUpdateTenantMutation } from '@/hooks/queries/tenants';
import { useCompoundNow } from '@/hooks/useClock';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { selectUnit } from '@/redux/slices/session';
import { useAppDispatch } from '@/redux/store';
import { DATE_FORMAT } from '@/utils/compoundTime';
import { fullNameSchema, phoneSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';

const tenantSchema = z.object({
  unitId: z.string(),
  name: fullNameSchema,
  phone: phoneSchema,
  leaseStart: z.string(),
  leaseEnd: z.string(),
});

function TenantForm({ unitId, tenant }: { unitId: string; tenant?: Tenant }) {
  const today = useCompoundNow().startOf('day');
  const dispatch = useAppDispatch();
  const createTenant = useCreateTenantMutation();
  const updateTenant = useUpdateTenantMutation();
  const form = useSubmitForm({
    schema: tenantSchema,
    isEditingRecord: tenant !== undefined,
    defaultValues: {
      unitId,
      name: tenant?.name ?? '',
      phone: tenant?.phone ?? '',
      leaseStart: tenant?.leaseStart ?? today.format(DATE_FORMAT),
      leaseEnd: tenant?.leaseEnd ?? today.add(1, 'year').subtract(1, 'day').format(DATE_FORMAT),
    },
    async onSubmit(submission) {
      if (tenant) {
        await updateTenant.mutateAsync({ id: tenant.id, ...submission.body });
        goBack();
      } else {
        const newTenant = await createTenant.mutateAsync(submission);
        // The Gate tab lists the tenants of the selected unit.
        dispatch(selectUnit(newTenant.unitId));
        router.replace(`/tenants/${newTenant.id}`);
      }
    },
  });

  return (
    <FormScreen
      title={t(tenant ? 'gate.tenants.editTitle' : 'gate.tenants.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <FormCard>
        {!tenant && <UnitField control={form.control} name="unitId" />}
        <TextField control={form.control} name="name" kind="name" label={t('gate.tenants.name')} />
        <TextField control={form.control} name="phone" kind="phone" label={t('common.phone')} />
        <DateField control={form.control} name="leaseStart" label={t('gate.tenants.leaseStart')} />
        <DateField
          control={form.control}
          name="leaseEnd"
          label={t('gate.tenants.leaseEnd')}
          hint={tenant && t('gate.tenants.newCodeHint')}
          minimum={today}
        />
      </FormCard>
    </FormScreen>
  );
}

export function NewTenantScreen() {
  return <UnitRequired title={t('gate.tenants.add')}>{(unit) => <TenantForm unitId={unit.id} />}</UnitRequired>;
}

export function TenantEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('gate.tenants.editTitle')} query={useTenantQuery(id)}>
      {(tenant) => <TenantForm unitId={tenant.unitId} tenant={tenant} />}
    </RecordLoader>
  );
}
