import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { GatePass } from '@/api/services/passes';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { CardRow } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { usePassQuery, useRevokePassMutation } from '@/hooks/queries/passes';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { formatAbsoluteTime } from '@/utils/compoundTime';
import { getFirstName, isolateName } from '@/utils/text';

import { PassCard } from '../PassCard';
import { PassStatusChip, usePassStatus } from '../PassStatusChip';
import { formatAbsolutePermitEnd } from '../passTimes';
import { useSharePass } from '../useSharePass';

import { Movements } from './Movements';

function RevokeButton({ permit }: { permit: GatePass }) {
  const revocation = useRevokePassMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="dangerOutline" label={t('gate.permits.revoke')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmedAction
          icon="ban"
          title={t('gate.permits.revokeTitle')}
          message={t('gate.permits.revokeMessage', { name: isolateName(permit.holderName) })}
          confirmLabel={t('gate.permits.revoke')}
          successMessage={t('gate.permits.revoked')}
          onConfirm={() => revocation.mutateAsync(permit.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function PermitContent({ permit }: { permit: GatePass }) {
  const account = useAccount();
  const queryClient = useQueryClient();
  const isActive = usePassStatus(permit) === 'active';
  const people = t('common.people', { count: permit.partySize });
  const details = {
    from: formatAbsoluteTime(permit.validFrom),
    until: formatAbsolutePermitEnd(permit.validTo),
    admits: t(permit.multiEntry ? 'gate.permits.admitsRepeatedly' : 'gate.permits.admitsOnce', { people }),
  };
  const { cardRef, sharePass } = useSharePass(permit, details);
  const repeatPermit = () => router.push(`/permits/${permit.id}/repeat`);
  const footer = isActive ? (
    <Row>
      <RevokeButton permit={permit} />
      <Button icon="share-social" label={t('common.share')} onPress={sharePass} style={layoutStyles.flexible} />
    </Row>
  ) : (
    <Button icon="repeat" label={t('gate.permits.repeat')} onPress={repeatPermit} />
  );

  return (
    <Screen
      title={t('gate.permits.title')}
      trailing={<PassStatusChip pass={permit} />}
      footer={footer}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['passes'] })}
    >
      <PassCard ref={cardRef} pass={permit} details={details} />
      {isActive && permit.issuerId === account.id && (
        <Note
          icon="notifications-outline"
          text={t('gate.permits.arrivalNote', { name: isolateName(getFirstName(permit.holderName)) })}
        />
      )}
      {isActive && <CardRow icon="repeat" title={t('gate.permits.repeat')} onPress={repeatPermit} />}
      <Movements passId={permit.id} />
    </Screen>
  );
}

export function PermitScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('gate.permits.title')} query={usePassQuery(id)}>
      {(permit) => <PermitContent permit={permit} />}
    </RecordLoader>
  );
}
