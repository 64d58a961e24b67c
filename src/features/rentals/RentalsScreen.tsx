import { router } from 'expo-router';
import { useState } from 'react';

import type { ListingFilter } from '@/api/services/listings';
import { Button } from '@/components/Button/Button';
import { FilterChips } from '@/components/FilterChips/FilterChips';
import { Note } from '@/components/Note/Note';
import { QueryList } from '@/components/QueryList/QueryList';
import { ListScreen } from '@/components/Screen/ListScreen';
import { useListingsQuery } from '@/hooks/queries/listings';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { ListingCard } from './ListingCard';
import { formatBedrooms } from './listingDisplay';
import { formatPriceRange, type PriceRange, PriceRangeSheet } from './PriceRangeSheet';
import { type RentalTab, RentalTabs } from './RentalTabs';

/** The last chip stands for this many bedrooms or more. */
const OPEN_BEDROOM_COUNT = 4;

function getBedroomOptions() {
  return [
    { value: undefined, label: t('common.all') },
    ...Array.from({ length: OPEN_BEDROOM_COUNT }, (_, value) => ({ value, label: formatBedrooms(value) })),
    { value: OPEN_BEDROOM_COUNT, label: t('rentals.filter.manyBedrooms') },
  ];
}

function buildBedroomFilter(count: number | undefined): ListingFilter {
  return count === OPEN_BEDROOM_COUNT ? { minBedrooms: count } : { bedrooms: count };
}

export function RentalsScreen() {
  const account = useAccount();
  const [tab, setTab] = useState<RentalTab>('browse');
  const [bedroomCount, setBedroomCount] = useState<number>();
  const [priceRange, setPriceRange] = useState<PriceRange>();
  const [isEditingPrice, setIsEditingPrice] = useState(false);
  const isBrowsing = tab === 'browse';
  const query = useListingsQuery(
    isBrowsing ? { ...buildBedroomFilter(bedroomCount), ...priceRange } : { ownerId: account.id },
  );

  const priceButton = (
    <Button
      isCompact
      variant="onBand"
      icon={priceRange ? 'funnel' : 'funnel-outline'}
      label={t('rentals.filter.price')}
      onPress={() => setIsEditingPrice(true)}
    />
  );
  const header = (
    <>
      <RentalTabs value={tab} onChange={setTab} />
      {isBrowsing && (
        <FilterChips
          accessibilityLabel={t('rentals.bedrooms')}
          options={getBedroomOptions()}
          value={bedroomCount}
          onChange={setBedroomCount}
        />
      )}
      {isBrowsing && priceRange && <Note icon="funnel" tone="primary" text={formatPriceRange(priceRange)} />}
    </>
  );
  const newButton = <Button icon="add" label={t('rentals.new')} onPress={() => router.push('/rentals/new')} />;

  return (
    <ListScreen title={t('rentals.title')} trailing={isBrowsing && priceButton} footer={!isBrowsing && newButton}>
      <QueryList
        hasOverlap
        skeletonShape="photos"
        query={query}
        header={header}
        isFiltered={isBrowsing && (bedroomCount !== undefined || priceRange !== undefined)}
        empty={{
          icon: 'key',
          tone: 'violet',
          title: t(`rentals.empty.${tab}.title`),
          message: t(`rentals.empty.${tab}.message`),
        }}
        renderRow={(listing) => (
          <ListingCard
            listing={listing}
            hasStatus={!isBrowsing}
            onPress={() => router.push(`/rentals/${listing.id}`)}
          />
        )}
      />
      {isEditingPrice && (
        <PriceRangeSheet value={priceRange} onChange={setPriceRange} onClose={() => setIsEditingPrice(false)} />
      )}
    </ListScreen>
  );
}
