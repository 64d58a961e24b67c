import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Listing } from '@/api/services/listings';
import { Button } from '@/components/Button/Button';
import { ConfirmedAction } from '@/components/ConfirmedAction/ConfirmedAction';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { Note } from '@/components/Note/Note';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import {
  useDeleteListingMutation,
  useListingQuery,
  usePauseListingMutation,
  useResumeListingMutation,
} from '@/hooks/queries/listings';
import { useAccount } from '@/hooks/useAccount';
import { useDialer } from '@/hooks/useDialer';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';

import { ListingDetails } from './ListingDetails';
import { formatBedrooms, getStatusChip } from './listingDisplay';

interface ListingContentProps {
  listing: Listing;
  onRefresh(): Promise<unknown>;
}

function OwnerActions({ listing: { id, status } }: { listing: Listing }) {
  const pausing = usePauseListingMutation();
  const resuming = useResumeListingMutation();
  const isPaused = status === 'paused';
  const toggle = isPaused ? resuming : pausing;
  const isApproved = isPaused || status === 'live';

  return (
    <Row>
      <Button
        variant={isApproved ? 'secondary' : 'primary'}
        icon="pencil"
        label={t(status === 'rejected' ? 'rentals.editAndResubmit' : 'common.edit')}
        onPress={() => router.push(`/rentals/${id}/edit`)}
        style={layoutStyles.flexible}
      />
      {isApproved && (
        <Button
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'rentals.resume' : 'rentals.pause')}
          isBusy={toggle.isPending}
          onPress={() => toggle.mutate(id)}
          style={layoutStyles.flexible}
        />
      )}
    </Row>
  );
}

function OwnListing({ listing, onRefresh }: ListingContentProps) {
  const deletion = useDeleteListingMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('rentals.myListing')}
      trailing={<StatusChip {...getStatusChip(listing)} />}
      footer={<OwnerActions listing={listing} />}
      onRefresh={onRefresh}
    >
      <ListingDetails listing={listing}>
        <Note icon="information-circle-outline" text={t(`rentals.statusNotes.${listing.status}`)} />
      </ListingDetails>
      <Button isCompact variant="dangerText" label={t('rentals.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmedAction
          icon="trash"
          title={t('rentals.deleteTitle')}
          message={t('rentals.deleteMessage')}
          confirmLabel={t('rentals.delete')}
          successMessage={t('rentals.deleted')}
          onConfirm={() => deletion.mutateAsync(listing.id, { onSuccess: goBack })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function OtherListing({ listing, onRefresh }: ListingContentProps) {
  const callNumber = useDialer();
  const footer = (
    <Button icon="call" label={t('rentals.contactOwner')} onPress={() => callNumber(listing.ownerPhone)} />
  );

  return (
    <Screen title={formatBedrooms(listing.bedrooms)} footer={footer} onRefresh={onRefresh}>
      <ListingDetails listing={listing} />
    </Screen>
  );
}

export function ListingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { units } = useAccount();
  const query = useListingQuery(id);

  return (
    <RecordLoader title={t('rentals.title')} query={query}>
      {(listing) =>
        units.some((unit) => unit.id === listing.unitId) ? (
          <OwnListing listing={listing} onRefresh={query.refetch} />
        ) : (
          <OtherListing listing={listing} onRefresh={query.refetch} />
        )
      }
    </RecordLoader>
  );
}
