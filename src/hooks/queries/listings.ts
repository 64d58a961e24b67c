import {
  approveListing,
  createListing,
  deleteListing,
  fetchListing,
  fetchListings,
  type ListingFilter,
  pauseListing,
  rejectListing,
  resumeListing,
  updateListing,
} from '@/api/services/listings';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const useListingsQuery = (filter: ListingFilter) => useListQuery('listings', filter, fetchListings);

export const useListingQuery = (id: string) => useDetailQuery('listings', id, fetchListing);

export const useCreateListingMutation = () => useWriteMutation(['listings'], createListing);

export const useUpdateListingMutation = () => useWriteMutation(['listings'], updateListing);

export const useDeleteListingMutation = () => useWriteMutation(['listings'], deleteListing);

export const usePauseListingMutation = () => useWriteMutation(['listings'], pauseListing);

export const useResumeListingMutation = () => useWriteMutation(['listings'], resumeListing);

export const useApproveListingMutation = () => useWriteMutation(['listings', 'queue-counts'], approveListing);

export const useRejectListingMutation = () => useWriteMutation(['listings', 'queue-counts'], rejectListing);
