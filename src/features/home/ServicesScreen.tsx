import { useQueryClient } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';

import { StatusBarBackdrop } from '@/components/BannerHeader/StatusBarBackdrop';
import { Column } from '@/components/Layout/Layout';
import { useRefreshControl } from '@/components/Screen/useRefreshControl';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { NoUnitCard } from '@/components/UnitRequired/UnitRequired';
import { PendingQuotes } from '@/features/maintenance';
import { LatestNews, UnreadAlerts } from '@/features/news';
import { useSelectedUnit } from '@/hooks/useAccount';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { HomeBanner } from './HomeBanner';
import { MyPassShortcut } from './MyPassShortcut';
import { ServiceTiles } from './ServiceTiles';

export function ServicesScreen() {
  const queryClient = useQueryClient();
  const unit = useSelectedUnit();

  return (
    <>
      <ScrollView refreshControl={useRefreshControl(() => queryClient.invalidateQueries(), false)}>
        <HomeBanner />
        <Column style={styles.content}>
          {unit ? <MyPassShortcut /> : <NoUnitCard />}
          <UnreadAlerts />
          <PendingQuotes />
          <SectionTitle title={t('home.tabs.services')} />
          <ServiceTiles />
          <LatestNews />
        </Column>
      </ScrollView>
      <StatusBarBackdrop />
    </>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -sizes.overlap, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
