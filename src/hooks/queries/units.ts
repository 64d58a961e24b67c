import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createUnit,
  endOwnership,
  fetchOwnershipEffects,
  fetchUnit,
  fetchUnits,
  importUnits,
  type OwnershipKey,
  updateUnit,
} from '@/api/services/units';
import type { PickedDocument } from '@/services/documents';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const useUnitsQuery = (search: string) => useListQuery('units', { search }, fetchUnits);

export const useUnitQuery = (id: string) => useDetailQuery('units', id, fetchUnit);

export const useCreateUnitMutation = () => useWriteMutation(['units', 'registrations'], createUnit);

export const useUpdateUnitMutation = () =>
  useWriteMutation(['units', 'users', 'registrations', 'gate-events'], updateUnit);

/** Never served from the cache, because staff decide on these counts. */
export function useOwnershipEffectsQuery(key: OwnershipKey) {
  return useQuery({ queryKey: ['ownership-effects', key], queryFn: () => fetchOwnershipEffects(key), gcTime: 0 });
}

export const useEndOwnershipMutation = () =>
  useWriteMutation(
    ['units', 'users', 'registrations', 'maintenance-requests', 'bookings', 'listings', 'queue-counts'],
    endOwnership,
  );

export function useImportDryRunMutation() {
  return useMutation({
    mutationFn: (file: PickedDocument) => importUnits({ file, isDryRun: true }),
    meta: { hasOwnErrorUi: true },
  });
}

export function useImportUnitsMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (file: PickedDocument) => importUnits({ file, isDryRun: false }),
    onSuccess: () => {
      for (const resource of ['units', 'registrations']) void queryClient.invalidateQueries({ queryKey: [resource] });
    },
  });
}
