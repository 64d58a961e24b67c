import type { Listing, ListingFilter } from '@/api/services/listings';

import {
  addRecord,
  createId,
  createPage,
  type FakeRoutes,
  findRecord,
  removeRecord,
  SAMPLE_INSTANT,
  updateRecord,
} from '../records';

import { SAMPLE_UNIT, SAMPLE_USER_ID } from './account';

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    id: createId(),
    unitId: SAMPLE_UNIT.id,
    unitLabel: SAMPLE_UNIT.label,
    ownerId: SAMPLE_USER_ID,
    ownerName: 'Mona Adel',
    ownerPhone: '+201005550101',
    bedrooms: 2,
    price: '15000.00',
    period: 'month',
    description: 'Furnished, with a garden.',
    photoKeys: [],
    status: 'pending',
    rejectionReason: '',
    version: 1,
    createdAt: SAMPLE_INSTANT,
    ...overrides,
  };
}

function matchesFilter(listing: Listing, { ownerId, status }: ListingFilter): boolean {
  if (!ownerId) return listing.status === (status ?? 'live');
  return listing.ownerId === ownerId && (!status || listing.status === status);
}

export function createRentalsResource() {
  const listings: Listing[] = [];

  function findListing(id: string): Listing {
    const listing = findRecord(listings, id);
    const liveListing = listings.find(
      (other) => other !== listing && other.unitId === listing.unitId && other.status === 'live',
    );
    return { ...listing, liveListingId: liveListing?.id ?? null };
  }

  const routes = {
    'GET /listings': ({ query }) => createPage(listings.filter((listing) => matchesFilter(listing, query))),
    'POST /listings': ({ body }) => addRecord(listings, buildListing(body)),
    'GET /listings/{id}': ({ params }) => findListing(params.id),
    'PATCH /listings/{id}': ({ params, body }) => updateRecord(listings, params.id, { ...body, status: 'pending' }),
    'DELETE /listings/{id}': ({ params }) => removeRecord(listings, params.id),
    'POST /listings/{id}/pause': ({ params }) => updateRecord(listings, params.id, { status: 'paused' }),
    'POST /listings/{id}/resume': ({ params }) => updateRecord(listings, params.id, { status: 'live' }),
    'POST /listings/{id}/approve': ({ params }) => updateRecord(listings, params.id, { status: 'live' }),
    'POST /listings/{id}/reject': ({ params, body }) =>
      updateRecord(listings, params.id, { ...body, status: 'rejected' }),
  } satisfies Partial<FakeRoutes>;

  return { records: { listings }, routes };
}
