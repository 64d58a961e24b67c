import { useQuery } from '@tanstack/react-query';

import {
  createEmergencyContact,
  deleteEmergencyContact,
  fetchEmergencyContact,
  fetchEmergencyContacts,
  updateEmergencyContact,
} from '@/api/services/emergencyContacts';

import { useDetailQuery, useWriteMutation } from './shared';

const RESOURCE = 'emergency-contacts';

export const useEmergencyContactsQuery = () =>
  useQuery({ queryKey: [RESOURCE, 'all'], queryFn: fetchEmergencyContacts, meta: { persistence: 'essential' } });

export const useEmergencyContactQuery = (id: string) => useDetailQuery(RESOURCE, id, fetchEmergencyContact);

export const useCreateEmergencyContactMutation = () => useWriteMutation([RESOURCE], createEmergencyContact);

export const useUpdateEmergencyContactMutation = () => useWriteMutation([RESOURCE], updateEmergencyContact);

export const useDeleteEmergencyContactMutation = () => useWriteMutation([RESOURCE], deleteEmergencyContact);
