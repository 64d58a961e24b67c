import * as z from 'zod/mini';

import type { MaintenanceRequest } from '@/api/services/maintenance';
import { SubmitButton } from '@/components/Form/SubmitButton';
import { TextField } from '@/components/Form/TextField';
import { Sheet } from '@/components/Sheet/Sheet';
import {
  useAddStaffNoteMutation,
  useAssignRequestMutation,
  useQuoteRequestMutation,
  useReassignRequestMutation,
} from '@/hooks/queries/maintenance';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { amountSchema, createTextSchema, fullNameSchema } from '@/utils/fieldSchemas';
import { isolateName } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import { findComment } from '../statuses';

const MAX_COMMENT_LENGTH = 500;

const assignmentSchema = z.object({ assigneeName: fullNameSchema });
const quoteSchema = z.object({
  cost: amountSchema,
  comment: z
    .string()
    .check(
      z.maxLength(MAX_COMMENT_LENGTH, { error: () => t('common.validation.maxLength', { limit: MAX_COMMENT_LENGTH }) }),
    ),
});
const noteSchema = z.object({ text: createTextSchema(1, 1000) });

export interface StaffSheetProps {
  request: MaintenanceRequest;
  onClose(): void;
}

export function AssignmentSheet({ action, request, onClose }: StaffSheetProps & { action: 'assign' | 'reassign' }) {
  const assignment = useAssignRequestMutation();
  const reassignment = useReassignRequestMutation();
  const form = useSubmitForm({
    schema: assignmentSchema,
    defaultValues: { assigneeName: '' },
    async onSubmit({ body }) {
      await (action === 'assign' ? assignment : reassignment).mutateAsync({ id: request.id, ...body });
      showSuccessToast(t(`maintenance.staff.${action}.done`));
      onClose();
    },
  });

  return (
    <Sheet
      title={t(`maintenance.staff.${action}.title`, { name: isolateName(request.assigneeName) })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="assigneeName"
        kind="name"
        label={t('maintenance.staff.assign.name')}
        hint={t('maintenance.staff.ownerSees')}
        onSubmit={form.submit}
        autoFocus
      />
      <SubmitButton form={form} label={t(`maintenance.staff.${action}.label`)} />
    </Sheet>
  );
}

export function QuoteSheet({ request, onClose }: StaffSheetProps) {
  const quotation = useQuoteRequestMutation();
  const form = useSubmitForm({
    schema: quoteSchema,
    draftId: `maintenance-quote/${request.id}/${request.cost}`,
    defaultValues: { cost: request.cost ?? '', comment: findComment(request, 'quoted') },
    async onSubmit({ body }) {
      await quotation.mutateAsync({ id: request.id, ...body });
      showSuccessToast(t('maintenance.staff.quote.done'));
      onClose();
    },
  });

  return (
    <Sheet title={t('maintenance.staff.quote.title')} onClose={onClose}>
      <TextField control={form.control} name="cost" kind="amount" label={t('maintenance.staff.quote.cost')} autoFocus />
      <TextField
        control={form.control}
        name="comment"
        kind="paragraph"
        label={t('maintenance.staff.quote.comment')}
        hint={t('maintenance.staff.quote.hint')}
      />
      <SubmitButton form={form} label={t('maintenance.staff.quote.submit')} />
    </Sheet>
  );
}

export function NoteSheet({ request, onClose }: StaffSheetProps) {
  const noteCreation = useAddStaffNoteMutation();
  const form = useSubmitForm({
    schema: noteSchema,
    draftId: `maintenance-note/${request.id}`,
    defaultValues: { text: '' },
    onSubmit: (submission) => noteCreation.mutateAsync({ id: request.id, ...submission }).then(onClose),
  });

  return (
    <Sheet title={t('maintenance.staff.note.label')} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('maintenance.staff.note.text')}
        hint={t('maintenance.staff.ownerSees')}
        autoFocus
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
