import { useState } from 'react';

import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { ListRow } from '@/components/ListRow/ListRow';
import { useSignOutOthersMutation } from '@/hooks/queries/account';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

export function SignOutOthersRow() {
  const isOwner = useAccount().role === 'owner';
  const signOutOthers = useSignOutOthersMutation();
  const [isConfirming, setIsConfirming] = useState(false);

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
        <ConfirmedAction
          icon="phone-portrait"
          title={t('account.profile.signOutOthersTitle')}
          message={t(isOwner ? 'account.profile.signOutOthersOwnerMessage' : 'account.profile.signOutOthersMessage')}
          confirmLabel={t('account.profile.signOutOthers')}
          successMessage={t('account.profile.signedOutOthers')}
          onConfirm={signOutOthers.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
