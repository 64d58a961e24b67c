import { router } from 'expo-router';
import * as z from 'zod/mini';

import { FormCard, FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { Note } from '@/components/Note/Note';
import { PhotoField } from '@/components/Photo/PhotoField';
import { TileChoiceField } from '@/components/TileChoiceField/TileChoiceField';
import { useCreateFeedbackMutation } from '@/hooks/queries/feedback';
import { photosSchema, usePhotoForm } from '@/hooks/usePhotoForm';
import { t } from '@/i18n';
import { createTextSchema } from '@/utils/fieldSchemas';
import { showSuccessToast } from '@/utils/toasts';

import { TYPE_ICONS } from './appearance';

const TYPES = ['complaint', 'suggestion'] as const;

const feedbackSchema = z.object({
  type: z.enum(TYPES),
  subject: createTextSchema(1, 120),
  body: createTextSchema(1, 2000),
  photos: photosSchema,
});

export function NewFeedbackScreen() {
  const creation = useCreateFeedbackMutation();
  const form = usePhotoForm({
    schema: feedbackSchema,
    draftId: 'feedback',
    defaultValues: { type: 'complaint', subject: '', body: '', photos: [] },
    async onSubmit({ body: { photoKeys, ...values }, idempotencyKey }) {
      const feedback = await creation.mutateAsync({ body: { ...values, photoKey: photoKeys[0] }, idempotencyKey });
      showSuccessToast(t('feedback.form.sent'));
      router.replace(`/feedback/${feedback.id}`);
    },
  });

  return (
    <FormScreen title={t('feedback.new')} form={form} submitLabel={t('feedback.send')}>
      <FormCard>
        <TileChoiceField
          control={form.control}
          name="type"
          label={t('feedback.form.type')}
          options={TYPES.map((value) => ({ ...TYPE_ICONS[value], value, label: t(`feedback.types.${value}`) }))}
        />
        <TextField control={form.control} name="subject" icon="chatbubble-outline" label={t('feedback.form.subject')} />
        <TextField control={form.control} name="body" kind="paragraph" label={t('feedback.form.body')} />
        <PhotoField photoList={form.photoList} label={t('feedback.form.photo')} maxCount={1} />
      </FormCard>
      <Note icon="lock-closed-outline" text={t('feedback.form.privacy')} />
    </FormScreen>
  );
}
