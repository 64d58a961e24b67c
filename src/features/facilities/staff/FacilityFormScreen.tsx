import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import type { Facility } from '@/api/services/facilities';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { useCreateFacilityMutation, useFacilityQuery, useUpdateFacilityMutation } from '@/hooks/queries/facilities';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { createTextSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { convertDigits, trimText } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import { formatSlotLength, KIND_APPEARANCES } from '../facilityDisplay';

import { ClockField } from './ClockField';
import { useCancellationConsent } from './useCancellationConsent';

const KINDS = Object.keys(KIND_APPEARANCES) as Facility['kind'][];
const USUAL_SLOT_MINUTES = [30, 45, 60, 90, 120, 180, 240];

const parseCount = (text: string) => Number(convertDigits(trimText(text)));
const isPositiveCount = (text: string) => Number.isInteger(parseCount(text)) && parseCount(text) > 0;

const facilitySchema = z.object({
  name: createTextSchema(2, 60),
  kind: z.enum(KINDS),
  capacityPerSlot: z.string().check(z.refine(isPositiveCount, { error: () => t('facilities.form.capacityError') })),
  slotMinutes: z.number(),
  openTime: z.string(),
  closeTime: z.string(),
});

function FacilityForm({ facility }: { facility?: Facility }) {
  const creation = useCreateFacilityMutation();
  const update = useUpdateFacilityMutation();
  const { requestConsent, consentDialog } = useCancellationConsent();
  const slotMinutes = facility?.slotMinutes ?? 60;
  const slotLengths = [...new Set([...USUAL_SLOT_MINUTES, slotMinutes])].sort((first, second) => first - second);
  const form = useSubmitForm({
    schema: facilitySchema,
    isEditingRecord: facility !== undefined,
    defaultValues: {
      name: facility?.name ?? '',
      kind: facility?.kind ?? 'pool',
      capacityPerSlot: String(facility?.capacityPerSlot ?? ''),
      slotMinutes,
      openTime: facility?.openTime ?? '09:00',
      closeTime: facility?.closeTime ?? '21:00',
    },
    async onSubmit({ body: { name, kind, capacityPerSlot, ...schedule }, idempotencyKey }) {
      const body = { name, kind, capacityPerSlot: parseCount(capacityPerSlot), ...schedule };
      if (facility) {
        const confirmedCancellationCount = await requestConsent(facility.id, schedule);
        await update.mutateAsync({ id: facility.id, ...body, confirmedCancellationCount });
        goBack();
      } else {
        const { id } = await creation.mutateAsync({ body, idempotencyKey });
        router.replace(`/staff/facilities/${id}`);
      }
      showSuccessToast(t('common.saved'));
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(facility ? 'facilities.staff.edit' : 'facilities.staff.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <FormCard>
        <TextField control={control} name="name" icon="pricetag-outline" label={t('facilities.form.name')} />
        <ChoiceField
          control={control}
          name="kind"
          label={t('facilities.form.kind')}
          options={KINDS.map((value) => ({ value, label: t(`facilities.kinds.${value}`) }))}
        />
        <TextField
          control={control}
          name="capacityPerSlot"
          kind="digits"
          icon="people-outline"
          label={t('facilities.form.capacity')}
          hint={facility && t('facilities.form.capacityHint')}
        />
      </FormCard>
      <FormCard>
        <ClockField control={control} name="openTime" label={t('facilities.form.openTime')} />
        <ClockField
          control={control}
          name="closeTime"
          label={t('facilities.form.closeTime')}
          hint={t('facilities.form.closeTimeHint')}
        />
        <ChoiceField
          control={control}
          name="slotMinutes"
          label={t('facilities.form.slotLength')}
          options={slotLengths.map((value) => ({ value, label: formatSlotLength(value) }))}
        />
      </FormCard>
      {consentDialog}
    </FormScreen>
  );
}

export function NewFacilityScreen() {
  return <FacilityForm />;
}

export function FacilityEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('facilities.staff.edit')} query={useFacilityQuery(id)}>
      {(facility) => <FacilityForm facility={facility} />}
    </RecordLoader>
  );
}
