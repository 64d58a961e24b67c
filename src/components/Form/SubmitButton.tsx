import { type FieldValues, useFormState } from 'react-hook-form';

import type { SubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';

import { Button, type ButtonProps } from '../Button/Button';

interface SubmitButtonProps<Values extends FieldValues> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: SubmitForm<Values>;
}

/** Reads Retry after a send that got no answer. */
export function SubmitButton<Values extends FieldValues>({ form, label, ...props }: SubmitButtonProps<Values>) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const canRetry = errors.root?.type === 'transient';

  return <Button {...props} label={canRetry ? t('common.retry') : label} isBusy={isSubmitting} onPress={form.submit} />;
}
