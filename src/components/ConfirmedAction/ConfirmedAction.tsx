import { type ComponentProps, useState } from 'react';

import { t } from '@/i18n';
import { showSuccessToast } from '@/utils/toasts';

import { ConfirmationDialog } from '../ConfirmationDialog/ConfirmationDialog';

type DialogProps = ComponentProps<typeof ConfirmationDialog>;

interface ConfirmedActionProps extends Omit<DialogProps, 'isBusy' | 'onConfirm' | 'onCancel'> {
  /** Leave it out when the next screen shows the result. */
  successMessage?: string;
  /** Send with a mutation's mutateAsync, which shows the toast of a failure. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** A ConfirmationDialog that is busy while `onConfirm` runs, and then closes. */
export function ConfirmedAction({ successMessage, onConfirm, onClose, ...dialogProps }: ConfirmedActionProps) {
  const [isBusy, setIsBusy] = useState(false);

  function runAction() {
    setIsBusy(true);
    onConfirm().then(() => {
      if (successMessage) showSuccessToast(successMessage);
      onClose();
    }, onClose);
  }

  return (
    <ConfirmationDialog
      cancelLabel={t('common.back')}
      {...dialogProps}
      isBusy={isBusy}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
}
