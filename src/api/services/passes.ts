import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type GatePass = Schemas['GatePass'];

export const fetchOwnerCode = (unitId: string) => sendRequest('GET /passes/owner', { query: { unitId } });

export const fetchPermits = (query: RouteQuery<'GET /passes'>) => sendRequest('GET /passes', { query });

export const fetchPass = (id: string) => sendRequest('GET /passes/{id}', { params: { id } });

export const fetchMovements = (id: string, cursor?: string) =>
  sendRequest('GET /passes/{id}/movements', { params: { id }, query: { cursor } });

export const createPermit = (submission: Submission<Schemas['CreatePermitRequest']>) =>
  sendRequest('POST /passes', submission);

export const revokePass = (id: string) => sendRequest('POST /passes/{id}/revoke', { params: { id } });
