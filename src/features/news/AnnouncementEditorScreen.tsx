import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Announcement } from '@/api/services/announcements';
import { Button } from '@/components/Button/Button';
import { ConfirmationDialog } from '@/components/ConfirmationDialog/ConfirmationDialog';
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

  function withdrawAnnouncement() {
    withdrawal.mutate(announcement.id, {
      onSuccess() {
        form.reset(undefined, { keepDirtyValues: false });
        showSuccessToast(t('news.editor.withdrawn'));
        goBack();
      },
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <FormScreen title={t('news.editor.editTitle')} form={form} submitLabel={t('common.save')}>
      <AnnouncementFields control={form.control} />
      <Button variant="dangerText" isCompact label={t('news.editor.withdraw')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationDialog
          icon="trash"
          title={t('news.editor.withdrawTitle')}
          message={t('news.editor.withdrawMessage')}
          confirmLabel={t('news.editor.withdraw')}
          isBusy={withdrawal.isPending}
          onConfirm={withdrawAnnouncement}
          onCancel={() => setIsConfirming(false)}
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
