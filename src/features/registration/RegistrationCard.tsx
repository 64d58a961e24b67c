import type { Registration } from '@/api/services/registrations';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useCompoundNow } from '@/hooks/useClock';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { formatAge } from '@/utils/compoundTime';
import { formatPhone, isolateLtr, isolateName, joinDetails } from '@/utils/text';

import { ContactOnRecord } from './ContactOnRecord';
import { hasPhoneMismatch } from './registrationChecks';

export function formatOwnerNames({ ownerNames = [] }: Registration): string {
  return ownerNames.map(isolateName).join(t('common.listSeparator'));
}

function UnitChip({ registration }: { registration: Registration }) {
  if (registration.ownerNames?.length) {
    return (
      <StatusChip
        tone="warning"
        label={t('staff.registrations.hasOwners', { names: formatOwnerNames(registration) })}
      />
    );
  }
  if (!registration.isUnitOnRecord) return <StatusChip tone="danger" label={t('staff.registrations.unknownUnit')} />;
  if (registration.unit?.contactName || registration.unit?.contactPhone) return null;
  return <StatusChip tone="neutral" label={t('staff.registrations.noOwner')} />;
}

interface RegistrationCardProps {
  registration: Registration;
  isApproving: boolean;
  onApprove(): void;
  onReject(): void;
}

export function RegistrationCard({ registration, isApproving, onApprove, onReject }: RegistrationCardProps) {
  const now = useCompoundNow();
  const callNumber = useDialer();
  const { fullName, phone, unitLabel, createdAt } = registration;

  return (
    <Card>
      <Row>
        <InitialsAvatar name={fullName} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{fullName}</AppText>
          <AppText variant="caption" tone="neutral">
            {joinDetails(isolateLtr(unitLabel), t('staff.registrations.asked', { age: formatAge(createdAt, now) }))}
            {'\n'}
            {formatPhone(phone)}
          </AppText>
        </Column>
        <RoundButton icon="call" label={t('common.call', { name: fullName })} onPress={() => callNumber(phone)} />
      </Row>
      <Row gap="xs" style={layoutStyles.wrapping}>
        {registration.isPhoneMatching && <StatusChip tone="primary" label={t('staff.registrations.phoneMatches')} />}
        {hasPhoneMismatch(registration) && <StatusChip tone="danger" label={t('staff.registrations.phoneDiffers')} />}
        <UnitChip registration={registration} />
      </Row>
      <ContactOnRecord registration={registration} />
      <Row>
        <Button
          isCompact
          variant="secondary"
          label={t('staff.reject')}
          onPress={onReject}
          style={layoutStyles.flexible}
        />
        <Button
          isCompact
          label={t('staff.approve')}
          isBusy={isApproving}
          onPress={onApprove}
          style={layoutStyles.flexible}
        />
      </Row>
    </Card>
  );
}
