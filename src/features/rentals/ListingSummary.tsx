import { StyleSheet } from 'react-native';

import type { Listing } from '@/api/services/listings';
import { AppText } from '@/components/AppText/AppText';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout/Layout';
import { useCompoundNow } from '@/hooks/useClock';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { formatAge } from '@/utils/compoundTime';
import { isolateLtr } from '@/utils/text';

import { formatBedrooms, formatRent } from './listingDisplay';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={sizes.smallIcon} />
      <AppText tone="neutral">{text}</AppText>
    </Row>
  );
}

/** The rent, and below it the bedrooms, the unit and the listing's age. */
export function ListingSummary({ listing }: { listing: Listing }) {
  const now = useCompoundNow();

  return (
    <Column gap="xs">
      <Row gap="sm" style={styles.rent}>
        <AppText variant="title">{formatRent(listing.price)}</AppText>
        <AppText tone="neutral">{t(`rentals.perPeriod.${listing.period}`)}</AppText>
      </Row>
      <Row style={[layoutStyles.wrapping, styles.facts]}>
        <Fact icon="bed-outline" text={formatBedrooms(listing.bedrooms)} />
        <Fact icon="location-outline" text={isolateLtr(listing.unitLabel)} />
        <Fact icon="time-outline" text={formatAge(listing.createdAt, now)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  rent: { flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
  facts: { rowGap: spacing.xs },
});
