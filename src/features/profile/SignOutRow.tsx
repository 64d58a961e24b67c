import { useState } from 'react';

import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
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
        <ConfirmedAction
          icon="log-out"
          title={t('account.profile.signOutTitle')}
          message={t('account.profile.signOutMessage')}
          confirmLabel={t('account.profile.signOut')}
          onConfirm={signOut.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
