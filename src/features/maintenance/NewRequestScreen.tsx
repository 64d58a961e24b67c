import { router } from 'expo-router';
import * as z from 'zod/mini';

import { DateField } from '@/components/Form/DateTimeFields';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { Note } from '@/components/Note/Note';
import { PhotoField } from '@/components/Photo/PhotoField';
import { TileChoiceField } from '@/components/TileChoiceField/TileChoiceField';
import { UnitPill } from '@/components/UnitPill/UnitPill';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useCreateMaintenanceRequestMutation } from '@/hooks/queries/maintenance';
import { useAccount } from '@/hooks/useAccount';
import { useCompoundNow } from '@/hooks/useClock';
import { photosSchema, usePhotoForm } from '@/hooks/usePhotoForm';
import { t } from '@/i18n';
import { DATE_FORMAT } from '@/utils/compoundTime';
import { createTextSchema } from '@/utils/fieldSchemas';
import { showSuccessToast } from '@/utils/toasts';

import { CATEGORIES, CATEGORY_ICONS } from './categories';

const MAX_PHOTO_COUNT = 5;

const requestSchema = z.object({
  category: z
    .nullable(z.enum(CATEGORIES))
    .check(z.refine((category) => category !== null, { error: () => t('maintenance.form.categoryRequired') })),
  description: createTextSchema(10, 1000),
  photos: photosSchema,
  preferredDate: z.string(),
});

function RequestForm({ unitId }: { unitId: string }) {
  const { units } = useAccount();
  const today = useCompoundNow().startOf('day');
  const creation = useCreateMaintenanceRequestMutation();
  const form = usePhotoForm({
    schema: requestSchema,
    draftId: `maintenance-request/${unitId}`,
    defaultValues: {
      category: null,
      description: '',
      photos: [],
      preferredDate: today.add(1, 'day').format(DATE_FORMAT),
    },
    async onSubmit({ body, idempotencyKey }) {
      const request = await creation.mutateAsync({
        body: { ...body, category: body.category!, unitId },
        idempotencyKey,
      });
      showSuccessToast(t('maintenance.form.sent'));
      router.replace(`/maintenance/${request.id}`);
    },
  });

  return (
    <FormScreen
      title={t('maintenance.newRequest')}
      trailing={units.length > 1 && <UnitPill />}
      form={form}
      submitLabel={t('maintenance.form.submit')}
    >
      <FormCard>
        <TileChoiceField
          control={form.control}
          name="category"
          label={t('maintenance.form.category')}
          options={CATEGORIES.map((value) => ({
            ...CATEGORY_ICONS[value],
            value,
            label: t(`maintenance.categories.${value}`),
          }))}
        />
        <TextField
          control={form.control}
          name="description"
          kind="paragraph"
          label={t('maintenance.form.description')}
          placeholder={t('maintenance.form.descriptionPlaceholder')}
        />
        <PhotoField
          photoList={form.photoList}
          label={t('maintenance.form.photos')}
          hint={t('maintenance.form.photosHint', { limit: MAX_PHOTO_COUNT })}
          maxCount={MAX_PHOTO_COUNT}
        />
        <DateField control={form.control} name="preferredDate" label={t('maintenance.preferredDate')} minimum={today} />
      </FormCard>
      <Note icon="shield-checkmark-outline" text={t('maintenance.form.costNote')} />
    </FormScreen>
  );
}

/** Each unit has its own draft. */
export function NewRequestScreen() {
  return (
    <UnitRequired title={t('maintenance.newRequest')}>
      {(unit) => <RequestForm key={unit.id} unitId={unit.id} />}
    </UnitRequired>
  );
}
