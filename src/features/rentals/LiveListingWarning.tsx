import { router } from 'expo-router';

import { Button } from '@/components/Button/Button';
import { ExplanationRow } from '@/components/ExplanationRow/ExplanationRow';
import { RowGroup } from '@/components/ListRow/ListRow';
import { useListingsQuery } from '@/hooks/queries/listings';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

/** Renders nothing unless the owner's unit already has a live listing. */
export function LiveListingWarning({ unitId }: { unitId: string }) {
  const { data: liveListings } = useListingsQuery({ ownerId: useAccount().id, status: 'live' });
  const liveListing = liveListings?.find((listing) => listing.unitId === unitId);
  if (!liveListing) return null;

  return (
    <RowGroup>
      <ExplanationRow
        icon="alert-circle"
        tone="warning"
        title={t('rentals.alreadyLive.title')}
        detail={t('rentals.alreadyLive.ownerHint')}
      />
      <Button
        variant="text"
        isCompact
        label={t('rentals.alreadyLive.open')}
        onPress={() => router.push(`/rentals/${liveListing.id}`)}
      />
    </RowGroup>
  );
}
