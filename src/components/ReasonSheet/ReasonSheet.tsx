import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { createTextSchema } from '@/utils/fieldSchemas';

import { SubmitButton } from '../Form/SubmitButton';
import { TextField } from '../Form/TextField';
import { Sheet } from '../Sheet/Sheet';

const reasonSchema = z.object({ reason: createTextSchema(1, 500) });

interface ReasonSheetProps {
  title: string;
  /** Says who will read the reason. */
  hint: string;
  confirmLabel: string;
  /** The record whose draft holds the reason. It defaults to the route's `id`; with neither, no draft is kept. */
  recordId?: string;
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Confirms a rejection or cancellation and asks for its reason. Closes when `onConfirm` resolves. */
export function ReasonSheet({ title, hint, confirmLabel, recordId, onConfirm, onClose }: ReasonSheetProps) {
  const routeParams = useLocalSearchParams<{ id?: string }>();
  const id = recordId ?? routeParams.id;
  const form = useSubmitForm({
    schema: reasonSchema,
    draftId: id ? `reason/${id}` : undefined,
    defaultValues: { reason: '' },
    onSubmit: ({ body }) => onConfirm(body.reason).then(onClose),
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        kind="paragraph"
        label={t('staff.rejectionReason')}
        hint={hint}
        autoFocus
      />
      <SubmitButton form={form} variant="danger" label={confirmLabel} />
    </Sheet>
  );
}
