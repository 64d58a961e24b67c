import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createScan, recordDirection } from '@/api/services/scans';

/** The log is only marked stale: refetching it after every scan would add requests at the busiest time. */
function useGateMutation<Variables, Result>(mutationFn: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['gate-events'], refetchType: 'none' }),
    meta: { hasOwnErrorUi: true },
  });
}

export const useScanMutation = () => useGateMutation(createScan);

export const useRecordDirectionMutation = () => useGateMutation(recordDirection);
