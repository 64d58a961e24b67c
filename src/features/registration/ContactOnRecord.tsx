import type { Registration } from '@/api/services/registrations';
import { RowGroup } from '@/components/ListRow/ListRow';
import { ContactRow } from '@/features/units';
import { t } from '@/i18n';

/** The claimed unit's contact. Renders nothing if there is none, or if it has the applicant's phone. */
export function ContactOnRecord({ registration: { unit, isPhoneMatching } }: { registration: Registration }) {
  if (!unit || isPhoneMatching || !(unit.contactName || unit.contactPhone)) return null;

  return (
    <RowGroup>
      <ContactRow name={unit.contactName} phone={unit.contactPhone} detail={t('administration.units.contact')} />
    </RowGroup>
  );
}
