import type { GateEvent } from '@/api/services/gateEvents';
import type { IconName } from '@/components/Icon/Icon';
import { CardRow } from '@/components/ListRow/ListRow';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import { formatClock } from '@/utils/compoundTime';
import { isolateLtr, joinDetails } from '@/utils/text';

function getOutcome({ direction, reason }: GateEvent): StatusChipProps & { icon: IconName } {
  if (direction === 'in') return { icon: 'enter', tone: 'success', label: t('guard.log.directions.in') };
  if (direction === 'out') return { icon: 'exit', tone: 'primary', label: t('guard.log.directions.out') };
  if (reason) return { icon: 'close-circle', tone: 'danger', label: t(`guard.reasons.${reason}`) };
  return { icon: 'eye', tone: 'neutral', label: t('guard.log.checkedOnly') };
}

export function GateEventRow({ event }: { event: GateEvent }) {
  const { icon, tone, label } = getOutcome(event);
  const subtitle = joinDetails(
    formatClock(event.at),
    event.holderKind && t(`guard.kinds.${event.holderKind}`),
    event.unitLabel && isolateLtr(event.unitLabel),
    event.method === 'typed' && t('guard.log.typed'),
  );

  return (
    <CardRow
      icon={icon}
      tone={tone}
      title={event.holderName ?? t('guard.log.unknownHolder')}
      subtitle={subtitle}
      trailing={<StatusChip tone={tone} label={label} />}
    />
  );
}
