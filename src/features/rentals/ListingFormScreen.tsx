import { router, useLocalSearchParams } from 'expo-router';
import { type PropsWithChildren, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import type { Listing } from '@/api/services/listings';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { StepperField } from '@/components/Form/StepperField';
import { TextField } from '@/components/Form/TextField';
import { UnitField } from '@/components/Form/UnitField';
import { Note } from '@/components/Note/Note';
import { PhotoField } from '@/components/Photo/PhotoField';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { UnitRequired } from '@/components/UnitRequired/UnitRequired';
import { useCreateListingMutation, useListingQuery, useUpdateListingMutation } from '@/hooks/queries/listings';
import { useAccount } from '@/hooks/useAccount';
import { photosSchema, usePhotoForm } from '@/hooks/usePhotoForm';
import { t } from '@/i18n';
import { amountSchema, createTextSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { formatPhone } from '@/utils/text';

import { EditConflictSheet } from './EditConflictSheet';
import { getPeriodOptions, PERIODS } from './listingDisplay';
import { LiveListingWarning } from './LiveListingWarning';

const MAX_BEDROOM_COUNT = 20;
const MAX_PHOTO_COUNT = 8;

const listingSchema = z.object({
  unitId: z.string(),
  bedrooms: z.number(),
  price: amountSchema,
  period: z.enum(PERIODS),
  description: createTextSchema(1, 2000),
  photos: photosSchema,
});

type ListingValues = z.infer<typeof listingSchema>;

interface ListingFormProps extends PropsWithChildren {
  form: ReturnType<typeof usePhotoForm<ListingValues>>;
  /** Absent for a new listing. */
  listing?: Listing;
}

function ListingForm({ form, listing, children }: ListingFormProps) {
  const account = useAccount();
  const { control } = form;
  const unitId = useWatch({ control, name: 'unitId' });

  return (
    <FormScreen
      title={t(listing ? 'rentals.form.editTitle' : 'rentals.new')}
      form={form}
      submitLabel={t('rentals.form.submit')}
    >
      {!listing && <LiveListingWarning unitId={unitId} />}
      <FormCard>
        {!listing && <UnitField control={control} name="unitId" />}
        <StepperField
          control={control}
          name="bedrooms"
          label={t('rentals.bedrooms')}
          hint={t('rentals.form.bedroomsHint')}
          min={0}
          max={MAX_BEDROOM_COUNT}
        />
        <ChoiceField control={control} name="period" label={t('rentals.period')} options={getPeriodOptions()} />
        <TextField control={control} name="price" kind="amount" label={t('rentals.form.price')} />
        <TextField
          control={control}
          name="description"
          kind="paragraph"
          label={t('rentals.form.description')}
          placeholder={t('rentals.form.descriptionPlaceholder')}
        />
        <PhotoField
          photoList={form.photoList}
          label={t('rentals.form.photos')}
          hint={t('rentals.form.photosHint')}
          maxCount={MAX_PHOTO_COUNT}
        />
      </FormCard>
      <Note
        icon="call-outline"
        text={t('rentals.form.phoneNotice', { phone: formatPhone(listing?.ownerPhone ?? account.phone) })}
      />
      {listing && <Note icon="eye-off-outline" text={t('rentals.form.reviewNotice')} />}
      {children}
    </FormScreen>
  );
}

function NewListingForm({ unitId }: { unitId: string }) {
  const creation = useCreateListingMutation();
  const form = usePhotoForm({
    schema: listingSchema,
    draftId: `listing:${unitId}`,
    defaultValues: { unitId, bedrooms: 2, price: '', period: 'month', description: '', photos: [] },
    async onSubmit(submission) {
      const { id } = await creation.mutateAsync(submission);
      router.replace(`/rentals/${id}`);
    },
  });

  return <ListingForm form={form} />;
}

function ListingEditor({ listing }: { listing: Listing }) {
  const { id, unitId, bedrooms, price, period, description, photoKeys, version } = listing;
  const update = useUpdateListingMutation();
  // Does not follow a refetch, so the server refuses to overwrite an edit that this user has not seen.
  const baseVersion = useRef(version);
  const form = usePhotoForm({
    schema: listingSchema,
    defaultValues: { unitId, bedrooms, price, period, description, photos: photoKeys.map((key) => ({ key })) },
    async onSubmit({ body }) {
      await update.mutateAsync({ id, version: baseVersion.current, ...body });
      goBack();
    },
  });
  const isConflictLoaded = update.error?.code === 'listing_edit_conflict' && update.variables?.version !== version;

  function replaceSavedVersion() {
    baseVersion.current = version;
    // The server has deleted the photos that the other edit removed.
    form.photoList.updatePhotos((photos) => photos.filter(({ fileName, key }) => fileName || photoKeys.includes(key!)));
    update.reset();
    form.submit();
  }

  return (
    <ListingForm form={form} listing={listing}>
      {isConflictLoaded && (
        <EditConflictSheet listing={listing} onReplace={replaceSavedVersion} onClose={update.reset} />
      )}
    </ListingForm>
  );
}

export function NewListingScreen() {
  return <UnitRequired title={t('rentals.new')}>{(unit) => <NewListingForm unitId={unit.id} />}</UnitRequired>;
}

export function ListingEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('rentals.form.editTitle')} query={useListingQuery(id)}>
      {(listing) => <ListingEditor listing={listing} />}
    </RecordLoader>
  );
}
