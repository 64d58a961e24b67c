import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Unit } from '@/api/services/account';
import { useSelectedUnit } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { Card } from '../Card/Card';
import { EmptyState } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';
import type { TitleBarProps } from '../Screen/TitleBar';

export function NoUnitCard() {
  return (
    <Card>
      <EmptyState
        icon="home"
        title={t('account.units.emptyTitle')}
        message={t('account.units.emptyMessage')}
        action={{
          label: t('account.registration.furtherTitle'),
          icon: 'add',
          onPress: () => router.push('/units/new'),
        }}
      />
    </Card>
  );
}

/** Renders a screen that needs the selected unit, or asks an owner without one to add it. */
export function UnitRequired({ children, ...titleBar }: TitleBarProps & { children(unit: Unit): ReactNode }) {
  const unit = useSelectedUnit();
  if (unit) return children(unit);
  return (
    <Screen {...titleBar}>
      <NoUnitCard />
    </Screen>
  );
}
