import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { formatPhone, isolateLtr } from '@/utils/text';

import { InitialsAvatar } from '../InitialsAvatar/InitialsAvatar';
import { CardRow } from '../ListRow/ListRow';
import { RoundButton } from '../RoundButton/RoundButton';

interface OwnerContactProps {
  name: string;
  phone?: string | null;
  unitLabels: string[];
}

/** Shows staff whose record they are reading, with a call button. */
export function OwnerContact({ name, phone, unitLabels }: OwnerContactProps) {
  const callNumber = useDialer();

  return (
    <CardRow
      leading={<InitialsAvatar name={name} />}
      title={name}
      subtitle={[unitLabels.map(isolateLtr).join(t('common.listSeparator')), phone && formatPhone(phone)]
        .filter(Boolean)
        .join('\n')}
      trailing={
        phone ? <RoundButton icon="call" label={t('common.call', { name })} onPress={() => callNumber(phone)} /> : null
      }
    />
  );
}
