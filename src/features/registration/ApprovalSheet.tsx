import { router } from 'expo-router';

import type { Registration } from '@/api/services/registrations';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Sheet } from '@/components/Sheet/Sheet';
import { t } from '@/i18n';
import { isolateLtr, isolateName } from '@/utils/text';

import { ContactOnRecord } from './ContactOnRecord';
import { formatOwnerNames } from './RegistrationCard';
import type { ApprovalWarning } from './registrationChecks';

interface ApprovalSheetProps {
  registration: Registration;
  warning: ApprovalWarning;
  onConfirm(): void;
  onClose(): void;
}

export function ApprovalSheet({ registration, warning, onConfirm, onClose }: ApprovalSheetProps) {
  const { unit, fullName } = registration;
  const message = t(`staff.registrations.${warning}Message`, {
    unit: isolateLtr(registration.unitLabel),
    name: isolateName(fullName),
    names: formatOwnerNames(registration),
  });

  function openSoldUnit(unitId: string) {
    onClose();
    router.push({ pathname: '/staff/units/[id]', params: { id: unitId, buyerName: fullName } });
  }

  return (
    <Sheet title={t(`staff.registrations.${warning}Title`)} onClose={onClose}>
      <AppText>{message}</AppText>
      <ContactOnRecord registration={registration} />
      <Button label={t(`staff.registrations.${warning}Confirm`)} onPress={onConfirm} />
      {warning === 'coOwner' && unit && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('staff.registrations.unitSold')}
          onPress={() => openSoldUnit(unit.id)}
        />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
