import { createEmployee } from '@/api/services/users';

import { useWriteMutation } from './shared';

export const useCreateEmployeeMutation = () => useWriteMutation(['users'], createEmployee);
