import { createTenant, fetchTenant, fetchTenants, removeTenant, updateTenant } from '@/api/services/tenants';

import { useDetailQuery, useListQuery, useWriteMutation } from './shared';

export const useTenantsQuery = (unitId: string) => useListQuery('tenants', { unitId }, fetchTenants);

export const useTenantQuery = (id: string) => useDetailQuery('tenants', id, fetchTenant);

export const useCreateTenantMutation = () => useWriteMutation(['tenants'], createTenant);

export const useUpdateTenantMutation = () => useWriteMutation(['tenants'], updateTenant);

export const useRemoveTenantMutation = () => useWriteMutation(['tenants'], removeTenant);
