import * as z from 'zod/mini';

import { SubmitButton } from '@/components/Form/SubmitButton';
import { TextField } from '@/components/Form/TextField';
import { Sheet } from '@/components/Sheet/Sheet';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { createDigitsSchema } from '@/utils/fieldSchemas';
import { extractDigits } from '@/utils/text';

const PASS_ID_LENGTH = 10;
const typedIdSchema = z.object({ passId: createDigitsSchema(PASS_ID_LENGTH) });

export function TypedIdSheet({ onCheck, onClose }: { onCheck(passId: string): void; onClose(): void }) {
  const form = useSubmitForm({
    schema: typedIdSchema,
    defaultValues: { passId: '' },
    async onSubmit({ body }) {
      onClose();
      onCheck(extractDigits(body.passId));
    },
  });

  return (
    <Sheet title={t('guard.typeId')} onClose={onClose}>
      <TextField
        control={form.control}
        name="passId"
        kind="digits"
        label={t('gate.passId')}
        hint={t('guard.typeIdHint')}
        autoFocus
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('guard.check')} />
    </Sheet>
  );
}
