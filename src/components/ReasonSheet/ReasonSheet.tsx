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
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Confirms a rejection or cancellation and asks for its reason. Closes when `onConfirm` resolves. */
export function ReasonSheet({ title, hint, confirmLabel, onConfirm, onClose }: ReasonSheetProps) {
  const form = useSubmitForm({
    schema: reasonSchema,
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
