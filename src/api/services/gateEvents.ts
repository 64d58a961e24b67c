import { getAuthorizationHeaders, httpClient, sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type GateEvent = Schemas['GateLogEntry'];
export type GateLogFilter = RouteQuery<'GET /gate-events/export'>;

export const fetchGateEvents = (query: RouteQuery<'GET /gate-events'>) => sendRequest('GET /gate-events', { query });

export const fetchVisitorsInside = (cursor?: string) => sendRequest('GET /gate-events/inside', { query: { cursor } });

export const createManualEntry = (submission: Submission<Schemas['CreateManualEntryRequest']>) =>
  sendRequest('POST /gate-events', submission);

export const recordManualExit = (id: string) => sendRequest('POST /gate-events/{id}/record-exit', { params: { id } });

export const revokeEventPass = (id: string) => sendRequest('POST /gate-events/{id}/revoke-pass', { params: { id } });

export const endVisit = (id: string) => sendRequest('POST /gate-events/{id}/end-visit', { params: { id } });

/** The export can be too large for memory, so the phone downloads it, not axios. */
export function buildExportRequest(filter: GateLogFilter) {
  return {
    url: httpClient.getUri({ url: '/gate-events/export', params: filter }),
    headers: getAuthorizationHeaders(),
    fileName: `${['gate-log', ...new Set([filter.dateFrom, filter.dateTo])].filter(Boolean).join('_')}.csv`,
  };
}
