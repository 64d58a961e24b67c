import { createEmployee, disableUser, enableUser, fetchPeople, type PersonFilter } from '@/api/services/users';

import { useListQuery, useWriteMutation } from './shared';

export const usePeopleQuery = (filter: PersonFilter) => useListQuery('users', filter, fetchPeople);

export const useCreateEmployeeMutation = () => useWriteMutation(['users'], createEmployee);

export const useDisableUserMutation = () => useWriteMutation(['users', 'units'], disableUser);

export const useEnableUserMutation = () => useWriteMutation(['users', 'units'], enableUser);
