import { useEmergencyContactsQuery } from '@/hooks/queries/emergencyContacts';

/** Keeps the list on the phone from sign-in, so that it is there offline without an earlier visit. */
export function EmergencyContactsPrefetch() {
  useEmergencyContactsQuery();
  return null;
}
