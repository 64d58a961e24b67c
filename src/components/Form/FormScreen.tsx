import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type PropsWithChildren, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { SubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { Card } from '../Card/Card';
import { ConfirmationDialog } from '../ConfirmationDialog/ConfirmationDialog';
import { Screen } from '../Screen/Screen';
import type { TitleBarProps } from '../Screen/TitleBar';

import { SubmitButton } from './SubmitButton';

function DiscardGuard<Values extends FieldValues>({ control }: { control: Control<Values> }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmationDialog
      icon="trash"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}

interface FormScreenProps<Values extends FieldValues> extends TitleBarProps {
  form: SubmitForm<Values>;
  submitLabel: string;
}

/** Its children are FormCards. Leaving asks first, unless the form keeps a draft. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  children,
  ...titleBar
}: PropsWithChildren<FormScreenProps<Values>>) {
  return (
    <Screen {...titleBar} footer={<SubmitButton form={form} label={submitLabel} />}>
      {children}
      {!form.hasDraft && <DiscardGuard control={form.control} />}
    </Screen>
  );
}

export function FormCard({ children }: PropsWithChildren) {
  return <Card contentStyle={styles.fields}>{children}</Card>;
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
