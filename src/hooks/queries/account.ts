import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import {
  deleteAccount,
  fetchAccount,
  revokeOtherSessions,
  revokeSession,
  sendSignInCode,
  updateAccount,
  verifySignInCode,
} from '@/api/services/account';
import { t } from '@/i18n';
import { showErrorToast, showSuccessToast } from '@/utils/toasts';

import { useRuntime } from '../useRuntime';

export const ACCOUNT_KEY = ['me'];
const APPROVAL_POLL_INTERVAL_MS = 5_000;

export function useAccountQuery() {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: fetchAccount,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && APPROVAL_POLL_INTERVAL_MS,
    meta: { persistence: 'essential' },
  });
}

export function useSendSignInCodeMutation() {
  return useMutation({ mutationFn: sendSignInCode });
}

export function useSignInMutation() {
  const { startSession } = useRuntime();
  return useMutation({
    mutationFn: verifySignInCode,
    meta: { hasOwnErrorUi: true },
    onSuccess: ({ token, user }) => startSession(token, user),
    onError(error) {
      // A refused code is already explained below its field.
      if (!error.fields.code) showErrorToast(getErrorMessage(error));
    },
  });
}

/** Clears the phone even when the server cannot be told. */
export function useSignOutMutation() {
  const { endSession } = useRuntime();
  return useMutation({ mutationFn: revokeSession, onSettled: endSession, meta: { hasOwnErrorUi: true } });
}

/** The server also invalidates the owner's QR code, so the saved one is dropped. */
export function useSignOutOthersMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: revokeOtherSessions,
    onSuccess: () => void queryClient.resetQueries({ queryKey: ['owner-code'] }),
  });
}

export function useUpdateAccountMutation({ isSilent = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_KEY, account),
    meta: { hasOwnErrorUi: isSilent },
  });
}

export function useDeleteAccountMutation() {
  const { endSession } = useRuntime();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      showSuccessToast(t('account.deletion.done'));
      return endSession();
    },
  });
}
