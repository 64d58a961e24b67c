import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createUnit, fetchUnit, fetchUnits, importUnits } from '@/api/services/units';
import type { PickedDocument } from '@/services/documents';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const useUnitsQuery = (search: string) => useListQuery('units', { search }, fetchUnits);

export const useUnitQuery = (id: string) => useDetailQuery('units', id, fetchUnit);

export const useCreateUnitMutation = () => useWriteMutation(['units', 'registrations'], createUnit);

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
