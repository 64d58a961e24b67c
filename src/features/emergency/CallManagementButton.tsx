import { Button } from '@/components/Button/Button';
import { useEmergencyContactsQuery } from '@/hooks/queries/emergencyContacts';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';

/** Renders nothing until staff mark a management number. */
export function CallManagementButton() {
  const callNumber = useDialer();
  const contact = useEmergencyContactsQuery().data?.find(({ isManagement }) => isManagement);

  if (!contact) return null;
  return (
    <Button
      variant="secondary"
      icon="call"
      label={t('emergency.callManagement')}
      onPress={() => callNumber(contact.number)}
    />
  );
}
