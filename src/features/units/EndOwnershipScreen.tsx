import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { OwnershipEffects, OwnershipKey } from '@/api/services/units';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { ExplanationRow } from '@/components/ExplanationRow/ExplanationRow';
import { IntroCard } from '@/components/IntroCard/IntroCard';
import { RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useEndOwnershipMutation, useOwnershipEffectsQuery } from '@/hooks/queries/units';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';
import { isolateLtr, isolateName } from '@/utils/text';

function EffectRows({ effects }: { effects: OwnershipEffects }) {
  const tenantOutcome = effects.successorName ? 'transferred' : 'ended';
  const rows = [
    { subject: 'ownerPass', icon: 'qr-code', total: 1, outcome: 'revoked' },
    { subject: 'permits', icon: 'people', total: effects.permitCount, outcome: 'revoked' },
    { subject: 'tenants', icon: 'key', total: effects.tenantCount, outcome: tenantOutcome },
    { subject: 'listings', icon: 'pricetag', total: effects.listingCount, outcome: 'removed' },
    { subject: 'bookings', icon: 'calendar', total: effects.bookingCount, outcome: 'cancelled' },
    { subject: 'requests', icon: 'construct', total: effects.requestCount, outcome: 'cancelled' },
    { subject: 'contact', icon: 'call', total: Number(effects.hasContact), outcome: 'erased' },
  ] as const;

  return (
    <RowGroup>
      {rows
        .filter(({ total }) => total > 0)
        .map(({ subject, icon, total, outcome }) => (
          <ExplanationRow
            key={subject}
            icon={icon}
            tone={outcome === 'transferred' ? 'success' : 'danger'}
            title={t(`administration.ownership.${subject}`, { total })}
            detail={t(`administration.ownership.${outcome}`, { name: isolateName(effects.successorName ?? '') })}
          />
        ))}
    </RowGroup>
  );
}

function OwnershipPreview({ ownershipKey, effects }: { ownershipKey: OwnershipKey; effects: OwnershipEffects }) {
  const endOwnership = useEndOwnershipMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('administration.ownership.title');
  const names = { name: isolateName(effects.ownerName), unit: isolateLtr(effects.unitLabel) };
  const intro = effects.successorName
    ? t('administration.ownership.coOwnerIntro', { name: isolateName(effects.successorName) })
    : t('administration.ownership.intro');

  return (
    <Screen title={title} footer={<Button variant="danger" label={title} onPress={() => setIsConfirming(true)} />}>
      <IntroCard icon="swap-horizontal" tone="warning" title={`${names.name}\n${names.unit}`} message={intro} />
      <SectionTitle title={t('administration.ownership.effects')} />
      <EffectRows effects={effects} />
      <Note text={t('administration.ownership.kept')} />
      {isConfirming && (
        <ConfirmedAction
          icon="person-remove"
          title={t('administration.ownership.confirmTitle')}
          message={t('administration.ownership.confirmMessage', names)}
          confirmLabel={title}
          successMessage={t('administration.ownership.done')}
          onConfirm={() => endOwnership.mutateAsync(ownershipKey, { onSuccess: goBack })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function EndOwnershipScreen() {
  const { id, userId } = useLocalSearchParams<OwnershipKey>();

  return (
    <RecordLoader title={t('administration.ownership.title')} query={useOwnershipEffectsQuery({ id, userId })}>
      {(effects) => <OwnershipPreview ownershipKey={{ id, userId }} effects={effects} />}
    </RecordLoader>
  );
}
