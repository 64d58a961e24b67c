import { useState } from 'react';

import { ConfirmationDialog } from '@/components/ConfirmationDialog/ConfirmationDialog';
import { FormScreen } from '@/components/Form/FormScreen';
import { usePublishAnnouncementMutation } from '@/hooks/queries/announcements';
import { useCompoundNow } from '@/hooks/useClock';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

import { AnnouncementFields, announcementSchema, getDefaultValues } from './AnnouncementFields';

export function NewAnnouncementScreen() {
  const publication = usePublishAnnouncementMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useSubmitForm({
    schema: announcementSchema,
    defaultValues: getDefaultValues(useCompoundNow()),
    draftId: 'announcement',
    async onSubmit(submission) {
      await publication.mutateAsync(submission);
      showSuccessToast(t('news.editor.published'));
      goBack();
    },
  });

  async function startPublishing() {
    if (form.getValues('type') === 'alert' && (await form.trigger())) {
      setIsConfirming(true);
    } else {
      form.submit();
    }
  }

  function sendAlert() {
    setIsConfirming(false);
    form.submit();
  }

  return (
    <FormScreen
      title={t('news.editor.new')}
      form={{ ...form, submit: startPublishing }}
      submitLabel={t('news.editor.publish')}
    >
      <AnnouncementFields control={form.control} canChooseType />
      {isConfirming && (
        <ConfirmationDialog
          icon="megaphone"
          title={t('news.editor.alertTitle')}
          message={t('news.editor.alertMessage')}
          confirmLabel={t('news.editor.alertConfirm')}
          onConfirm={sendAlert}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
