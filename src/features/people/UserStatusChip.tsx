import type { Person } from '@/api/services/users';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';

const TONES = { pending: 'warning', approved: 'success', rejected: 'neutral', disabled: 'danger' } as const;

export function UserStatusChip({ status }: Pick<Person, 'status'>) {
  return <StatusChip tone={TONES[status]} label={t(`administration.people.statuses.${status}`)} />;
}
