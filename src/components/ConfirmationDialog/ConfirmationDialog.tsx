import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { radius, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, layoutStyles } from '../Layout/Layout';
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
        <Column gap="sm" style={layoutStyles.centered}>
          <IconTile icon={icon} tone={tone} size={sizes.dialogIcon} isRound />
          <AppText variant="section" role="heading" isCentered>
            {title}
          </AppText>
          <AppText tone="neutral" isCentered>
            {message}
          </AppText>
        </Column>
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
