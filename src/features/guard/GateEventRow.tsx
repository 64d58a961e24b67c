import type { GateEvent } from '@/api/services/gateEvents';
import type { IconName } from '@/components/Icon/Icon';
import { CardRow } from '@/components/ListRow/ListRow';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip/StatusChip';
import { t } from '@/i18n';
import { isolateLtr, joinDetails } from '@/utils/text';

export function getOutcome({ direction, reason }: GateEvent): StatusChipProps & { icon: IconName } {
  if (direction === 'in') return { icon: 'enter', tone: 'success', label: t('guard.log.directions.in') };
  if (direction === 'out') return { icon: 'exit', tone: 'primary', label: t('guard.log.directions.out') };
  if (reason) return { icon: 'close-circle', tone: 'danger', label: t(`guard.reasons.${reason}`) };
  return { icon: 'eye', tone: 'neutral', label: t('guard.log.checkedOnly') };
}

/** An invalid code never had a holder; a known holder loses the name when the account is deleted. */
export function formatHolderName({ holderName, holderKind }: GateEvent): string {
  return holderName || t(holderKind ? 'guard.records.deletedAccount' : 'guard.log.unknownHolder');
}

export function GateEventRow({ event, time, onPress }: { event: GateEvent; time: string; onPress?(): void }) {
  const { icon, tone, label } = getOutcome(event);
  const holder = joinDetails(
    event.holderKind && t(`guard.kinds.${event.holderKind}`),
    event.unitLabel && isolateLtr(event.unitLabel),
  );
  const timing = joinDetails(
    time,
    event.method !== 'qr' && t(`guard.log.${event.method}`),
    event.isInsideWithoutPass && t('guard.log.inside'),
  );

  return (
    <CardRow
      icon={icon}
      tone={tone}
      title={formatHolderName(event)}
      subtitle={holder ? `${holder}\n${timing}` : timing}
      chip={<StatusChip tone={tone} label={label} />}
      onPress={onPress}
    />
  );
}
