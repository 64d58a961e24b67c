import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createClosure,
  createFacility,
  fetchAffectedBookings,
  fetchFacilities,
  fetchFacility,
  fetchSlots,
  removeClosure,
  type SlotFilter,
  updateFacility,
} from '@/api/services/facilities';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const useFacilitiesQuery = () => useListQuery('facilities', {}, fetchFacilities);

export const useFacilityQuery = (id: string) => useDetailQuery('facilities', id, fetchFacility);

/** Other units' bookings send no live update, so a day is refetched each time it is shown. */
export const useSlotsQuery = (id: string, filter: SlotFilter) =>
  useQuery({
    queryKey: ['facilities', 'slots', id, filter],
    queryFn: () => fetchSlots(id, filter),
    staleTime: 0,
    meta: { persistence: 'recent' },
  });

/** A mutation, because the count is asked for once, just before a write. */
export const useAffectedBookingsMutation = () => useMutation({ mutationFn: fetchAffectedBookings });

export const useCreateFacilityMutation = () => useWriteMutation(['facilities'], createFacility);

export const useUpdateFacilityMutation = () => useWriteMutation(['facilities', 'bookings'], updateFacility);

export const useCreateClosureMutation = () => useWriteMutation(['facilities', 'bookings'], createClosure);

export const useRemoveClosureMutation = () => useWriteMutation(['facilities'], removeClosure);
