import { InitialsAvatar } from '@/components/InitialsAvatar/InitialsAvatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { RoundButton } from '@/components/RoundButton/RoundButton';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { formatPhone } from '@/utils/text';

/** A person with a call button. A unit's contact can lack the name or the phone. */
export function ContactRow({ name, phone, detail }: { name: string; phone: string; detail?: string }) {
  const callNumber = useDialer();
  const title = name || formatPhone(phone);

  return (
    <ListRow
      leading={<InitialsAvatar name={name} />}
      title={title}
      subtitle={[name && phone && formatPhone(phone), detail].filter(Boolean).join('\n')}
      trailing={
        phone ? (
          <RoundButton icon="call" label={t('common.call', { name: title })} onPress={() => callNumber(phone)} />
        ) : undefined
      }
    />
  );
}
