import { router } from 'expo-router';
import { useState } from 'react';

import type { Listing } from '@/api/services/listings';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { QueryList } from '@/components/QueryList/QueryList';
import { useListingsQuery } from '@/hooks/queries/listings';
import { t } from '@/i18n';

import { ListingCard } from './ListingCard';

const STATUSES = ['pending', 'live', 'paused', 'rejected'] as const;

export function ReviewQueue() {
  const [status, setStatus] = useState<Listing['status']>('pending');
  const options = STATUSES.map((value) => ({ value, label: t(`rentals.statuses.${value}`) }));

  return (
    <QueryList
      skeletonShape="photos"
      query={useListingsQuery({ status })}
      header={<FilterChips options={options} value={status} onChange={setStatus} />}
      isFiltered={status !== 'pending'}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('rentals.review.emptyTitle'),
        message: t('rentals.review.emptyMessage'),
      }}
      renderRow={(listing) => (
        <ListingCard listing={listing} hasStatus onPress={() => router.push(`/staff/rentals/${listing.id}`)} />
      )}
    />
  );
}
