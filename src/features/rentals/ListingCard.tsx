import { StyleSheet, View } from 'react-native';

import type { Listing } from '@/api/services/listings';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Column } from '@/components/Layout/Layout';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { spacing } from '@/theme';

import { CoverPhoto } from './CoverPhoto';
import { getStatusChip } from './listingDisplay';
import { ListingSummary } from './ListingSummary';

interface ListingCardProps {
  listing: Listing;
  hasStatus?: boolean;
  onPress(): void;
}

export function ListingCard({ listing, hasStatus, onPress }: ListingCardProps) {
  return (
    <Card isFlush onPress={onPress}>
      <CoverPhoto photoKeys={listing.photoKeys} />
      {hasStatus && (
        <View style={styles.status}>
          <StatusChip {...getStatusChip(listing)} />
        </View>
      )}
      <Column gap="sm" style={styles.text}>
        <ListingSummary listing={listing} />
        <AppText isUserText numberOfLines={2} tone={listing.rejectionReason ? 'danger' : undefined}>
          {listing.rejectionReason || listing.description}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: spacing.md, start: spacing.md },
  text: { padding: spacing.lg, paddingTop: spacing.md },
});
