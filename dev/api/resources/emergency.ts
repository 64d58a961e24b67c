import type { EmergencyContact } from '@/api/services/emergencyContacts';

import { addRecord, createId, createPage, type FakeRoutes, findRecord, removeRecord, updateRecord } from '../records';

export function buildContact(overrides: Partial<EmergencyContact> = {}): EmergencyContact {
  return {
    id: createId(),
    label: 'Management office',
    number: '+201005550120',
    order: 0,
    isManagement: false,
    ...overrides,
  };
}

export function createEmergencyResource() {
  const contacts: EmergencyContact[] = [];

  const routes = {
    'GET /emergency-contacts': () => createPage(contacts),
    'POST /emergency-contacts': ({ body }) => addRecord(contacts, buildContact(body)),
    'GET /emergency-contacts/{id}': ({ params }) => findRecord(contacts, params.id),
    'PATCH /emergency-contacts/{id}': ({ params, body }) => updateRecord(contacts, params.id, body),
    'DELETE /emergency-contacts/{id}': ({ params }) => removeRecord(contacts, params.id),
  } satisfies Partial<FakeRoutes>;

  return { records: { contacts }, routes };
}
