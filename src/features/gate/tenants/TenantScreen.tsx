import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Tenant } from '@/api/services/tenants';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { useRemoveTenantMutation, useTenantQuery } from '@/hooks/queries/tenants';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { formatDate } from '@/utils/compoundTime';
import { goBack } from '@/utils/navigation';
import { formatPhone, isolateName } from '@/utils/text';

import { PassCard } from '../PassCard';
import { PassStatusChip, usePassStatus } from '../PassStatusChip';
import { useSharePass } from '../useSharePass';

function TenantContent({ tenant }: { tenant: Tenant }) {
  const callNumber = useDialer();
  const removal = useRemoveTenantMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isActive = usePassStatus(tenant.gatePass) === 'active';
  const details = { from: formatDate(tenant.leaseStart), until: formatDate(tenant.leaseEnd) };
  const { cardRef, sharePass } = useSharePass(tenant.gatePass, details);
  const name = isolateName(tenant.name);
  // This screen stays mounted below the editor, where new lease dates replace the pass.
  const [sharedPassId, setSharedPassId] = useState(tenant.passId);
  const isNewPass = isActive && tenant.passId !== sharedPassId;

  function shareCurrentPass() {
    sharePass();
    setSharedPassId(tenant.passId);
  }

  const footer = (
    <>
      {tenant.gatePass.status === 'revoked' && <Note icon="ban" tone="danger" text={t('gate.tenants.revokedNote')} />}
      {isNewPass && <Note icon="alert-circle" tone="warning" text={t('gate.tenants.newPassNote', { name })} />}
      <Row>
        <Button variant="dangerOutline" label={t('gate.tenants.remove')} onPress={() => setIsConfirming(true)} />
        <Button
          icon="share-social"
          label={t(isNewPass ? 'gate.tenants.shareNewPass' : 'common.share')}
          isDisabled={!isActive}
          onPress={shareCurrentPass}
          style={layoutStyles.flexible}
        />
      </Row>
    </>
  );
  return (
    <Screen title={t('gate.tenants.title')} trailing={<PassStatusChip pass={tenant.gatePass} />} footer={footer}>
      <PassCard ref={cardRef} pass={tenant.gatePass} details={details} />
      <RowGroup>
        <ListRow
          icon="pencil"
          title={t('gate.tenants.editTitle')}
          onPress={() => router.push(`/tenants/${tenant.id}/edit`)}
        />
        <ListRow
          icon="call"
          tone="success"
          title={t('common.call', { name })}
          subtitle={formatPhone(tenant.phone)}
          onPress={() => callNumber(tenant.phone)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmedAction
          icon="person-remove"
          title={t('gate.tenants.removeTitle')}
          message={t('gate.tenants.removeMessage', { name })}
          confirmLabel={t('gate.tenants.remove')}
          successMessage={t('gate.tenants.removed')}
          onConfirm={() => removal.mutateAsync(tenant.id, { onSuccess: goBack })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function TenantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader title={t('gate.tenants.title')} query={useTenantQuery(id)}>
      {(tenant) => <TenantContent tenant={tenant} />}
    </RecordLoader>
  );
}
