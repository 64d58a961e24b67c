import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/Layout/Layout';
import { CardRow } from '@/components/ListRow/ListRow';
import { useRefreshControl } from '@/components/Screen/useRefreshControl';
import { NoUnitCard } from '@/components/UnitRequired/UnitRequired';
import { useSelectedUnit } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { HomeBanner } from './HomeBanner';
import { MyPassShortcut } from './MyPassShortcut';

export function ServicesScreen() {
  const queryClient = useQueryClient();
  const unit = useSelectedUnit();

  return (
    <ScrollView refreshControl={useRefreshControl(() => queryClient.invalidateQueries(), false)}>
      <HomeBanner />
      <Column style={styles.content}>
        {unit ? <MyPassShortcut /> : <NoUnitCard />}
        <CardRow
          icon="key"
          tone="violet"
          title={t('gate.tenants.tab')}
          subtitle={t('home.tenantsHint')}
          onPress={() => router.push('/tenants')}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -sizes.overlap, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
