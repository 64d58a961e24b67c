import { sendRequest } from '../client';
import type { RouteQuery, Schemas, Submission } from '../types';

export type Tenant = Schemas['Tenant'];

export const fetchTenants = (query: RouteQuery<'GET /tenants'>) => sendRequest('GET /tenants', { query });

export const fetchTenant = (id: string) => sendRequest('GET /tenants/{id}', { params: { id } });

export const createTenant = (submission: Submission<Schemas['CreateTenantRequest']>) =>
  sendRequest('POST /tenants', submission);

export const updateTenant = ({ id, ...body }: { id: string } & Schemas['PatchedUpdateTenantRequest']) =>
  sendRequest('PATCH /tenants/{id}', { params: { id }, body });

export const removeTenant = (id: string) => sendRequest('DELETE /tenants/{id}', { params: { id } });
