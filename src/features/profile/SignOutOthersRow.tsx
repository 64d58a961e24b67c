import { useState } from 'react';

import { ConfirmationDialog } from '@/components/ConfirmationDialog/ConfirmationDialog';
import { ListRow } from '@/components/ListRow/ListRow';
import { useSignOutOthersMutation } from '@/hooks/queries/account';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { showSuccessToast } from '@/utils/toasts';

export function SignOutOthersRow() {
  const isOwner = useAccount().role === 'owner';
  const signOutOthers = useSignOutOthersMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    signOutOthers.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('account.profile.signedOutOthers')),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <ListRow
        icon="phone-portrait"
        tone="violet"
        title={t('account.profile.signOutOthers')}
        subtitle={t('account.profile.signOutOthersHint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="phone-portrait"
          title={t('account.profile.signOutOthersTitle')}
          message={t(isOwner ? 'account.profile.signOutOthersOwnerMessage' : 'account.profile.signOutOthersMessage')}
          confirmLabel={t('account.profile.signOutOthers')}
          isBusy={signOutOthers.isPending}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
