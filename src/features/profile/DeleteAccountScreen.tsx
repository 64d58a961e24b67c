import { useState } from 'react';

import type { Account } from '@/api/services/account';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { ExplanationRow } from '@/components/ExplanationRow/ExplanationRow';
import { IntroCard } from '@/components/IntroCard/IntroCard';
import { RowGroup } from '@/components/ListRow/ListRow';
import { Screen } from '@/components/Screen/Screen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useDeleteAccountMutation } from '@/hooks/queries/account';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { isolateLtr } from '@/utils/text';

const ICONS = {
  profile: 'person',
  passes: 'qr-code',
  units: 'home',
  content: 'images',
  maintenance: 'construct',
  gateLog: 'list',
  work: 'briefcase',
} as const;

type Consequence = keyof typeof ICONS;

function getConsequences({ role, status }: Account): Record<'erased' | 'kept', Consequence[]> {
  if (role !== 'owner') return { erased: ['profile'], kept: ['work'] };
  if (status === 'pending' || status === 'rejected') return { erased: ['profile'], kept: [] };
  return { erased: ['profile', 'passes', 'units', 'content'], kept: ['maintenance', 'gateLog'] };
}

function ConsequenceGroup({ kind }: { kind: 'erased' | 'kept' }) {
  const consequences = getConsequences(useAccount())[kind];
  if (consequences.length === 0) return null;

  return (
    <>
      <SectionTitle title={t(`account.deletion.${kind}`)} />
      <RowGroup>
        {consequences.map((name) => (
          <ExplanationRow
            key={name}
            icon={ICONS[name]}
            tone={kind === 'erased' ? 'danger' : 'neutral'}
            title={t(`account.deletion.consequences.${name}.title`)}
            detail={t(`account.deletion.consequences.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DeleteAccountScreen() {
  const { role, email } = useAccount();
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('account.deletion.title');

  return (
    <Screen title={title} footer={<Button variant="danger" label={title} onPress={() => setIsConfirming(true)} />}>
      <IntroCard
        icon="warning"
        tone="danger"
        title={t('account.deletion.introTitle')}
        message={t(role === 'owner' ? 'account.deletion.introMessage' : 'account.deletion.employeeIntroMessage')}
      />
      <ConsequenceGroup kind="erased" />
      <ConsequenceGroup kind="kept" />
      {isConfirming && (
        <ConfirmedAction
          icon="trash"
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage', { email: isolateLtr(email) })}
          confirmLabel={t('account.deletion.confirm')}
          onConfirm={deleteAccount.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
