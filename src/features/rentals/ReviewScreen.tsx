import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Listing } from '@/api/services/listings';
import { Button } from '@/components/Button/Button';
import { layoutStyles, Row } from '@/components/Layout/Layout';
import { Note } from '@/components/Note/Note';
import { ReasonSheet } from '@/components/ReasonSheet/ReasonSheet';
import { RecordLoader } from '@/components/Screen/RecordLoader';
import { Screen } from '@/components/Screen/Screen';
import { StatusChip } from '@/components/StatusChip/StatusChip';
import { useApproveListingMutation, useListingQuery, useRejectListingMutation } from '@/hooks/queries/listings';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';
import { isolateLtr } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import { ListingDetails } from './ListingDetails';
import { getStatusChip } from './listingDisplay';

function finishReview(message: string): void {
  showSuccessToast(message);
  goBack();
}

function ReviewActions({ listing }: { listing: Listing }) {
  const approval = useApproveListingMutation();
  const rejection = useRejectListingMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const [seenVersion, setSeenVersion] = useState(listing.version);
  const isPending = listing.status === 'pending';
  const rejectLabel = t(isPending ? 'staff.reject' : 'rentals.review.takeDown');

  function approveListing() {
    approval.mutate(listing, { onSuccess: () => finishReview(t('rentals.review.approved')) });
  }

  async function rejectListing(rejectionReason: string) {
    await rejection.mutateAsync({ id: listing.id, rejectionReason });
    finishReview(t('rentals.review.rejected'));
  }

  // A live update can replace the listing between reading it and tapping Approve.
  if (listing.version !== seenVersion && !isRejecting) {
    return (
      <>
        <Note icon="alert-circle" tone="warning" text={t('errors.listing_changed')} />
        <Button
          variant="secondary"
          label={t('rentals.review.checked')}
          onPress={() => setSeenVersion(listing.version)}
        />
      </>
    );
  }
  return (
    <Row>
      <Button
        variant="secondary"
        label={rejectLabel}
        onPress={() => setIsRejecting(true)}
        style={layoutStyles.flexible}
      />
      {isPending && (
        <Button
          label={t('staff.approve')}
          isBusy={approval.isPending}
          isDisabled={Boolean(listing.liveListingId)}
          onPress={approveListing}
          style={layoutStyles.flexible}
        />
      )}
      {isRejecting && (
        <ReasonSheet
          title={t(isPending ? 'rentals.review.rejectTitle' : 'rentals.review.takeDownTitle')}
          hint={t('rentals.review.reasonHint')}
          confirmLabel={rejectLabel}
          onConfirm={rejectListing}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}

function ReviewFooter({ listing }: { listing: Listing }) {
  return (
    <>
      {listing.status === 'pending' && listing.liveListingId ? (
        <>
          <Note icon="alert-circle" tone="warning" text={t('rentals.alreadyLive.staffHint')} />
          <Button
            variant="text"
            isCompact
            label={t('rentals.alreadyLive.open')}
            onPress={() => router.push(`/staff/rentals/${listing.liveListingId}`)}
          />
        </>
      ) : null}
      <ReviewActions listing={listing} />
    </>
  );
}

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListingQuery(id);

  return (
    <RecordLoader title={t('staff.tabs.rentals')} query={query}>
      {(listing) => (
        <Screen
          title={isolateLtr(listing.unitLabel)}
          trailing={<StatusChip {...getStatusChip(listing)} />}
          footer={listing.status !== 'rejected' && <ReviewFooter listing={listing} />}
          onRefresh={query.refetch}
        >
          <ListingDetails listing={listing} />
        </Screen>
      )}
    </RecordLoader>
  );
}
