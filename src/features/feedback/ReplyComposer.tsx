import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import * as z from 'zod/mini';

import { BareInput } from '@/components/Form/BareInput';
import { FieldFrame, useFieldBoxStyle } from '@/components/Form/FieldFrame';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { useAddReplyMutation } from '@/hooks/queries/feedback';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { sizes } from '@/theme';
import { createTextSchema } from '@/utils/fieldSchemas';
import { trimText } from '@/utils/text';

const replySchema = z.object({ text: createTextSchema(1, 2000) });

export function ReplyComposer({ feedbackId }: { feedbackId: string }) {
  const replyCreation = useAddReplyMutation();
  const form = useSubmitForm({
    schema: replySchema,
    draftId: `feedback-reply/${feedbackId}`,
    defaultValues: { text: '' },
    isClearedOnSuccess: true,
    onSubmit: (submission) => replyCreation.mutateAsync({ id: feedbackId, ...submission }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <FieldFrame error={fieldState.error?.message}>
      <Row gap="sm">
        <View style={[useFieldBoxStyle({ hasError: fieldState.invalid }), layoutStyles.flexible]}>
          <BareInput
            multiline
            aria-label={t('feedback.reply')}
            placeholder={t('feedback.reply')}
            value={field.value}
            // Not readOnly, which takes the focus away and so closes the keyboard.
            onChangeText={isSubmitting ? undefined : field.onChange}
            style={styles.input}
          />
        </View>
        {isSubmitting ? (
          <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
        ) : (
          <RoundButton
            icon="send"
            label={t('feedback.send')}
            isDisabled={trimText(field.value) === ''}
            onPress={form.submit}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, maxHeight: sizes.stateIcon },
  spinner: { width: sizes.touchTarget },
});
