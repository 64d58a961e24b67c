import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type MaintenanceRequest = Schemas['MaintenanceRequest'];
export type MaintenanceStatus = MaintenanceRequest['status'];
export type MaintenanceCategory = MaintenanceRequest['category'];
export type MaintenanceFilter = RouteQuery<'GET /maintenance-requests'>;

type WithId<Body> = Body & { id: string };

export const fetchMaintenanceRequests = (query: MaintenanceFilter) =>
  sendRequest('GET /maintenance-requests', { query });

export const fetchMaintenanceRequest = (id: string) =>
  sendRequest('GET /maintenance-requests/{id}', { params: { id } });

export const createMaintenanceRequest = (submission: Submission<Schemas['CreateMaintenanceRequest']>) =>
  sendRequest('POST /maintenance-requests', submission);

export const assignRequest = ({ id, ...body }: WithId<Schemas['AssignmentRequest']>) =>
  sendRequest('POST /maintenance-requests/{id}/assign', { params: { id }, body });

export const reassignRequest = ({ id, ...body }: WithId<Schemas['AssignmentRequest']>) =>
  sendRequest('POST /maintenance-requests/{id}/reassign', { params: { id }, body });

export const quoteRequest = ({ id, ...body }: WithId<Schemas['QuoteRequest']>) =>
  sendRequest('POST /maintenance-requests/{id}/quote', { params: { id }, body });

export const acceptQuote = ({ id, ...body }: WithId<Schemas['QuoteAcceptanceRequest']>) =>
  sendRequest('POST /maintenance-requests/{id}/accept', { params: { id }, body });

export const rejectQuote = (id: string) => sendRequest('POST /maintenance-requests/{id}/reject', { params: { id } });

export const startWork = (id: string) => sendRequest('POST /maintenance-requests/{id}/start', { params: { id } });

export const completeWork = (id: string) => sendRequest('POST /maintenance-requests/{id}/complete', { params: { id } });

export const cancelRequest = ({ id, ...body }: WithId<Schemas['MaintenanceCancellationRequest']>) =>
  sendRequest('POST /maintenance-requests/{id}/cancel', { params: { id }, body });

export const addStaffNote = ({ id, ...submission }: WithId<Submission<Schemas['CreateStaffNoteRequest']>>) =>
  sendRequest('POST /maintenance-requests/{id}/notes', { params: { id }, ...submission });
