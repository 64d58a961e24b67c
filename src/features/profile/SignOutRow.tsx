import { useState } from 'react';

import { ConfirmationDialog } from '@/components/ConfirmationDialog/ConfirmationDialog';
import { ListRow } from '@/components/ListRow/ListRow';
import { useSignOutMutation } from '@/hooks/queries/account';
import { t } from '@/i18n';

export function SignOutRow() {
  const signOut = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        tone="warning"
        title={t('account.profile.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="log-out"
          title={t('account.profile.signOutTitle')}
          message={t('account.profile.signOutMessage')}
          confirmLabel={t('account.profile.signOut')}
          isBusy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
