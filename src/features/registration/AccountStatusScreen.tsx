import { router } from 'expo-router';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { RowGroup } from '@/components/ListRow/ListRow';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { Screen } from '@/components/Screen/Screen';
import { useAccountQuery } from '@/hooks/queries/account';
import { useAccount } from '@/hooks/useAccount';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { formatPhone, isolateLtr, isolateName } from '@/utils/text';

import { RegistrationForm } from './RegistrationForm';

const APPEARANCES = {
  pending: { icon: 'hourglass', tone: 'warning' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  disabled: { icon: 'lock-closed', tone: 'neutral' },
} as const;

/** All that a pending, rejected or disabled account sees, besides Profile. */
export function AccountStatusScreen() {
  const { status, fullName, phone, latestRegistration, managementNumber } = useAccount();
  const callNumber = useDialer();
  const { refetch } = useAccountQuery();
  const profileButton = (
    <RoundButton
      icon="person"
      variant="onBand"
      label={t('account.profile.title')}
      onPress={() => router.push('/profile')}
    />
  );

  if (status === 'approved') return null;
  if (status === 'pending' && !latestRegistration) return <RegistrationForm trailing={profileButton} />;

  const registration = status === 'disabled' ? null : latestRegistration;
  const footer = (registration || managementNumber) && (
    <>
      {registration && (
        <Button
          variant={status === 'rejected' ? 'primary' : 'secondary'}
          label={t('account.status.correct')}
          onPress={() => router.push('/register')}
        />
      )}
      {managementNumber ? (
        <Button
          variant={status === 'disabled' ? 'primary' : 'secondary'}
          icon="call"
          label={t('emergency.callManagement')}
          onPress={() => callNumber(managementNumber)}
        />
      ) : null}
    </>
  );
  return (
    <Screen
      title={t('common.appName')}
      hasBackButton={false}
      trailing={profileButton}
      footer={footer}
      onRefresh={refetch}
    >
      <Card>
        <EmptyState
          {...APPEARANCES[status]}
          title={t(`account.status.${status}Title`)}
          message={t(`account.status.${status}Message`)}
        />
      </Card>
      {registration && (
        <RowGroup>
          {status === 'rejected' && (
            <LabelledValue label={t('account.status.reason')} value={isolateName(registration.rejectionReason)} />
          )}
          <LabelledValue label={t('common.fullName')} value={fullName} />
          <LabelledValue label={t('common.phone')} value={formatPhone(phone)} />
          <LabelledValue label={t('common.unit')} value={isolateLtr(registration.unitLabel)} />
        </RowGroup>
      )}
    </Screen>
  );
}
