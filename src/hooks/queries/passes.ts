import { useQuery } from '@tanstack/react-query';

import {
  createPermit,
  fetchMovements,
  fetchOwnerCode,
  fetchPass,
  fetchPermits,
  revokePass,
} from '@/api/services/passes';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const OWNER_CODE_REFRESH_MS = 60_000;
const OWNER_CODE_RETRY_MS = 5_000;

/** Has its own resource name, so that a change to a permit does not replace the code that is being scanned. */
export function useOwnerCodeQuery(unitId: string, isVisible: boolean) {
  return useQuery({
    queryKey: ['owner-code', unitId],
    queryFn: () => fetchOwnerCode(unitId),
    enabled: isVisible,
    staleTime: OWNER_CODE_REFRESH_MS,
    refetchInterval: ({ state }) => {
      const remainingMs = state.dataUpdatedAt + OWNER_CODE_REFRESH_MS - Date.now();
      // More than a full period remains only if the phone's clock was set back.
      return remainingMs > 0 && remainingMs <= OWNER_CODE_REFRESH_MS ? remainingMs : OWNER_CODE_RETRY_MS;
    },
    meta: { persistence: 'essential' },
  });
}

export const usePermitsQuery = (unitId: string) => useListQuery('passes', { unitId }, fetchPermits);

export const usePassQuery = (id: string) => useDetailQuery('passes', id, fetchPass);

export const useMovementsQuery = (passId: string) =>
  useListQuery('passes', { movementsOf: passId }, ({ cursor }) => fetchMovements(passId, cursor));

export const useCreatePermitMutation = () => useWriteMutation(['passes'], createPermit);

export const useRevokePassMutation = () => useWriteMutation(['passes'], revokePass);
