import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { radius, spacing, useAppTheme } from '@/theme';

import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { IconMessage } from '../IconMessage/IconMessage';
import { Column } from '../Layout/Layout';
import { Overlay } from '../Sheet/Overlay';

interface ConfirmationDialogProps {
  icon: IconName;
  tone?: 'danger' | 'warning' | 'primary';
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Open while it is mounted. */
export function ConfirmationDialog({
  icon,
  tone = 'danger',
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps) {
  const { palette } = useAppTheme();

  // An open keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay label={title} placement="center" onClose={onCancel}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: palette.card, borderColor: palette.divider }]}
        contentContainerStyle={styles.content}
      >
        <IconMessage icon={icon} tone={tone} title={title} message={message} />
        <Column gap="sm">
          <Button
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    marginHorizontal: spacing.xl,
    marginVertical: spacing.xxxl,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
