import { router } from 'expo-router';

import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { CardRow } from '@/components/ListRow/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { sizes } from '@/theme';

export function ProfileRow() {
  const { fullName } = useAccount();

  return (
    <CardRow
      leading={<InitialsAvatar name={fullName} size={sizes.dialogIcon} />}
      title={fullName}
      subtitle={t('account.profile.title')}
      onPress={() => router.push('/profile')}
    />
  );
}
