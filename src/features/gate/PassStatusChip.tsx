import type { GatePass } from '@/api/services/passes';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { parseWallTime } from '@/utils/compoundTime';

const TONES = { active: 'success', inside: 'primary', used: 'neutral', expired: 'neutral', revoked: 'danger' } as const;

/** A cached pass can have expired since the server described it. */
export function usePassStatus(pass: GatePass): GatePass['status'] {
  const now = useCompoundNow();
  return pass.status === 'active' && !now.isBefore(parseWallTime(pass.validTo)) ? 'expired' : pass.status;
}

export function PassStatusChip({ pass }: { pass: GatePass }) {
  const passStatus = usePassStatus(pass);
  const status = pass.kind === 'visitor' && pass.isInside && passStatus !== 'revoked' ? 'inside' : passStatus;

  return <StatusChip tone={TONES[status]} label={t(`gate.statuses.${status}`)} />;
}
