import {
  acceptQuote,
  addStaffNote,
  assignRequest,
  cancelRequest,
  completeWork,
  createMaintenanceRequest,
  fetchMaintenanceRequest,
  fetchMaintenanceRequests,
  type MaintenanceFilter,
  quoteRequest,
  reassignRequest,
  rejectQuote,
  startWork,
} from '@/api/services/maintenance';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

const RESOURCE = 'maintenance-requests';

export const useMaintenanceRequestsQuery = (filter: MaintenanceFilter) =>
  useListQuery(RESOURCE, filter, fetchMaintenanceRequests);

export const useMaintenanceRequestQuery = (id: string) => useDetailQuery(RESOURCE, id, fetchMaintenanceRequest);

export const useCreateMaintenanceRequestMutation = () => useWriteMutation([RESOURCE], createMaintenanceRequest);

export const useAcceptQuoteMutation = () => useWriteMutation([RESOURCE], acceptQuote);

export const useRejectQuoteMutation = () => useWriteMutation([RESOURCE], rejectQuote);

export const useAddStaffNoteMutation = () => useWriteMutation([RESOURCE], addStaffNote);

export const useAssignRequestMutation = () => useWriteMutation([RESOURCE], assignRequest);

export const useReassignRequestMutation = () => useWriteMutation([RESOURCE], reassignRequest);

export const useQuoteRequestMutation = () => useWriteMutation([RESOURCE, 'queue-counts'], quoteRequest);

export const useStartWorkMutation = () => useWriteMutation([RESOURCE, 'queue-counts'], startWork);

export const useCompleteWorkMutation = () => useWriteMutation([RESOURCE], completeWork);

export const useCancelRequestMutation = () => useWriteMutation([RESOURCE, 'queue-counts'], cancelRequest);
