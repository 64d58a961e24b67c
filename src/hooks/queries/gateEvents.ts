import { useMutation } from '@tanstack/react-query';

import {
  buildExportRequest,
  createManualEntry,
  endVisit,
  fetchGateEvents,
  fetchVisitorsInside,
  type GateLogFilter,
  recordManualExit,
  revokeEventPass,
} from '@/api/services/gateEvents';

import { useServices } from '../useRuntime';

import { useListQuery, useWriteMutation } from './shared';

/** `day` only keys the cache, so that yesterday's log is never shown as today's. */
export const useTodayLogQuery = (day: string, search: string) =>
  useListQuery('gate-events', { day, search }, ({ cursor }) => fetchGateEvents({ search, cursor }));

export const useGateLogQuery = (filter: GateLogFilter) => useListQuery('gate-events', filter, fetchGateEvents);

/** A guard receives only the manual entries. */
export const useVisitorsInsideQuery = () =>
  useListQuery('gate-events', { isInside: true }, ({ cursor }) => fetchVisitorsInside(cursor));

export const useCreateManualEntryMutation = () => useWriteMutation(['gate-events'], createManualEntry);

export const useRecordManualExitMutation = () => useWriteMutation(['gate-events'], recordManualExit);

export const useRevokeEventPassMutation = () => useWriteMutation(['gate-events'], revokeEventPass);

export const useEndVisitMutation = () => useWriteMutation(['gate-events'], endVisit);

export function useExportGateLogMutation() {
  const { documents } = useServices();
  return useMutation({
    mutationFn: (filter: GateLogFilter) => documents.shareCsvDownload(buildExportRequest(filter)),
    meta: { hasOwnErrorUi: true },
  });
}
