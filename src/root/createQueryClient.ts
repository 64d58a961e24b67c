import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { showErrorToast } from '@/utils/toasts';

const STALE_TIME_MS = 30_000;
/** Weeks, so that a list stays readable offline. A timer cannot exceed 24 days. */
const GC_TIME_MS = 21 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
        // A timeout has already kept the user waiting, so it goes straight to Retry.
        retry: (failureCount, error) => failureCount < 1 && error.isTransient && error.code !== 'timeout',
      },
      // An offline write fails at once instead of waiting for a connection.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.hasOwnErrorUi) showErrorToast(getErrorMessage(error));
      },
    }),
  });
}
