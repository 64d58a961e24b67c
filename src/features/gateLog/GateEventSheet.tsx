import { useState } from 'react';

import type { GateEvent } from '@/api/services/gateEvents';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { LabelledValue } from '@/components/LabelledValue/LabelledValue';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { Sheet } from '@/components/Sheet/Sheet';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { formatLeaseEnd, formatPermitEnd } from '@/features/gate';
import { formatHolderName, getOutcome } from '@/features/guard';
import { useEndVisitMutation, useRevokeEventPassMutation } from '@/hooks/queries/gateEvents';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatDayAndTime } from '@/utils/compoundTime';
import { isolateLtr, isolateName, joinDetails } from '@/utils/text';

function EventDetails({ event }: { event: GateEvent }) {
  const now = useCompoundNow();
  const { at, holderKind, partySize, unitLabel, method, manualReason, guardName, gatePass } = event;
  const holder = joinDetails(
    holderKind && t(`guard.kinds.${holderKind}`),
    partySize !== null && partySize > 1 && t('common.people', { count: partySize }),
  );
  const formatPassEnd = holderKind === 'tenant' ? formatLeaseEnd : formatPermitEnd;

  return (
    <RowGroup>
      <LabelledValue label={t('guard.records.time')} value={formatDayAndTime(at, now)} />
      {holder ? <LabelledValue label={t('guard.type')} value={holder} /> : null}
      {unitLabel ? <LabelledValue label={t('common.unit')} value={isolateLtr(unitLabel)} /> : null}
      <LabelledValue label={t('guard.records.guard')} value={guardName || t('guard.records.deletedAccount')} />
      <LabelledValue label={t('guard.records.method')} value={t(`guard.records.methods.${method}`)} />
      {manualReason ? <LabelledValue label={t('guard.manual.reason')} value={isolateName(manualReason)} /> : null}
      {gatePass?.validTo ? (
        <LabelledValue label={t('guard.records.passEnd')} value={formatPassEnd(gatePass.validTo, now)} />
      ) : null}
    </RowGroup>
  );
}

export function GateEventSheet({ event, onClose }: { event: GateEvent; onClose(): void }) {
  const actions = {
    revoke: { mutation: useRevokeEventPassMutation(), icon: 'ban', tone: 'danger', result: 'revoked' },
    endVisit: { mutation: useEndVisitMutation(), icon: 'exit', tone: 'primary', result: 'visitEnded' },
  } as const;
  const [pendingAction, setPendingAction] = useState<keyof typeof actions>();
  const name = formatHolderName(event);
  // An owner's own pass is stopped by disabling the account.
  const sharedPass = event.holderKind === 'owner' ? null : event.gatePass;
  const isVisitorInside = event.isInsideWithoutPass || (event.holderKind === 'visitor' && sharedPass?.isInside);

  if (pendingAction) {
    const { mutation, icon, tone, result } = actions[pendingAction];
    return (
      <ConfirmedAction
        icon={icon}
        tone={tone}
        title={t(`guard.records.${pendingAction}Title`, { name: isolateName(name) })}
        message={t(`guard.records.${pendingAction}Message`, { name: isolateName(name) })}
        confirmLabel={t(`guard.records.${pendingAction}`)}
        successMessage={t(`guard.records.${result}`)}
        onConfirm={() => mutation.mutateAsync(event.id, { onSuccess: onClose })}
        onClose={() => setPendingAction(undefined)}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Row gap="sm" style={layoutStyles.wrapping}>
        <StatusChip {...getOutcome(event)} />
        {sharedPass?.isOverstaying && <StatusChip tone="danger" label={t('guard.inside.overstay')} />}
      </Row>
      <EventDetails event={event} />
      {sharedPass?.status === 'revoked' && <Note icon="ban" text={t('guard.records.passRevoked')} />}
      {isVisitorInside && (
        <Button variant="secondary" label={t('guard.records.endVisit')} onPress={() => setPendingAction('endVisit')} />
      )}
      {sharedPass?.status === 'active' && (
        <Button variant="dangerOutline" label={t('guard.records.revoke')} onPress={() => setPendingAction('revoke')} />
      )}
    </Sheet>
  );
}
