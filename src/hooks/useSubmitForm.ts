import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';

import { convertToApiError, getFieldErrorMessage } from '@/api/errors';
import type { Submission } from '@/api/types';
import { deleteDraft, saveDraft } from '@/redux/slices/drafts';
import { useAppStore } from '@/redux/store';

export interface SubmitFormOptions<Values extends FieldValues> {
  schema: z.ZodMiniType<Values, Values>;
  defaultValues: NoInfer<Values>;
  /** Keeps what is typed under this ID across restarts, until it is submitted or the user signs out. */
  draftId?: string;
  /** For an editor: fields that the user has not changed follow `defaultValues` when the record is refetched. */
  isEditingRecord?: boolean;
  /** For a form that stays on screen for the next entry. */
  isClearedOnSuccess?: boolean;
  /** Send with a mutation's mutateAsync, which shows the toast of a failure. */
  onSubmit(submission: Submission<NoInfer<Values>>): Promise<unknown>;
}

export interface SubmitForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  hasDraft: boolean;
}

function showServerErrors<Values extends FieldValues>(form: UseFormReturn<Values>, cause: unknown): void {
  const error = convertToApiError(cause);
  form.setError('root', { type: error.isTransient ? 'transient' : 'refused' });
  for (const [name, code] of Object.entries(error.fields)) {
    if (name in form.getValues()) form.setError(name as FieldPath<Values>, { message: getFieldErrorMessage(code) });
  }
}

/** A validated form that sends once per tap, keeps its values on failure and shows refusals beside their fields. */
export function useSubmitForm<Values extends FieldValues>({
  schema,
  defaultValues,
  draftId,
  isEditingRecord,
  isClearedOnSuccess,
  onSubmit,
}: SubmitFormOptions<Values>): SubmitForm<Values> {
  const store = useAppStore();
  const [draft] = useState(() => (draftId ? store.getState().drafts.byId[draftId] : undefined));
  const idempotencyKey = useRef(draft?.idempotencyKey);
  const isSending = useRef(false);
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...draft?.values } as DefaultValues<Values>,
    ...(isEditingRecord && { values: defaultValues, resetOptions: { keepDirtyValues: true } }),
  });

  useEffect(() => {
    if (!draftId) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // A reset has no field name.
        if (!name) return;
        idempotencyKey.current ??= randomUUID();
        // A copy, because the store freezes what it holds and the form mutates its values.
        const newDraft = { values: structuredClone(values), idempotencyKey: idempotencyKey.current };
        store.dispatch(saveDraft({ id: draftId, draft: newDraft }));
      },
    });
  }, [draftId, form, store]);

  async function sendValues(body: Values): Promise<void> {
    idempotencyKey.current ??= randomUUID();
    try {
      await onSubmit({ body, idempotencyKey: idempotencyKey.current });
    } catch (error) {
      // After a conflict the user has been told of the first version, so a further send is a new record.
      if (convertToApiError(error).code === 'idempotency_conflict') idempotencyKey.current = undefined;
      showServerErrors(form, error);
      return;
    }
    idempotencyKey.current = undefined;
    form.reset(isClearedOnSuccess ? defaultValues : form.getValues(), { keepDirtyValues: false });
    if (draftId) store.dispatch(deleteDraft(draftId));
  }

  function submit(): void {
    if (isSending.current) return;
    isSending.current = true;
    void form
      .handleSubmit(sendValues)()
      .finally(() => (isSending.current = false));
  }

  return { ...form, submit, hasDraft: draftId !== undefined };
}
