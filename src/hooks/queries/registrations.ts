import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  approveRegistration,
  createRegistration,
  fetchRegistrations,
  type RegistrationFilter,
  rejectRegistration,
} from '@/api/services/registrations';

import { ACCOUNT_KEY } from './account';
import { useListQuery, useWriteMutation } from './shared';

export const useRegistrationsQuery = (filter: RegistrationFilter = {}) =>
  useListQuery('registrations', filter, fetchRegistrations);

/** Settles only when the account has been refetched, because the account decides the next screen. */
export function useCreateRegistrationMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createRegistration,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ['registrations'] });
      return queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    },
  });
}

export const useApproveRegistrationMutation = () =>
  useWriteMutation(['registrations', 'queue-counts', 'units'], approveRegistration);

export const useRejectRegistrationMutation = () =>
  useWriteMutation(['registrations', 'queue-counts'], rejectRegistration);
