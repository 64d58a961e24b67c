import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Announcement } from '@/api/services/announcements';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { FormScreen } from '@/components/Form/FormScreen';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import {
  useAnnouncementQuery,
  useUpdateAnnouncementMutation,
  useWithdrawAnnouncementMutation,
} from '@/hooks/queries/announcements';
import { useCompoundNow } from '@/hooks/useClock';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

import { AnnouncementFields, announcementSchema, getDefaultValues } from './AnnouncementFields';

function AnnouncementEditor({ announcement }: { announcement: Announcement }) {
  const update = useUpdateAnnouncementMutation();
  const withdrawal = useWithdrawAnnouncementMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useSubmitForm({
    schema: announcementSchema,
    isEditingRecord: true,
    defaultValues: getDefaultValues(useCompoundNow(), announcement),
    async onSubmit({ body }) {
      await update.mutateAsync({ id: announcement.id, ...body });
      showSuccessToast(t('common.saved'));
      goBack();
    },
  });

  async function withdrawAnnouncement() {
    await withdrawal.mutateAsync(announcement.id);
    form.reset(undefined, { keepDirtyValues: false });
    goBack();
  }

  return (
    <FormScreen title={t('news.editor.editTitle')} form={form} submitLabel={t('common.save')}>
      <AnnouncementFields control={form.control} />
      <Button variant="dangerText" isCompact label={t('news.editor.withdraw')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmedAction
          icon="trash"
          title={t('news.editor.withdrawTitle')}
          message={t('news.editor.withdrawMessage')}
          confirmLabel={t('news.editor.withdraw')}
          successMessage={t('news.editor.withdrawn')}
          onConfirm={withdrawAnnouncement}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}

export function AnnouncementEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('news.editor.editTitle')} query={useAnnouncementQuery(id)}>
      {(announcement) => <AnnouncementEditor announcement={announcement} />}
    </RecordLoader>
  );
}
