import { sendRequest } from '../client';
import type { Schemas, Submission } from '../types';

export type EmergencyContact = Schemas['EmergencyContact'];

/** The server sends the whole list as one page. */
export const fetchEmergencyContacts = async () => (await sendRequest('GET /emergency-contacts')).results;

export const fetchEmergencyContact = (id: string) => sendRequest('GET /emergency-contacts/{id}', { params: { id } });

export const createEmergencyContact = (submission: Submission<Schemas['SaveEmergencyContactRequest']>) =>
  sendRequest('POST /emergency-contacts', submission);

export const updateEmergencyContact = ({
  id,
  ...body
}: { id: string } & Schemas['PatchedSaveEmergencyContactRequest']) =>
  sendRequest('PATCH /emergency-contacts/{id}', { params: { id }, body });

export const deleteEmergencyContact = (id: string) =>
  sendRequest('DELETE /emergency-contacts/{id}', { params: { id } });
