import { router } from 'expo-router';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { Column, layoutStyles } from '@/components/Layout/Layout';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { sizes } from '@/theme';
import { formatPhone, isolateLtr, joinDetails } from '@/utils/text';

import { SettingsRows } from './SettingsRows';
import { SignOutOthersRow } from './SignOutOthersRow';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { fullName, email, phone, role, status, units, compoundName } = useAccount();
  const editButton = fullName !== '' && (
    <Button
      variant="onBand"
      isCompact
      icon="pencil"
      label={t('common.edit')}
      onPress={() => router.push('/profile/edit')}
    />
  );

  return (
    <Screen title={t('account.profile.title')} trailing={editButton}>
      <Card contentStyle={layoutStyles.centered}>
        <InitialsAvatar name={fullName} size={sizes.dialogIcon} />
        <Column gap="xxs">
          <AppText variant="section" isCentered>
            {fullName || email}
          </AppText>
          <AppText tone="neutral" isCentered>
            {joinDetails(status === 'approved' && t(`account.roles.${role}`), compoundName)}
          </AppText>
        </Column>
      </Card>
      <RowGroup>
        <LabelledValue label={t('common.email')} value={isolateLtr(email)} />
        {phone !== '' && <LabelledValue label={t('common.phone')} value={formatPhone(phone)} />}
        {units.length > 0 && (
          <LabelledValue
            label={t('account.profile.units')}
            value={units.map((unit) => isolateLtr(unit.label)).join(t('common.listSeparator'))}
          />
        )}
      </RowGroup>
      {status !== 'approved' && <SettingsRows />}
      <RowGroup>
        {role === 'owner' && status === 'approved' && (
          <ListRow
            icon="notifications"
            title={t('account.profile.notifications')}
            onPress={() => router.push('/notification-settings')}
          />
        )}
        {status === 'approved' && <SignOutOthersRow />}
        <SignOutRow />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => router.push('/profile/delete')}
        />
      </RowGroup>
    </Screen>
  );
}
